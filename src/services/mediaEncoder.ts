import type { FilePath } from '../lib/model/filePath';

export interface EncodedPhoto {
  photoPath: FilePath;
  thumbnailPath: FilePath;
}

/** Encoding writes upright JPEG files without metadata into the temporary directory, and rejects an undecodable source. */
export interface MediaEncoder {
  encodePhoto(sourcePath: FilePath): Promise<EncodedPhoto>;
  encodePosterFrame(videoPath: FilePath): Promise<FilePath>;
  /** Removes the location and the other tags from the file itself. */
  eraseVideoMetadata(videoPath: FilePath): Promise<void>;
}
