import { randomUUID } from 'node:crypto';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { MediaNote } from '../../src/lib/model/mediaNote';
import type { Waypoint } from '../../src/lib/model/waypoint';
import { buildEntries } from '../../src/lib/waypoints/waypointEntry';
import { getNoteCollection, getWaypointCollection } from '../../src/storage/tripRecords';
import { buildNote, buildTrip, buildWaypoint } from './records';

export type NoteFields = Partial<MediaNote>;
export type WaypointFields = Partial<Waypoint> & { notes: NoteFields[] };

function buildFileFields(extension: string, hasThumbnail: boolean): NoteFields {
  const basePath = `documents/media/${randomUUID()}` as const;
  return {
    text: null,
    filePath: `${basePath}.${extension}`,
    thumbnailPath: hasThumbnail ? `${basePath}-thumbnail.jpg` : null,
  };
}

export function buildPhotoFields(): NoteFields {
  return { kind: 'photo', ...buildFileFields('jpg', true) };
}

export function buildVideoFields(durationS = 10): NoteFields {
  return { kind: 'video', durationS, ...buildFileFields('mp4', true) };
}

export function buildMemoFields(durationS = 10): NoteFields {
  return { kind: 'audio', durationS, waveform: [0.2, 1, 0.5], ...buildFileFields('m4a', false) };
}

export function buildWaypointEntries(waypointFields: WaypointFields[], tripId: string = randomUUID()) {
  const waypoints = waypointFields.map(({ notes, ...fields }, order) =>
    buildWaypoint(tripId, { order, ...fields }),
  );
  const notes = waypointFields.flatMap((fields, index) =>
    fields.notes.map((noteFields, order) => buildNote(waypoints[index]!.id, { order, ...noteFields })),
  );
  return buildEntries(waypoints, notes);
}

/** Stores a saved trip with these waypoints, and a playable file for each note that has one. */
export async function storeTripWithNotes(
  { runtime, services }: HeadlessApp,
  waypointFields: WaypointFields[],
) {
  const trip = buildTrip();
  const waypoints = buildWaypointEntries(waypointFields, trip.id);
  const notes = waypoints.flatMap((waypoint) => waypoint.notes);
  for (const { filePath, durationS } of notes) {
    if (filePath === null) continue;
    await services.files.appendText(filePath, 'media');
    if (durationS !== null) services.mediaPlayers.describeFile(filePath, { durationS });
  }
  await getWaypointCollection(runtime.database, trip.id).writeMany(
    waypoints.map((entry) => [entry.id, entry]),
  );
  await getNoteCollection(runtime.database, trip.id).writeMany(notes.map((note) => [note.id, note]));
  await runtime.trips.addTrip(trip);
  return { trip, waypoints, notes };
}
