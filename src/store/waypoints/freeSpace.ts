import type { FileStore } from '../../services/fileStore';
import { WaypointError } from './waypointError';

/** Room for a photo with its re-encoded copies, or for the longest voice memo. */
const MIN_AVAILABLE_BYTES = 20e6;

export function isStorageFull(files: FileStore): boolean {
  return files.getAvailableBytes() < MIN_AVAILABLE_BYTES;
}

/** Runs before capturing, so that nobody films something that cannot be kept. */
export function checkFreeSpace(files: FileStore): void {
  if (!isStorageFull(files)) return;
  throw new WaypointError('storageFull', `fewer than ${MIN_AVAILABLE_BYTES} bytes are available`);
}
