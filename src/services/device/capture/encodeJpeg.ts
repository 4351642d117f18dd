import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { TEMPORARY_DIRECTORY, type FilePath } from '../../../lib/model/filePath';
import type { EncodedPhoto } from '../../mediaEncoder';

export const THUMBNAIL_EDGE_PX = 480;
const PHOTO_EDGE_PX = 2560;
const JPEG_QUALITY = 0.85;

/** An address, or a native reference to an image in memory. */
type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

export type ImportFile = (uri: string, directory: FilePath) => Promise<FilePath>;

/**
 * Returns the address of a JPEG whose longer edge is at most `maxEdgePx`.
 * Decoding applies the orientation, and encoding from pixels drops all metadata.
 */
export async function encodeJpeg(source: ImageSource, maxEdgePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  // A decoded 48 MP photo takes 190 MB, which must not wait for the garbage collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    nativeObjects.push(image);
    if (Math.max(image.width, image.height) > maxEdgePx) {
      const size = image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx };
      image = await context.resize(size).renderAsync();
      nativeObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export async function encodePhoto(sourceUri: string, importFile: ImportFile): Promise<EncodedPhoto> {
  const photoUri = await encodeJpeg(sourceUri, PHOTO_EDGE_PX);
  const thumbnailUri = await encodeJpeg(photoUri, THUMBNAIL_EDGE_PX);
  return {
    photoPath: await importFile(photoUri, TEMPORARY_DIRECTORY),
    thumbnailPath: await importFile(thumbnailUri, TEMPORARY_DIRECTORY),
  };
}
