import type { StoreContext } from '../storeContext';

export interface PlaybackModule {
  hydrate(): Promise<void>;
}

export function createPlaybackModule(_context: StoreContext): PlaybackModule {
  return { hydrate: async () => {} };
}
