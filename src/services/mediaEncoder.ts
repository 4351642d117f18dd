import type { FilePath } from '../lib/model/filePath';

export interface EncodedPhoto {
  photoPath: FilePath;
  thumbnailPath: FilePath;
}

/** Writes upright JPEG files without metadata into the temporary directory. Rejects an undecodable source. */
export interface MediaEncoder {
  encodePhoto(sourcePath: FilePath): Promise<EncodedPhoto>;
  encodePosterFrame(videoPath: FilePath): Promise<FilePath>;
}
