import pLimit from 'p-limit';

import { logError } from '../../lib/async/logError';
import { throwIfCancelled, type TaskOptions } from '../../lib/async/task';
import { TEMPORARY_DIRECTORY, type FilePath } from '../../lib/model/filePath';
import {
  createExportFileName,
  getExportFormat,
  MIME_TYPES,
  sanitizeFileName,
  type ExportFormat,
} from '../../lib/package/fileNames';
import { PackageError } from '../../lib/package/packageError';
import type { DirectoryFile } from '../../services/exportDirectory';
import { createDirectoryStore, type DirectoryStore } from './directoryStore';
import { importArchive, type ImportOptions, type ImportResult } from './importArchive';
import { getSavedTrip } from './packageContent';
import {
  checkFreeSpace,
  createTemporaryPath,
  runInWorkingDirectory,
  type PackageDependencies,
  type PackageSubject,
  type PackageTask,
} from './packageContext';
import {
  estimateTripPackageSize,
  writeHoleshotPackage,
  writeTripGpx,
  writeTripPackage,
  type Omissions,
} from './writeExports';

/** Holds the last shared file until the next one, because Android's receiving app reads it after the sheet closes. */
const OUTBOX_DIRECTORY: FilePath = `${TEMPORARY_DIRECTORY}/outbox`;

interface BuiltPackage extends Omissions {
  path: FilePath;
  sizeBytes: number;
}

export interface ExportResult extends Omissions {
  file: DirectoryFile;
}

/** A task rejects with a CancellationError, a PackageError or an I/O error, and then leaves nothing behind. */
export interface PackageModule extends DirectoryStore {
  hydrate(): Promise<void>;
  estimateTripPackageSize(tripId: string): Promise<number>;
  /** Writes a temporary file, which the caller removes. */
  buildTripPackage(tripId: string, options?: TaskOptions): Promise<BuiltPackage>;
  /** Writes a new file to the export directory. A holeshot has only the `zip` format. */
  exportFile(subject: PackageSubject, format: ExportFormat, options?: TaskOptions): Promise<ExportResult>;
  /** Leaves the file at `path` in place. */
  importPackage(path: FilePath, options?: ImportOptions): Promise<ImportResult>;
  importDirectoryFile(file: DirectoryFile, options?: TaskOptions): Promise<ImportResult>;
  /** Opens the document picker, and calls `onPicked` as the import starts. Resolves to null if nothing is picked. */
  importPickedFile(
    options: TaskOptions & { onPicked?: (fileName: string) => void },
  ): Promise<ImportResult | null>;
  shareFile(file: DirectoryFile): Promise<void>;
}

/** Passes on only rising whole percents, since each report renders a screen. */
function throttleProgress({ onProgress }: TaskOptions): TaskOptions['onProgress'] {
  let lastPercent = 0;
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent <= lastPercent) return;
    lastPercent = percent;
    onProgress?.(percent / 100);
  };
}

export function createPackageModule(dependencies: PackageDependencies): PackageModule {
  const { services, holeshots } = dependencies;
  const { files, exportDirectory } = services;
  const directoryStore = createDirectoryStore(dependencies);
  // The archiver runs one call at a time, and two imports must not claim the same id.
  const enqueue = pLimit(1);
  const enqueueShare = pLimit(1);

  function runTask<Result>(
    options: TaskOptions,
    performTask: (task: PackageTask) => Promise<Result>,
  ): Promise<Result> {
    return enqueue(() => {
      throwIfCancelled(options.signal);
      return runInWorkingDirectory(services, (workingDirectory) =>
        performTask({ signal: options.signal, onProgress: throttleProgress(options), workingDirectory }),
      );
    });
  }

  async function listDirectory(): Promise<{ uri: string; files: DirectoryFile[] }> {
    const directory = await directoryStore.refreshDirectory();
    if (directory.status === 'ready') return directory;
    throw new PackageError('directoryUnavailable', `export directory is ${directory.status}`);
  }

  async function copyDirectoryFile(file: DirectoryFile, destination: FilePath): Promise<void> {
    checkFreeSpace(services, file.sizeBytes);
    try {
      await exportDirectory.copyFile(file.uri, destination);
    } catch (error) {
      // A computer may have removed the file since it was listed.
      await directoryStore.refreshDirectory();
      throw error;
    }
  }

  async function exportFile(
    { type, id }: PackageSubject,
    format: ExportFormat,
    task: PackageTask,
  ): Promise<ExportResult> {
    const directory = await listDirectory();
    const entity =
      type === 'trip' ? getSavedTrip(dependencies, id) : (await holeshots.readHoleshot(id)).holeshot;
    const fileName = createExportFileName(
      entity,
      format,
      directory.files.map(({ name }) => name),
    );
    const path: FilePath = `${task.workingDirectory}/${fileName}`;
    const writePackage = type === 'trip' ? writeTripPackage : writeHoleshotPackage;
    const omissions = await (format === 'gpx' ? writeTripGpx : writePackage)(dependencies, id, path, task);

    throwIfCancelled(task.signal);
    await exportDirectory.addFile(directory.uri, path);
    // A file system may store the name in another form, so the new file is the one with a new URI.
    const earlierUris = new Set(directory.files.map(({ uri }) => uri));
    const file = (await listDirectory()).files.find(({ uri }) => !earlierUris.has(uri));
    if (!file) throw new PackageError('directoryUnavailable', `export directory does not list ${fileName}`);
    return { ...omissions, file };
  }

  async function buildTripPackage(tripId: string, task: PackageTask): Promise<BuiltPackage> {
    const path: FilePath = `${createTemporaryPath(services)}.zip`;
    try {
      const omissions = await writeTripPackage(dependencies, tripId, path, task);
      throwIfCancelled(task.signal);
      return { ...omissions, path, sizeBytes: (await files.getSizeBytes(path)) ?? 0 };
    } catch (error) {
      await files.remove(path).catch(logError);
      throw error;
    }
  }

  async function shareFile(file: DirectoryFile): Promise<void> {
    const path: FilePath = `${OUTBOX_DIRECTORY}/${sanitizeFileName(file.name)}`;
    await files.remove(OUTBOX_DIRECTORY);
    await copyDirectoryFile(file, path);
    await services.fileSharer.shareFile(path, MIME_TYPES[getExportFormat(file.name) ?? 'zip']);
  }

  const importPackage: PackageModule['importPackage'] = (path, options = {}) =>
    runTask(options, (task) => importArchive(dependencies, path, { ...options, ...task }));

  return {
    ...directoryStore,
    hydrate: async () => directoryStore.state.setState({ status: 'loading' }, true),
    estimateTripPackageSize: (tripId) => estimateTripPackageSize(dependencies, tripId),
    buildTripPackage: (tripId, options = {}) => runTask(options, (task) => buildTripPackage(tripId, task)),
    exportFile: (subject, format, options = {}) =>
      runTask(options, (task) => exportFile(subject, format, task)),
    importPackage,
    importDirectoryFile: (file, options) =>
      runInWorkingDirectory(services, async (directory) => {
        await copyDirectoryFile(file, `${directory}/package.zip`);
        return importPackage(`${directory}/package.zip`, options);
      }),
    importPickedFile: ({ onPicked, ...options }) =>
      runInWorkingDirectory(services, async (directory) => {
        const fileName = await services.documentPicker.pickFile(`${directory}/package.zip`);
        if (fileName === null) return null;
        onPicked?.(fileName);
        return importPackage(`${directory}/package.zip`, options);
      }),
    shareFile: (file) => enqueueShare(() => shareFile(file)),
  };
}
