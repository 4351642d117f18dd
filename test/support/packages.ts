import { range } from 'd3-array';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { randomUUID } from 'node:crypto';

import { launchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { getTripMediaDirectory, type FilePath } from '../../src/lib/model/filePath';
import type { MediaNote } from '../../src/lib/model/mediaNote';
import type { TrackPoint } from '../../src/lib/model/trackPoint';
import type { Trip } from '../../src/lib/model/trip';
import type { Waypoint } from '../../src/lib/model/waypoint';
import { readTrackPoints, writeTrackPoints } from '../../src/storage/trackRepository';
import { getNoteCollection, getWaypointCollection } from '../../src/storage/tripRecords';
import type { ImportOptions } from '../../src/store/packages/importArchive';
import { buildNote, buildTrip, buildWaypoint } from './records';

export type Bytes = Uint8Array<ArrayBuffer>;

export interface TripSeed {
  trip: Trip;
  points: TrackPoint[];
  waypoints: Waypoint[];
  notes: MediaNote[];
}

/** One point a second, with a pause halfway. The values are at the resolution of the storage. */
export function buildPoints(pointCount: number): TrackPoint[] {
  return range(pointCount).map((index) => ({
    timestampMs: Date.UTC(2027, 0, 9, 3, 5, index),
    segmentIndex: index < pointCount / 2 ? 0 : 1,
    lat: (-338_500_000 + index * 900) / 1e7,
    lon: (1_512_600_000 + index * 31) / 1e7,
    speedMps: (1000 + (index % 77)) / 100,
    courseDeg: index % 5 === 0 ? null : 1.5,
    accuracyM: 4.2,
    accelG: ((index % 9) - 4) / 1000,
    rollDeg: index % 3 === 0 ? null : -2.5,
    pitchDeg: index % 3 === 0 ? null : 3.1,
  }));
}

/** Two waypoints with a photo, a text, a video and a voice memo, in that order. */
export function buildTripSeed(overrides: Partial<Trip> = {}, pointCount = 4): TripSeed {
  const trip = buildTrip({ pointCount, ...overrides });
  const first = buildWaypoint(trip.id, { title: 'Shark Island' });
  const second = buildWaypoint(trip.id, { order: 1 });
  const getPath = (name: string): FilePath => `${getTripMediaDirectory(trip.id)}/${name}`;
  const mediaFields = (name: string) => ({ text: null, filePath: getPath(name) });
  return {
    trip,
    points: buildPoints(pointCount),
    waypoints: [first, second],
    notes: [
      buildNote(first.id, { kind: 'photo', ...mediaFields('a.jpg'), thumbnailPath: getPath('a-small.jpg') }),
      buildNote(first.id, { order: 1 }),
      buildNote(second.id, { kind: 'video', ...mediaFields('b.mov'), durationS: 12.5 }),
      buildNote(second.id, {
        kind: 'audio',
        ...mediaFields('c.m4a'),
        order: 1,
        durationS: 3,
        waveform: [0, 0.5, 1],
      }),
    ],
  };
}

/** Each media file holds its own path, followed by every byte value. */
export async function storeTrip({ runtime, services }: HeadlessApp, seed = buildTripSeed()): Promise<Trip> {
  const { trip, points, waypoints, notes } = seed;
  const buildBytes = (path: FilePath) => new Uint8Array([...strToU8(path), ...range(256)]);
  for (const note of notes) {
    for (const path of [note.filePath, note.thumbnailPath]) {
      if (path) await services.files.writeBytes(path, buildBytes(path));
    }
    const sizeBytes = note.filePath ? buildBytes(note.filePath).length : 0;
    await getNoteCollection(runtime.database, trip.id).write(note.id, { ...note, sizeBytes });
  }
  await getWaypointCollection(runtime.database, trip.id).writeMany(
    waypoints.map((waypoint) => [waypoint.id, waypoint]),
  );
  await writeTrackPoints(runtime.database, trip.id, points);
  await runtime.trips.addTrip(trip);
  return trip;
}

/** Everything about a stored trip that an import must keep: all but its ids and file paths. */
export async function readTripContent({ runtime, services }: HeadlessApp, tripId: string) {
  const readFile = async (path: FilePath | null) =>
    path && Buffer.from(await services.files.readBytes(path)).toString('hex');
  const { id: _id, ...trip } = runtime.trips.findTrip(tripId)!;
  const readNote = async ({
    id: _id,
    waypointId: _waypointId,
    filePath,
    thumbnailPath,
    ...note
  }: MediaNote) => ({
    ...note,
    extension: filePath?.split('.').pop(),
    file: await readFile(filePath),
    thumbnail: await readFile(thumbnailPath),
  });
  const waypoints = await Promise.all(
    (await runtime.waypoints.loadWaypoints(tripId)).map(
      async ({ id: _id, tripId: _tripId, notes, ...waypoint }) => ({
        ...waypoint,
        notes: await Promise.all(notes.map(readNote)),
      }),
    ),
  );
  return { trip, waypoints, points: (await readTrackPoints(runtime.database, tripId)).points };
}

export async function buildPackageBytes({ runtime, services }: HeadlessApp, tripId: string): Promise<Bytes> {
  const { path } = await runtime.packages.buildTripPackage(tripId);
  const bytes = await services.files.readBytes(path);
  await services.files.remove(path);
  return bytes;
}

/** Stores `seed` on a phone of its own and exports it. */
export async function exportSeed(seed = buildTripSeed()) {
  const app = await launchHeadlessApp();
  const { id } = await storeTrip(app, seed);
  return { bytes: await buildPackageBytes(app, id), content: await readTripContent(app, id), tripId: id };
}

/** Puts the file on the disk directly, so that it passes no injected fault. */
function storePackageFile({ services }: HeadlessApp, bytes: Bytes): FilePath {
  const path: FilePath = `cache/downloads/${randomUUID()}.zip`;
  services.disk.partsByPath.set(path, [new Blob([bytes])]);
  return path;
}

export function importBytes(app: HeadlessApp, bytes: Bytes, options?: ImportOptions) {
  return app.runtime.packages.importPackage(storePackageFile(app, bytes), options);
}

export function zipEntries(entries: Record<string, Uint8Array>): Bytes {
  return new Uint8Array(zipSync(entries, { level: 0 }));
}

export function readManifestText(bytes: Bytes): string {
  return strFromU8(unzipSync(bytes)['manifest.json']!);
}

export function editManifestText(bytes: Bytes, editText: (text: string) => string): Bytes {
  return zipEntries({ ...unzipSync(bytes), 'manifest.json': strToU8(editText(readManifestText(bytes))) });
}

/** The keys and files that the app owns, which leaves out the packages that a test put on the disk. */
export function listStoredItems({ services: { disk } }: HeadlessApp): string[] {
  const paths = [...disk.partsByPath.keys()].filter((path) => !path.startsWith('cache/downloads/'));
  return [...disk.valuesByKey.keys(), ...paths].sort();
}
