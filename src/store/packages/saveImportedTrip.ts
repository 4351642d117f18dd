import { range } from 'd3-array';

import { createCheckpoint, throwIfCancelled, type TaskOptions } from '../../lib/async/task';
import { getTripMediaDirectory, type FilePath } from '../../lib/model/filePath';
import type { MediaNote } from '../../lib/model/mediaNote';
import { selectMediaExtension } from '../../lib/package/fileNames';
import type { PackagedNote, TripManifest } from '../../lib/package/manifest';
import { MAX_POINTS_PER_CHUNK, writeTrackPoints } from '../../storage/trackRepository';
import {
  getNoteCollection,
  getTripCollection,
  getTripKeyPrefix,
  getTripRecordGroup,
  getWaypointCollection,
} from '../../storage/tripRecords';
import type { PackageDependencies } from './packageContext';
import type { StagedFile } from './packageReader';

const POINTS_PER_WRITE = 32 * MAX_POINTS_PER_CHUNK;

/** An unreadable trip, and what is left of an unfinished deletion, also hold their id. */
export async function isTripIdInUse(
  { database, services }: PackageDependencies,
  tripId: string,
): Promise<boolean> {
  return (
    getTripCollection(database).hasId(tripId) ||
    database.listKeys(getTripKeyPrefix(tripId)).length > 0 ||
    (await services.files.listFiles(getTripMediaDirectory(tripId))).length > 0
  );
}

export function replaceIds(manifest: TripManifest, createId: () => string): TripManifest {
  const newIdsByOldId = new Map(manifest.waypoints.map(({ id }) => [id, createId()]));
  const getWaypointId = (oldId: string): string => newIdsByOldId.get(oldId) ?? oldId;
  return {
    ...manifest,
    entity: { ...manifest.entity, id: createId() },
    waypoints: manifest.waypoints.map((waypoint) => ({ ...waypoint, id: getWaypointId(waypoint.id) })),
    notes: manifest.notes.map((note) => ({
      ...note,
      id: createId(),
      waypointId: getWaypointId(note.waypointId),
    })),
  };
}

/** Moves the note's staged files to generated names. Returns null when its media file is missing. */
async function adoptNoteFiles(
  { services }: PackageDependencies,
  tripId: string,
  note: PackagedNote,
  stagedFiles: ReadonlyMap<string, StagedFile>,
): Promise<MediaNote | null> {
  if (note.kind === 'text' || note.filePath === null) return { ...note, filePath: null, thumbnailPath: null };
  const file = stagedFiles.get(note.filePath);
  if (!file) return null;

  const pathPrefix: FilePath = `${getTripMediaDirectory(tripId)}/${services.system.createId()}`;
  const filePath: FilePath = `${pathPrefix}.${selectMediaExtension(note.kind, note.filePath)}`;
  await services.files.move(file.path, filePath);

  const thumbnail = note.thumbnailPath === null ? undefined : stagedFiles.get(note.thumbnailPath);
  const thumbnailPath: FilePath = `${pathPrefix}-thumbnail.jpg`;
  if (thumbnail) await services.files.move(thumbnail.path, thumbnailPath);
  return { ...note, filePath, thumbnailPath: thumbnail ? thumbnailPath : null, sizeBytes: file.sizeBytes };
}

/** All or nothing, also across a kill. The trip's id must be free. */
export async function saveImportedTrip(
  dependencies: PackageDependencies,
  { entity, points, waypoints, notes }: TripManifest,
  stagedFiles: ReadonlyMap<string, StagedFile>,
  { onProgress, signal }: TaskOptions,
): Promise<{ missingMediaCount: number }> {
  const { database, pendingOperations, overviews, trips } = dependencies;
  const tripId = entity.id;
  const awaitCheckpoint = createCheckpoint(signal);
  const savedNotes: MediaNote[] = [];

  await pendingOperations.createGroup(getTripRecordGroup(database, tripId), async () => {
    for (const note of notes) {
      await awaitCheckpoint();
      const savedNote = await adoptNoteFiles(dependencies, tripId, note, stagedFiles);
      if (savedNote) savedNotes.push(savedNote);
    }
    for (const startIndex of range(0, points.length, POINTS_PER_WRITE)) {
      onProgress?.(startIndex / points.length);
      await awaitCheckpoint();
      await writeTrackPoints(database, tripId, points.slice(startIndex, startIndex + POINTS_PER_WRITE));
    }
    await getWaypointCollection(database, tripId).writeMany(
      waypoints.map((waypoint) => [waypoint.id, { ...waypoint, tripId }]),
    );
    await getNoteCollection(database, tripId).writeMany(savedNotes.map((note) => [note.id, note]));
    await awaitCheckpoint();
    await overviews.writeOverview(tripId, points);
    throwIfCancelled(signal);
    await trips.addTrip({ ...entity, pointCount: points.length, sharedCode: null, shareExpiresAt: null });
  });
  return { missingMediaCount: notes.length - savedNotes.length };
}
