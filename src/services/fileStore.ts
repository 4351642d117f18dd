import type { FilePath } from '../lib/model/filePath';

/** Writing methods create missing parent directories. `move` and `copy` reject an existing destination. */
export interface FileStore {
  /** Returns the address that image views and players load. It is valid for this launch only. */
  getUri(path: FilePath): string;
  /** Returns null when no file is at `path`. */
  getSizeBytes(path: FilePath): Promise<number | null>;
  /** Returns the files below `directory`, recursively; none when it is missing. */
  listFiles(directory: FilePath): Promise<FilePath[]>;
  readText(path: FilePath): Promise<string>;
  /** Creates the file when it is missing. Not atomic. */
  appendText(path: FilePath, text: string): Promise<void>;
  move(source: FilePath, destination: FilePath): Promise<void>;
  copy(source: FilePath, destination: FilePath): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is no error. */
  remove(path: FilePath): Promise<void>;
  getAvailableBytes(): number;
}
