import { sum } from 'd3-array';

import { createCheckpoint, throwIfCancelled, type TaskOptions } from '../../lib/async/task';
import type { FilePath } from '../../lib/model/filePath';
import { readArchiveLayout, type ArchiveEntry } from '../../lib/package/archiveLayout';
import { MANIFEST_FILE_NAME, type Manifest } from '../../lib/package/manifest';
import { createManifestParser, createPointCounter } from '../../lib/package/manifestParser';
import { PackageError } from '../../lib/package/packageError';
import { MAX_POINT_COUNT } from '../../lib/package/packageLimits';
import type { Services } from '../../services/services';
import { checkFreeSpace } from './packageContext';

/** No valid point is shorter. */
const MIN_BYTES_PER_POINT = 135;

export interface StagedFile {
  path: FilePath;
  sizeBytes: number;
}

/** Reads an untrusted archive into a staging directory, and nothing of it that was not asked for. */
export interface PackageReader {
  /** The manifest's share of the archive's uncompressed size. */
  manifestFraction: number;
  readManifest(options: TaskOptions): Promise<Manifest>;
  /** The result lacks the paths that the archive does not hold. */
  extractMedia(packagePaths: readonly string[], options: TaskOptions): Promise<Map<string, StagedFile>>;
}

export async function openPackage(
  services: Services,
  archive: FilePath,
  stagingDirectory: FilePath,
): Promise<PackageReader> {
  const { archiver, files, fileReader } = services;
  const entries = await archiver.listEntries(archive).catch((cause: unknown) => {
    throw new PackageError('unrecognised', `${archive} is not a zip file`, { cause });
  });
  const { manifestEntry, findEntry } = readArchiveLayout(entries);
  const uncompressedBytes = sum(entries, ({ sizeBytes }) => sizeBytes);
  const manifestPath: FilePath = `${stagingDirectory}/${MANIFEST_FILE_NAME}`;

  async function extractEntries(
    targets: readonly { entry: ArchiveEntry; destination: FilePath }[],
    options: TaskOptions,
  ): Promise<void> {
    const totalBytes = sum(targets, ({ entry }) => entry.sizeBytes);
    checkFreeSpace(services, totalBytes);
    const extractions = targets.map(({ entry, destination }) => ({ entryName: entry.name, destination }));
    await archiver.extractEntries(archive, extractions, options).catch((cause: unknown) => {
      throwIfCancelled(options.signal);
      // The library reports a full disk and a corrupt entry with the same code.
      checkFreeSpace(services, totalBytes);
      throw new PackageError('unrecognised', `${archive} cannot be extracted`, { cause });
    });
    for (const { entry, destination } of targets) {
      const sizeBytes = await files.getSizeBytes(destination);
      if (sizeBytes !== entry.sizeBytes) {
        throw new PackageError(
          'unrecognised',
          `${entry.name} has ${sizeBytes} bytes but declares ${entry.sizeBytes}`,
        );
      }
    }
  }

  async function readManifestChunks(
    consumeChunk: (bytes: Uint8Array) => void,
    { onProgress, signal }: TaskOptions,
  ): Promise<void> {
    const awaitCheckpoint = createCheckpoint(signal);
    let consumedBytes = 0;
    for await (const bytes of fileReader.readChunks(manifestPath)) {
      consumeChunk(bytes);
      consumedBytes += bytes.length;
      onProgress?.(consumedBytes / manifestEntry.sizeBytes);
      await awaitCheckpoint();
    }
  }

  return {
    manifestFraction: manifestEntry.sizeBytes / Math.max(uncompressedBytes, 1),

    async readManifest(options) {
      const { signal } = options;
      await extractEntries([{ entry: manifestEntry, destination: manifestPath }], { signal });
      // Counting is several times faster than parsing, so it refuses too many points sooner.
      if (manifestEntry.sizeBytes > MAX_POINT_COUNT * MIN_BYTES_PER_POINT) {
        await readManifestChunks(createPointCounter(), { signal });
      }
      const parser = createManifestParser();
      await readManifestChunks(parser.pushChunk, options);
      // The points need less space in storage than this frees.
      await files.remove(manifestPath);
      return parser.getManifest();
    },

    async extractMedia(packagePaths, options) {
      const targets = packagePaths.flatMap((packagePath, index) => {
        const entry = findEntry(packagePath);
        const destination: FilePath = `${stagingDirectory}/${index}`;
        return entry ? [{ packagePath, entry, destination }] : [];
      });
      await extractEntries(targets, options);
      return new Map(
        targets.map(({ packagePath, entry, destination }) => [
          packagePath,
          { path: destination, sizeBytes: entry.sizeBytes },
        ]),
      );
    },
  };
}
