import type { StoreApi } from 'zustand/vanilla';

import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { getNoteCollection } from '../../storage/tripRecords';
import type { PlaybackModule } from '../playback/createPlaybackModule';
import type { RecordingModule } from '../recording/createRecordingModule';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import { createContentStore, type ContentState } from './contentStore';
import { createNoteEditor, type NoteEditor } from './noteEditor';
import { createWaypointEditor, type WaypointEditor } from './waypointEditor';

interface WaypointDependencies extends StoreContext {
  trips: TripStore;
  recording: RecordingModule;
  playback: PlaybackModule;
}

/** Every operation that changes a trip rejects with code `readOnly` for a received trip. */
export interface WaypointModule extends WaypointEditor, NoteEditor {
  state: StoreApi<ContentState>;
  hydrate(): Promise<void>;
  /** Reads the trip's records on the first call. Resolves after the edits that were requested before it. */
  loadWaypoints(tripId: string): Promise<readonly WaypointEntry[]>;
  /** Counts keys and reads no record. */
  countNotes(tripId: string): number;
}

export function createWaypointModule(dependencies: WaypointDependencies): WaypointModule {
  const contentStore = createContentStore(dependencies);

  return {
    state: contentStore.state,
    hydrate: async () => contentStore.clearContent(),
    loadWaypoints: async (tripId) => (await contentStore.loadContent(tripId)).waypoints,
    countNotes: (tripId) => getNoteCollection(dependencies.database, tripId).listIds().length,
    ...createWaypointEditor(dependencies, contentStore),
    ...createNoteEditor(dependencies, contentStore),
  };
}
