import { PackageError } from './packageError';

// Export and import apply the same limits, so the app reads every package that it writes.
export const MAX_POINT_COUNT = 400_000;
export const MAX_MANIFEST_BYTES = 100e6;
/** Applies to the files of the archive, to its waypoints and to its notes, each on their own. */
export const MAX_ENTRY_COUNT = 5000;

export function checkPointCount(pointCount: number): void {
  if (pointCount > MAX_POINT_COUNT) {
    throw new PackageError('tooManyPoints', `pointCount ${pointCount} exceeds ${MAX_POINT_COUNT}`);
  }
}

export function checkManifestSize(sizeBytes: number): void {
  if (sizeBytes > MAX_MANIFEST_BYTES) {
    throw new PackageError('manifestTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_MANIFEST_BYTES}`);
  }
}

export function checkEntryCount(entryCount: number): void {
  if (entryCount > MAX_ENTRY_COUNT) {
    throw new PackageError('tooManyEntries', `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
  }
}
