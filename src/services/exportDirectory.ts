import type { FilePath } from '../lib/model/filePath';

export interface DirectoryFile {
  uri: string;
  name: string;
  sizeBytes: number;
  modifiedAtMs: number | null;
}

export interface DirectoryListing {
  /** Where a computer shows the directory, such as `Documents/Boat`. Null when the system does not tell. */
  displayPath: string | null;
  files: DirectoryFile[];
}

/** The directory that a computer can reach. */
export interface ExportDirectory {
  /** The app's own directory on iOS. Null on Android, where the user picks one. */
  fixedUri: string | null;
  /** Resolves to a URI that stays valid across launches, or to null when the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Lists the zip and GPX files. Resolves to null when the directory is gone or its access was withdrawn. */
  listDirectory(directoryUri: string): Promise<DirectoryListing | null>;
  /** Moves `source` in under its own name. Rejects when that name is taken. */
  addFile(directoryUri: string, source: FilePath): Promise<void>;
  /** Copies a listed file into the app's container. */
  copyFile(fileUri: string, destination: FilePath): Promise<void>;
}
