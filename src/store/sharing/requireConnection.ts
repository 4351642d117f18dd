import { hasShareErrorReason, ShareError } from '../../lib/share/shareError';
import type { Connectivity } from '../../services/connectivity';

/** Runs `operation` only while online. If the connection is lost on the way, the reason is `offline` too. */
export async function requireConnection<Result>(
  connectivity: Connectivity,
  operation: () => Promise<Result>,
): Promise<Result> {
  async function throwIfOffline(): Promise<void> {
    if (!(await connectivity.isOnline())) throw new ShareError('offline', 'the phone has no network');
  }

  await throwIfOffline();
  try {
    return await operation();
  } catch (error) {
    if (hasShareErrorReason(error, 'unreachable', 'timeout')) await throwIfOffline();
    throw error;
  }
}
