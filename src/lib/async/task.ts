/** The longest that a loop runs between two turns of the event loop. */
const TIME_SLICE_MS = 25;

export interface TaskOptions {
  /** `fraction` is in [0, 1]. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export class CancellationError extends Error {
  override name = 'CancellationError';

  constructor() {
    super('signal was aborted');
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError();
}

/** Returns the options of a step that covers `startFraction` to `endFraction` of its task. */
export function createStepOptions(
  { onProgress, signal }: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(startFraction + (endFraction - startFraction) * fraction),
  };
}

/**
 * Returns the function that a long loop awaits between batches. It rejects once `signal` is aborted,
 * and yields after each time slice, because awaiting a resolved promise lets no touch or render through.
 */
export function createCheckpoint(signal?: AbortSignal): () => Promise<void> {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    }
    throwIfCancelled(signal);
  };
}
