import { ascending, descending } from 'd3-array';
import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import type { DirectoryFile, DirectoryListing } from '../../services/exportDirectory';
import { createCollection } from '../../storage/collection';
import type { StoreContext } from '../storeContext';

const RECORD_ID = 'current';

export type DirectoryState =
  /** `unchosen` occurs on Android only. `unavailable` means that the directory is gone or its access was withdrawn. */
  | { status: 'loading' | 'unchosen' | 'unavailable' }
  /** The newest file is first. */
  | ({ status: 'ready'; uri: string } & DirectoryListing);

export interface DirectoryStore {
  state: StoreApi<DirectoryState>;
  /** Lists the directory again, since a computer can change it at any time. Never rejects. */
  refreshDirectory(): Promise<DirectoryState>;
  /** Opens Android's directory picker. Resolves to false when the user cancels. */
  chooseDirectory(): Promise<boolean>;
}

function compareFiles(a: DirectoryFile, b: DirectoryFile): number {
  return descending(a.modifiedAtMs ?? 0, b.modifiedAtMs ?? 0) || ascending(a.name, b.name);
}

export function createDirectoryStore({
  services: { exportDirectory },
  database,
}: StoreContext): DirectoryStore {
  const collection = createCollection(database, 'exportDirectory', z.object({ uri: z.string() }));
  const state = createStore<DirectoryState>(() => ({ status: 'loading' }));

  async function readChosenUri(): Promise<string | null> {
    const record = await collection.read(RECORD_ID);
    return record.status === 'found' ? record.value.uri : null;
  }

  async function readDirectory(): Promise<DirectoryState> {
    const uri = exportDirectory.fixedUri ?? (await readChosenUri());
    if (uri === null) return { status: 'unchosen' };
    const listing = await exportDirectory.listDirectory(uri);
    if (listing === null) return { status: 'unavailable' };
    return {
      status: 'ready',
      uri,
      displayPath: listing.displayPath,
      files: listing.files.sort(compareFiles),
    };
  }

  async function refreshDirectory(): Promise<DirectoryState> {
    const directory = await readDirectory().catch((error: unknown): DirectoryState => {
      logError(error);
      return { status: 'unavailable' };
    });
    state.setState(directory, true);
    return directory;
  }

  return {
    state,
    refreshDirectory,
    async chooseDirectory() {
      const uri = await exportDirectory.pickDirectory();
      if (uri === null) return false;
      await collection.write(RECORD_ID, { uri });
      await refreshDirectory();
      return true;
    },
  };
}
