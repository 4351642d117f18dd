import type { FilePath } from '../lib/model/filePath';
import type { Archiver } from './archiver';
import type { ExportDirectory } from './exportDirectory';

/** Small enough to parse within one time slice. */
export const READ_CHUNK_BYTES = 64 * 1024;

export interface DocumentPicker {
  /** Copies the chosen file to `destination`. Resolves to its name, or to null when the user cancels. */
  pickFile(destination: FilePath): Promise<string | null>;
}

export interface FileReader {
  /** Yields the content in pieces of at most READ_CHUNK_BYTES. */
  readChunks(path: FilePath): AsyncIterable<Uint8Array>;
}

export interface PackageServices {
  archiver: Archiver;
  documentPicker: DocumentPicker;
  exportDirectory: ExportDirectory;
  fileReader: FileReader;
}
