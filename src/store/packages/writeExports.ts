import {
  createCheckpoint,
  createStepOptions,
  throwIfCancelled,
  type TaskOptions,
} from '../../lib/async/task';
import type { FilePath } from '../../lib/model/filePath';
import type { Trip } from '../../lib/model/trip';
import { createGpxFormatter } from '../../lib/package/formatGpx';
import { createTripManifestFormatter, formatHoleshotManifest } from '../../lib/package/formatManifest';
import { MANIFEST_FILE_NAME } from '../../lib/package/manifest';
import { checkEntryCount, checkManifestSize, checkPointCount } from '../../lib/package/packageLimits';
import type { TrackFormatter } from '../../lib/package/trackFormatter';
import { readTrackInBatches } from '../../storage/trackRepository';
import { collectPackageContent, countUnreadableRecords, getSavedTrip } from './packageContent';
import { checkFreeSpace, type PackageDependencies, type PackageTask } from './packageContext';

// Sizes of one point, for estimates.
const MANIFEST_BYTES_PER_POINT = 190;
const COMPRESSED_BYTES_PER_POINT = 30;
const GPX_BYTES_PER_POINT = 260;
/** For the progress bar: formatting a point takes about as long as copying and zipping this much media. */
const MEDIA_BYTES_PER_POINT = 1000;

/** What an export had to leave out. */
export interface Omissions {
  /** Notes whose file is no longer on the phone. */
  missingMediaCount: number;
  /** Damaged track chunks, waypoints and notes. */
  unreadableRecordCount: number;
}

export async function estimateTripPackageSize(
  dependencies: PackageDependencies,
  tripId: string,
): Promise<number> {
  const trip = getSavedTrip(dependencies, tripId);
  const { header, mediaBytes } = await collectPackageContent(dependencies, trip);
  return mediaBytes + JSON.stringify(header).length + trip.pointCount * COMPRESSED_BYTES_PER_POINT;
}

async function writeTrackDocument(
  dependencies: PackageDependencies,
  { trip, formatter, path }: { trip: Trip; formatter: TrackFormatter; path: FilePath },
  { onProgress, signal }: TaskOptions,
): Promise<{ pointCount: number; unreadableRecordCount: number }> {
  const { files } = dependencies.services;
  const awaitCheckpoint = createCheckpoint(signal);
  const counts = { pointCount: 0, unreadableRecordCount: countUnreadableRecords(dependencies, trip.id) };
  await files.appendText(path, formatter.startText);
  await readTrackInBatches(dependencies.database, trip.id, async ({ points, unreadableChunkCount }) => {
    await awaitCheckpoint();
    await files.appendText(path, formatter.formatBatch(points));
    counts.pointCount += points.length;
    counts.unreadableRecordCount += unreadableChunkCount;
    onProgress?.(counts.pointCount / Math.max(trip.pointCount, counts.pointCount, 1));
    await awaitCheckpoint();
  });
  await files.appendText(path, formatter.endText);
  return counts;
}

export async function writeTripPackage(
  dependencies: PackageDependencies,
  tripId: string,
  destination: FilePath,
  task: PackageTask,
): Promise<Omissions> {
  const { services } = dependencies;
  const trip = getSavedTrip(dependencies, tripId);
  checkPointCount(trip.pointCount);
  const { header, mediaFiles, mediaBytes, missingMediaCount } = await collectPackageContent(
    dependencies,
    trip,
  );
  checkEntryCount(Math.max(mediaFiles.length + 1, header.waypoints.length, header.notes.length));
  // The staged files and their archive exist at the same time.
  checkFreeSpace(
    services,
    2 * mediaBytes + trip.pointCount * (MANIFEST_BYTES_PER_POINT + COMPRESSED_BYTES_PER_POINT),
  );

  const stagingDirectory: FilePath = `${task.workingDirectory}/staging`;
  const manifestPath: FilePath = `${stagingDirectory}/${MANIFEST_FILE_NAME}`;
  const trackEffort = trip.pointCount * MEDIA_BYTES_PER_POINT;
  const trackFraction = (0.9 * trackEffort) / Math.max(trackEffort + mediaBytes, 1);
  const { pointCount, unreadableRecordCount } = await writeTrackDocument(
    dependencies,
    { trip, formatter: createTripManifestFormatter(header), path: manifestPath },
    createStepOptions(task, 0, trackFraction),
  );
  checkPointCount(pointCount);
  checkManifestSize((await services.files.getSizeBytes(manifestPath)) ?? 0);

  const mediaOptions = createStepOptions(task, trackFraction, 1);
  const copyOptions = createStepOptions(mediaOptions, 0, 0.2);
  for (const [index, { source, packagePath }] of mediaFiles.entries()) {
    throwIfCancelled(task.signal);
    await services.files.copy(source, `${stagingDirectory}/${packagePath}`);
    copyOptions.onProgress?.((index + 1) / mediaFiles.length);
  }
  await services.archiver.createArchive(
    stagingDirectory,
    destination,
    createStepOptions(mediaOptions, 0.2, 1),
  );
  // Frees the space that Android needs to copy the archive into the export directory.
  await services.files.remove(stagingDirectory);
  return { missingMediaCount, unreadableRecordCount };
}

export async function writeTripGpx(
  dependencies: PackageDependencies,
  tripId: string,
  destination: FilePath,
  task: PackageTask,
): Promise<Omissions> {
  const trip = getSavedTrip(dependencies, tripId);
  // Android copies the finished file into the export directory.
  checkFreeSpace(dependencies.services, 2 * trip.pointCount * GPX_BYTES_PER_POINT);
  const formatter = createGpxFormatter(trip, await dependencies.waypoints.loadWaypoints(tripId));
  const { unreadableRecordCount } = await writeTrackDocument(
    dependencies,
    { trip, formatter, path: destination },
    task,
  );
  return { missingMediaCount: 0, unreadableRecordCount };
}

export async function writeHoleshotPackage(
  { services, holeshots }: PackageDependencies,
  holeshotId: string,
  destination: FilePath,
  task: PackageTask,
): Promise<Omissions> {
  const manifestText = formatHoleshotManifest(await holeshots.readHoleshot(holeshotId));
  checkFreeSpace(services, 2 * manifestText.length);
  const stagingDirectory: FilePath = `${task.workingDirectory}/staging`;
  await services.files.appendText(`${stagingDirectory}/${MANIFEST_FILE_NAME}`, manifestText);
  await services.archiver.createArchive(stagingDirectory, destination, task);
  return { missingMediaCount: 0, unreadableRecordCount: 0 };
}
