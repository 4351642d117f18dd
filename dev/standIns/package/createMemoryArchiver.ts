import { unzipSync, Zip, ZipDeflate, type DeflateOptions } from 'fflate';

import { throwIfCancelled } from '../../../src/lib/async/task';
import type { ArchiveEntry } from '../../../src/lib/package/archiveLayout';
import type { Archiver } from '../../../src/services/archiver';
import type { MemoryFileStore } from '../memoryFileStore';

/** The phone's archiver on fflate. It reports progress and notices a cancellation once per entry. */
export function createMemoryArchiver(files: MemoryFileStore, level: DeflateOptions['level'] = 1): Archiver {
  return {
    async listEntries(archive) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await files.readBytes(archive), {
        filter({ name, originalSize }) {
          entries.push({ name, sizeBytes: originalSize, isDirectory: /[/\\]$/.test(name) });
          return false;
        },
      });
      return entries;
    },

    async extractEntries(archive, extractions, { onProgress, signal }) {
      const archiveBytes = await files.readBytes(archive);
      for (const [index, { entryName, destination }] of extractions.entries()) {
        throwIfCancelled(signal);
        const bytes = unzipSync(archiveBytes, { filter: ({ name }) => name === entryName })[entryName];
        if (!bytes) throw new Error(`entry ${entryName} was not extracted`);
        await files.writeBytes(destination, new Uint8Array(bytes));
        onProgress?.((index + 1) / extractions.length);
      }
    },

    async createArchive(sourceDirectory, archive, { onProgress, signal }) {
      const parts: Uint8Array<ArrayBuffer>[] = [];
      const zip = new Zip((error, bytes) => {
        if (error) throw error;
        parts.push(new Uint8Array(bytes));
      });
      const paths = await files.listFiles(sourceDirectory);
      for (const [index, path] of paths.entries()) {
        throwIfCancelled(signal);
        const entry = new ZipDeflate(path.slice(sourceDirectory.length + 1), { level });
        zip.add(entry);
        entry.push(await files.readBytes(path), true);
        onProgress?.((index + 1) / paths.length);
      }
      zip.end();
      await files.writeBytes(archive, new Uint8Array(await new Blob(parts).arrayBuffer()));
    },
  };
}
