import { Directory, type File } from 'expo-file-system';
import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { logError } from '../../../lib/async/logError';
import { throwIfCancelled, type TaskOptions } from '../../../lib/async/task';
import { TEMPORARY_DIRECTORY, type FilePath } from '../../../lib/model/filePath';
import { splitEntryName } from '../../../lib/package/archiveLayout';
import type { Archiver } from '../../archiver';
import { deviceFileStore, prepareDestination, resolveDirectory, resolveFile } from '../deviceFileStore';

const EXTRACTION_DIRECTORY: FilePath = `${TEMPORARY_DIRECTORY}/extraction`;

/** The library strips `file://` from a URI but does not percent-decode it. */
const toNativePath = ({ uri }: File | Directory): string =>
  decodeURIComponent(uri.replace(/^file:\/\//, '')).replace(/\/$/, '');

const getBaseName = (name: string): string | undefined => splitEntryName(name).pop();

function listFilesRecursively(directory: Directory): File[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFilesRecursively(entry) : [entry]));
}

/** The library's own `signal` option rejects while native code is still writing, so it is not used. */
async function runNativeTask(
  startTask: () => Promise<unknown>,
  { onProgress, signal }: TaskOptions,
): Promise<void> {
  throwIfCancelled(signal);
  const cancelTask = (): void => void cancel().catch(logError);
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  signal?.addEventListener('abort', cancelTask);
  try {
    await startTask();
  } catch (error) {
    throwIfCancelled(signal);
    throw error;
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancelTask);
  }
}

export const deviceArchiver: Archiver = {
  async listEntries(archive) {
    const entries = await listContents(toNativePath(resolveFile(archive)));
    return entries.map(({ path, size, isDirectory }) => ({ name: path, sizeBytes: size, isDirectory }));
  },

  async extractEntries(archive, extractions, options) {
    if (extractions.length === 0) return;
    const directory = resolveDirectory(EXTRACTION_DIRECTORY);
    const entries = extractions.map(({ entryName }) => entryName);
    try {
      await runNativeTask(
        () => unzip(toNativePath(resolveFile(archive)), toNativePath(directory), { entries }),
        options,
      );
      // The platforms place an entry with backslashes or accents differently, so each is found by its base name.
      const filesByName = new Map(
        listFilesRecursively(directory).map((file) => [getBaseName(file.name), file]),
      );
      for (const { entryName, destination } of extractions) {
        const file = filesByName.get(getBaseName(entryName));
        if (!file) throw new Error(`entry ${entryName} was not extracted`);
        await file.move(prepareDestination(destination));
      }
    } finally {
      await deviceFileStore.remove(EXTRACTION_DIRECTORY);
    }
  },

  createArchive(sourceDirectory, archive, options) {
    // Given as an array, the directory yields the same entries, and iOS can cancel between them.
    const sources = [toNativePath(resolveDirectory(sourceDirectory))];
    return runNativeTask(() => zip(sources, toNativePath(prepareDestination(archive)), BEST_SPEED), options);
  },
};
