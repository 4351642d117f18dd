import { range } from 'd3-array';
import pLimit from 'p-limit';

import { logError } from '../../lib/async/logError';
import { createCheckpoint } from '../../lib/async/task';
import { decodeRoute, encodeRoute } from '../../lib/overview/routeCodec';
import type { RoutePoint } from '../../lib/overview/routePoint';
import {
  createRouteBuilder,
  selectThumbnailPoints,
  type TripOverview,
} from '../../lib/overview/tripOverview';
import {
  getOverviewCollection,
  type OverviewRecord,
  type OverviewRecordId,
} from '../../storage/overviewRecords';
import { readTrackInBatches } from '../../storage/trackRepository';
import { getTripCollection } from '../../storage/tripRecords';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';

const BATCH_POINT_COUNT = 4000;

interface OverviewDependencies extends StoreContext {
  trips: TripStore;
}

export interface OverviewModule {
  /** Stores the overview of a whole track. The trip's record need not exist yet. */
  writeOverview(tripId: string, points: readonly RoutePoint[]): Promise<void>;
  /** Rebuilds a missing or unreadable overview from the track. Rejects when a read fails. */
  loadOverview(tripId: string): Promise<TripOverview>;
  loadThumbnail(tripId: string): Promise<readonly RoutePoint[]>;
}

type OverviewRecords = Record<OverviewRecordId, OverviewRecord>;

function buildRecords(route: readonly RoutePoint[], unreadableChunkCount: number): OverviewRecords {
  return {
    route: { points: encodeRoute(route), unreadableChunkCount },
    thumbnail: { points: encodeRoute(selectThumbnailPoints(route)), unreadableChunkCount },
  };
}

export function createOverviewModule({ database, trips }: OverviewDependencies): OverviewModule {
  /** One rebuild at a time, since each reads a whole track. */
  const enqueueRebuild = pLimit(1);

  /** A deletion removes the trip's key first, and updates the trip store only when it has finished. */
  function isTripSaved(tripId: string): boolean {
    return trips.findTrip(tripId)?.status === 'saved' && getTripCollection(database).hasId(tripId);
  }

  async function rebuildRecord(tripId: string, recordId: OverviewRecordId): Promise<OverviewRecord> {
    const collection = getOverviewCollection(database, tripId);
    const rebuiltMeanwhile = await collection.read(recordId);
    if (rebuiltMeanwhile.status === 'found') return rebuiltMeanwhile.value;

    const builder = createRouteBuilder();
    const awaitCheckpoint = createCheckpoint();
    let unreadableChunkCount = 0;
    await readTrackInBatches(database, tripId, async (batch) => {
      builder.addPoints(batch.points);
      unreadableChunkCount += batch.unreadableChunkCount;
      await awaitCheckpoint();
    });
    const records = buildRecords(builder.buildRoute(), unreadableChunkCount);
    const { unreadableIds } = await collection.readMany();
    if (isTripSaved(tripId)) {
      const writableEntries = Object.entries(records).filter(([id]) => !unreadableIds.includes(id));
      await collection.writeMany(writableEntries).catch(logError);
    }
    return records[recordId];
  }

  async function loadRecord(tripId: string, recordId: OverviewRecordId): Promise<OverviewRecord> {
    const result = await getOverviewCollection(database, tripId).read(recordId);
    return result.status === 'found' ? result.value : enqueueRebuild(() => rebuildRecord(tripId, recordId));
  }

  return {
    async writeOverview(tripId, points) {
      const builder = createRouteBuilder();
      const awaitCheckpoint = createCheckpoint();
      for (const startIndex of range(0, points.length, BATCH_POINT_COUNT)) {
        builder.addPoints(points.slice(startIndex, startIndex + BATCH_POINT_COUNT));
        await awaitCheckpoint();
      }
      const route = builder.buildRoute();
      await awaitCheckpoint();
      const records = buildRecords(route, 0);
      await getOverviewCollection(database, tripId).writeMany(Object.entries(records));
    },
    async loadOverview(tripId) {
      const { points, unreadableChunkCount } = await loadRecord(tripId, 'route');
      return { route: decodeRoute(points), unreadableChunkCount };
    },
    loadThumbnail: async (tripId) => decodeRoute((await loadRecord(tripId, 'thumbnail')).points),
  };
}
