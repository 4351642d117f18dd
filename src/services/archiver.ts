import type { TaskOptions } from '../lib/async/task';
import type { FilePath } from '../lib/model/filePath';
import type { ArchiveEntry } from '../lib/package/archiveLayout';

interface Extraction {
  entryName: string;
  destination: FilePath;
}

/**
 * Zip files, streamed from disk to disk. Run one call at a time: progress and cancellation are global.
 * A cancelled call settles only after its work has stopped, and may leave partial files.
 */
export interface Archiver {
  /** Rejects when `archive` is not a zip file. */
  listEntries(archive: FilePath): Promise<ArchiveEntry[]>;
  /** The entries must differ in their last path segment. Their declared sizes are not enforced. */
  extractEntries(archive: FilePath, extractions: readonly Extraction[], options: TaskOptions): Promise<void>;
  /** Writes the content of `sourceDirectory` to `archive`, which must not exist. */
  createArchive(sourceDirectory: FilePath, archive: FilePath, options: TaskOptions): Promise<void>;
}
