import { CancellationError, throwIfCancelled, type TaskOptions } from '../../lib/async/task';
import { ShareError } from '../../lib/share/shareError';
import type { CancelTimer } from '../../services/clock';
import type { Services } from '../../services/services';

export const STALL_TIMEOUT_MS = 30_000;

/**
 * Runs `transfer`, and aborts it on cancellation or after STALL_TIMEOUT_MS without progress.
 * It settles without waiting for the aborted transfer, which may never settle.
 */
export async function runTransfer(
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
  { onProgress, signal }: TaskOptions,
  transfer: (options: TaskOptions) => Promise<void>,
): Promise<void> {
  throwIfCancelled(signal);
  const controller = new AbortController();
  let interruptTransfer: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => (interruptTransfer = reject));
  const cancelTransfer = (): void => interruptTransfer(new CancellationError());
  let cancelStallTimer: CancelTimer | undefined;

  /** A suspended app receives no progress events, so time in the background is no stall. */
  function restartStallTimer(): void {
    cancelStallTimer?.();
    if (lifecycle.getVisibility() === 'background') return;
    cancelStallTimer = clock.startTimer(
      () => interruptTransfer(new ShareError('timeout', `no progress for ${STALL_TIMEOUT_MS} ms`)),
      STALL_TIMEOUT_MS,
    );
  }

  function handleProgress(fraction: number): void {
    if (controller.signal.aborted) return;
    restartStallTimer();
    onProgress?.(fraction);
  }

  const unsubscribeFromLifecycle = lifecycle.subscribe(restartStallTimer);
  signal?.addEventListener('abort', cancelTransfer);
  restartStallTimer();
  try {
    await Promise.race([interruption, transfer({ signal: controller.signal, onProgress: handleProgress })]);
  } finally {
    controller.abort();
    cancelStallTimer?.();
    unsubscribeFromLifecycle();
    signal?.removeEventListener('abort', cancelTransfer);
  }
}
