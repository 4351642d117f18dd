import { sum } from 'd3-array';

import type { FilePath } from '../../lib/model/filePath';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { Trip } from '../../lib/model/trip';
import { waypointSchema } from '../../lib/model/waypoint';
import { selectMediaExtension } from '../../lib/package/fileNames';
import {
  MANIFEST_VERSION,
  packagedTripSchema,
  type PackagedNote,
  type TripHeader,
} from '../../lib/package/manifest';
import type { PackageDependencies } from './packageContext';

interface MediaFile {
  source: FilePath;
  packagePath: string;
  sizeBytes: number;
}

/** What a trip's package holds apart from the points. */
export interface PackageContent {
  header: TripHeader;
  mediaFiles: MediaFile[];
  mediaBytes: number;
  /** Notes that are left out because their file is no longer on the phone. */
  missingMediaCount: number;
}

export function getSavedTrip({ trips }: PackageDependencies, tripId: string): Trip {
  const trip = trips.findTrip(tripId);
  if (trip?.status !== 'saved') throw new Error(`no saved trip has tripId ${tripId}`);
  return trip;
}

/** Counts the damaged waypoints and notes of a trip whose waypoints have been loaded. */
export function countUnreadableRecords({ waypoints }: PackageDependencies, tripId: string): number {
  return waypoints.state.getState().contentByTripId[tripId]?.unreadableCount ?? 0;
}

export async function collectPackageContent(
  dependencies: PackageDependencies,
  trip: Trip,
): Promise<PackageContent> {
  const mediaFiles: MediaFile[] = [];

  /** Returns null when the file is missing. */
  async function addMediaFile(source: FilePath | null, packagePath: string): Promise<string | null> {
    const sizeBytes = source && (await dependencies.services.files.getSizeBytes(source));
    if (source === null || sizeBytes === null) return null;
    mediaFiles.push({ source, packagePath, sizeBytes });
    return packagePath;
  }

  async function packageNote(note: MediaNote): Promise<PackagedNote | null> {
    if (note.kind === 'text') return note;
    const extension = selectMediaExtension(note.kind, note.filePath ?? '');
    const filePath = await addMediaFile(note.filePath, `media/${note.id}.${extension}`);
    if (filePath === null) return null;
    const thumbnailPath = await addMediaFile(note.thumbnailPath, `media/${note.id}-thumbnail.jpg`);
    return { ...note, filePath, thumbnailPath };
  }

  const entries = await dependencies.waypoints.loadWaypoints(trip.id);
  const notes: (PackagedNote | null)[] = [];
  for (const note of entries.flatMap((entry) => entry.notes)) notes.push(await packageNote(note));

  return {
    header: {
      version: MANIFEST_VERSION,
      type: 'trip',
      entity: packagedTripSchema.parse(trip),
      waypoints: entries.map((entry) => waypointSchema.parse(entry)),
      notes: notes.filter((note) => note !== null),
    },
    mediaFiles,
    mediaBytes: sum(mediaFiles, ({ sizeBytes }) => sizeBytes),
    missingMediaCount: notes.filter((note) => note === null).length,
  };
}
