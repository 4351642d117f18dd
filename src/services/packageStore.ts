import type { TaskOptions } from '../lib/async/task';
import type { FilePath } from '../lib/model/filePath';
import type { PackageTarget } from '../lib/share/shareContract';

/**
 * Moves packages to and from the signed targets that the functions return; a key alone gives no access.
 * Methods reject with a ShareError whose reason is `unreachable` or `refused`, or with a CancellationError.
 * A transfer has no timeout of its own, and on Android a cancelled download may never settle.
 */
export interface PackageStore {
  put(target: PackageTarget, source: FilePath, options: TaskOptions): Promise<void>;
  /** After a rejection, part of the file can remain at `destination`. */
  get(target: PackageTarget, destination: FilePath, options: TaskOptions): Promise<void>;
  /** A missing package is no error. */
  delete(target: PackageTarget): Promise<void>;
}
