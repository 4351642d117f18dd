import type { FilePath } from '../../../src/lib/model/filePath';
import { getExportFormat } from '../../../src/lib/package/fileNames';
import type { Clock } from '../../../src/services/clock';
import type { DirectoryFile, ExportDirectory } from '../../../src/services/exportDirectory';
import type { SystemService } from '../../../src/services/system';
import type { MemoryFileStore } from '../memoryFileStore';

const IOS_DIRECTORY: FilePath = 'documents/exports';
/** Stands for the phone's shared storage, where Android's picker chooses. */
const ANDROID_STORAGE_PREFIX = 'documents/sharedStorage/';

export interface MemoryExportDirectory extends ExportDirectory {
  /** Models the user deleting the chosen directory. Choosing one again restores the access. */
  revokeAccess(): void;
}

/** A URI is the FilePath of the file or directory. `askForDirectory` resolves to a path such as `Documents/Boat`. */
export function createMemoryExportDirectory(
  { files, clock, system }: { files: MemoryFileStore; clock: Clock; system: SystemService },
  askForDirectory: () => Promise<string | null>,
): MemoryExportDirectory {
  const modificationTimesByPath = new Map<FilePath, number>();
  const launchTimeMs = clock.getTimeMs();
  let isAccessible = true;

  async function describeFile(path: FilePath, directoryUri: string): Promise<DirectoryFile> {
    return {
      uri: path,
      name: path.slice(directoryUri.length + 1),
      sizeBytes: (await files.getSizeBytes(path)) ?? 0,
      modifiedAtMs: modificationTimesByPath.get(path) ?? launchTimeMs,
    };
  }

  return {
    fixedUri: system.platform === 'ios' ? IOS_DIRECTORY : null,
    async pickDirectory() {
      const displayPath = await askForDirectory();
      if (displayPath === null) return null;
      isAccessible = true;
      return ANDROID_STORAGE_PREFIX + displayPath;
    },
    async listDirectory(directoryUri) {
      if (!isAccessible) return null;
      const paths = await files.listFiles(directoryUri as FilePath);
      const allFiles = await Promise.all(paths.map((path) => describeFile(path, directoryUri)));
      return {
        displayPath: system.platform === 'ios' ? null : directoryUri.slice(ANDROID_STORAGE_PREFIX.length),
        files: allFiles.filter(({ name }) => !name.includes('/') && getExportFormat(name) !== null),
      };
    },
    async addFile(directoryUri, source) {
      if (!isAccessible) throw new Error(`no access to ${directoryUri}`);
      const destination = `${directoryUri}${source.slice(source.lastIndexOf('/'))}` as FilePath;
      await files.move(source, destination);
      modificationTimesByPath.set(destination, clock.getTimeMs());
    },
    copyFile: (fileUri, destination) => files.copy(fileUri as FilePath, destination),
    revokeAccess() {
      isAccessible = false;
    },
  };
}
