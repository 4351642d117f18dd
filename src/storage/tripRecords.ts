import { getTripMediaDirectory } from '../lib/model/filePath';
import { mediaNoteSchema, type MediaNote } from '../lib/model/mediaNote';
import { tripSchema, type Trip } from '../lib/model/trip';
import { waypointSchema, type Waypoint } from '../lib/model/waypoint';
import { createCollection, type Collection } from './collection';
import type { Database } from './database';
import type { RecordGroup } from './pendingOperations';

/** Every record that belongs to a trip has a key with this prefix, and is deleted with the trip. */
export function getTripKeyPrefix(tripId: string): string {
  return `trips/${tripId}/`;
}

export function getTripCollection(database: Database): Collection<Trip> {
  return createCollection(database, 'trips', tripSchema);
}

export function getWaypointCollection(database: Database, tripId: string): Collection<Waypoint> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}waypoints`, waypointSchema);
}

export function getNoteCollection(database: Database, tripId: string): Collection<MediaNote> {
  return createCollection(database, `${getTripKeyPrefix(tripId)}notes`, mediaNoteSchema);
}

export function getTripRecordGroup(database: Database, tripId: string): RecordGroup {
  return {
    ownerKey: getTripCollection(database).getKey(tripId),
    keyPrefixes: [getTripKeyPrefix(tripId)],
    filePaths: [getTripMediaDirectory(tripId)],
  };
}
