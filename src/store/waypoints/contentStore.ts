import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { logError } from '../../lib/async/logError';
import { getTripCollection, getTripRecordGroup } from '../../storage/tripRecords';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import { readTripContent, type TripContent } from './tripContent';
import { WaypointError } from './waypointError';

export interface ContentState {
  /** Holds the trips that have been loaded. */
  contentByTripId: Partial<Record<string, TripContent>>;
}

/** Writes its records, then returns what it changed. */
type ContentEdit = (content: TripContent) => Promise<Partial<TripContent>>;

/** The cache of each trip's waypoints and notes, and the serial queue that every change goes through. */
export interface ContentStore {
  state: StoreApi<ContentState>;
  clearContent(): void;
  /** For an edit that must show before its writes have succeeded. */
  setContent(tripId: string, content: TripContent): void;
  loadContent(tripId: string): Promise<TripContent>;
  /** Throws unless the trip exists and is the owner's. */
  checkOwnership(tripId: string): void;
  /** Checks the ownership first. */
  editContent(tripId: string, applyEdit: ContentEdit): Promise<void>;
}

export function createContentStore({
  database,
  pendingOperations,
  trips,
}: StoreContext & { trips: TripStore }): ContentStore {
  const state = createStore<ContentState>(() => ({ contentByTripId: {} }));
  const enqueue = pLimit(1);

  function setContent(tripId: string, content: TripContent | undefined): void {
    state.setState(({ contentByTripId }) => ({ contentByTripId: { ...contentByTripId, [tripId]: content } }));
  }

  async function readContentOnce(tripId: string): Promise<TripContent> {
    const cachedContent = state.getState().contentByTripId[tripId];
    if (cachedContent) return cachedContent;
    const content = await readTripContent(database, tripId);
    if (trips.findTrip(tripId)) setContent(tripId, content);
    return content;
  }

  function checkOwnership(tripId: string): void {
    const trip = trips.findTrip(tripId);
    if (!trip) throw new WaypointError('deleted', `no trip has tripId ${tripId}`);
    if (trip.origin !== 'own')
      throw new WaypointError('readOnly', `trip ${tripId} has origin ${trip.origin}`);
  }

  /** Trips are deleted on another queue, which misses what an edit writes after the deletion began. */
  async function removeIfTripDeleted(tripId: string): Promise<void> {
    if (getTripCollection(database).hasId(tripId)) return;
    await pendingOperations.deleteGroup(getTripRecordGroup(database, tripId));
  }

  // An import can reuse the id of a deleted trip.
  trips.state.subscribe(() => {
    for (const [tripId, content] of Object.entries(state.getState().contentByTripId)) {
      if (content && !trips.findTrip(tripId)) setContent(tripId, undefined);
    }
  });

  return {
    state,
    clearContent: () => state.setState({ contentByTripId: {} }),
    setContent,
    checkOwnership,
    loadContent: (tripId) => enqueue(() => readContentOnce(tripId)),
    editContent: (tripId, applyEdit) =>
      enqueue(async () => {
        checkOwnership(tripId);
        const content = await readContentOnce(tripId);
        try {
          const changes = await applyEdit(content);
          if (trips.findTrip(tripId)) setContent(tripId, { ...content, ...changes });
        } finally {
          await removeIfTripDeleted(tripId).catch(logError);
        }
      }),
  };
}
