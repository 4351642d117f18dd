import * as z from 'zod';

import { encodedRouteSchema } from '../lib/overview/routeCodec';
import { createCollection, type Collection } from './collection';
import type { Database } from './database';
import { getTripKeyPrefix } from './tripRecords';

/** The thumbnail is a record of its own, so that a list row does not read the whole route. */
export type OverviewRecordId = 'route' | 'thumbnail';

const overviewRecordSchema = z.object({
  points: encodedRouteSchema,
  unreadableChunkCount: z.int().nonnegative(),
});

export type OverviewRecord = z.infer<typeof overviewRecordSchema>;

export function getOverviewCollection(database: Database, tripId: string): Collection<OverviewRecord> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}overview`, overviewRecordSchema);
}
