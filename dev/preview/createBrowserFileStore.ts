import { del, entries, set } from 'idb-keyval';

import type { FilePath } from '../../src/lib/model/filePath';
import type { FaultInjector } from '../standIns/faultInjector';
import { createMemoryFileStore, type MemoryFileStore } from '../standIns/memoryFileStore';

/** Keeps files in IndexedDB, so they survive a reload, and serves them as blob URLs. */
export async function createBrowserFileStore(faults: FaultInjector): Promise<MemoryFileStore> {
  const partsByPath = new Map(await entries<FilePath, Blob[]>());
  const urisByPath = new Map<FilePath, string>();

  return createMemoryFileStore({
    partsByPath,
    faults,
    persistChange(path) {
      URL.revokeObjectURL(urisByPath.get(path) ?? '');
      urisByPath.delete(path);
      const parts = partsByPath.get(path);
      return parts ? set(path, parts) : del(path);
    },
    createUri(path) {
      // A missing file gets an empty blob, which fails to decode as a missing file fails to load.
      const uri = urisByPath.get(path) ?? URL.createObjectURL(new Blob(partsByPath.get(path)));
      urisByPath.set(path, uri);
      return uri;
    },
  });
}
