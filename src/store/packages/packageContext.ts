import { logError } from '../../lib/async/logError';
import type { TaskOptions } from '../../lib/async/task';
import { TEMPORARY_DIRECTORY, type FilePath } from '../../lib/model/filePath';
import { PackageError } from '../../lib/package/packageError';
import type { Services } from '../../services/services';
import type { HoleshotModule } from '../holeshots/createHoleshotModule';
import type { OverviewModule } from '../overviews/createOverviewModule';
import type { StoreContext } from '../storeContext';
import type { TripStore } from '../tripStore';
import type { WaypointModule } from '../waypoints/createWaypointModule';

/** Left free, so that a trip can still be recorded afterwards. */
const RESERVED_BYTES = 10e6;

export interface PackageDependencies extends StoreContext {
  trips: TripStore;
  overviews: OverviewModule;
  waypoints: WaypointModule;
  holeshots: HoleshotModule;
}

export interface PackageSubject {
  type: 'trip' | 'holeshot';
  id: string;
}

export interface PackageTask extends TaskOptions {
  /** The task's own temporary directory. */
  workingDirectory: FilePath;
}

export function createTemporaryPath(services: Services): FilePath {
  return `${TEMPORARY_DIRECTORY}/${services.system.createId()}`;
}

/** A directory that resists removal goes at the next launch. */
export async function runInWorkingDirectory<Result>(
  services: Services,
  runTask: (workingDirectory: FilePath) => Promise<Result>,
): Promise<Result> {
  const workingDirectory = createTemporaryPath(services);
  try {
    return await runTask(workingDirectory);
  } finally {
    await services.files.remove(workingDirectory).catch(logError);
  }
}

export function checkFreeSpace({ files }: Services, sizeBytes: number): void {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const availableBytes = files.getAvailableBytes();
  if (requiredBytes > availableBytes) {
    const message = `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`;
    throw new PackageError('insufficientSpace', message, { requiredBytes });
  }
}
