import { descending } from 'd3-array';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Trip } from '../lib/model/trip';
import { getTripCollection, getTripRecordGroup } from '../storage/tripRecords';
import type { StoreContext } from './storeContext';

interface TripState {
  /** Newest first. Includes a trip that is still being recorded. */
  trips: readonly Trip[];
  unreadableCount: number;
}

export interface TripStore {
  state: StoreApi<TripState>;
  hydrate(): Promise<void>;
  findTrip(tripId: string): Trip | undefined;
  /** Writes a new trip's record. */
  addTrip(trip: Trip): Promise<void>;
  /** Rejects when the trip does not exist, so a late update cannot undo a deletion. */
  updateTrip(tripId: string, changes: Partial<Omit<Trip, 'id'>>): Promise<void>;
  renameTrip(tripId: string, name: string): Promise<void>;
  /** Removes the trip with its points, waypoints, notes and files. */
  removeTrip(tripId: string): Promise<void>;
}

function sortNewestFirst(trips: Trip[]): Trip[] {
  return trips.sort((a, b) => descending(a.startedAt, b.startedAt));
}

export function createTripStore({ database, pendingOperations }: StoreContext): TripStore {
  const collection = getTripCollection(database);
  const state = createStore<TripState>(() => ({ trips: [], unreadableCount: 0 }));
  const enqueue = pLimit(1);

  const findTrip = (tripId: string): Trip | undefined =>
    state.getState().trips.find(({ id }) => id === tripId);
  const listOtherTrips = (tripId: string): Trip[] => state.getState().trips.filter(({ id }) => id !== tripId);

  async function writeTrip(trip: Trip): Promise<void> {
    await collection.write(trip.id, trip);
    state.setState({ trips: sortNewestFirst([trip, ...listOtherTrips(trip.id)]) });
  }

  const updateTrip: TripStore['updateTrip'] = (tripId, changes) =>
    enqueue(async () => {
      const trip = findTrip(tripId);
      if (!trip) throw new Error(`no trip has tripId ${tripId}`);
      await writeTrip({ ...trip, ...changes });
    });

  return {
    state,
    async hydrate() {
      const { values, unreadableIds } = await collection.readMany();
      state.setState({ trips: sortNewestFirst(values), unreadableCount: unreadableIds.length });
    },
    findTrip,
    addTrip: (trip) => enqueue(() => writeTrip(trip)),
    updateTrip,
    renameTrip: (tripId, name) => updateTrip(tripId, { name: name.trim() }),
    removeTrip: (tripId) =>
      enqueue(async () => {
        await pendingOperations.deleteGroup(getTripRecordGroup(database, tripId));
        state.setState({ trips: listOtherTrips(tripId) });
      }),
  };
}
