import { millisecondsInDay } from 'date-fns/constants';

/** A fix may be dated this far ahead of the clock, and counts as prompt up to this far behind it. */
export const CLOCK_TOLERANCE_MS = 5000;
/** The system can hold a batch back for minutes, but not for a day. */
const MAX_DELIVERY_DELAY_MS = millisecondsInDay;

/**
 * Maps the receiver's time to the device's clock. One offset serves all fixes, so that a batch keeps
 * its spacing and a fix that is delivered twice keeps one timestamp.
 */
export interface FixClock {
  offsetMs: number;
  previousLiveFix: { timestampMs: number; arrivalTimeMs: number } | null;
}

export const INITIAL_FIX_CLOCK: FixClock = { offsetMs: 0, previousLiveFix: null };

interface Delivery {
  timestampMs: number;
  arrivalTimeMs: number;
  /** True for the foreground watcher, which delivers without delay. */
  isLive: boolean;
}

/** Live fixes that arrive at their own pace but always late are not delayed: the two clocks disagree. */
function hasConstantLag(
  { previousLiveFix }: FixClock,
  { timestampMs, arrivalTimeMs, isLive }: Delivery,
): boolean {
  if (!isLive || !previousLiveFix) return false;
  const fixIntervalMs = timestampMs - previousLiveFix.timestampMs;
  const arrivalIntervalMs = arrivalTimeMs - previousLiveFix.arrivalTimeMs;
  return Math.abs(arrivalIntervalMs - fixIntervalMs) < Math.min(fixIntervalMs / 2, CLOCK_TOLERANCE_MS);
}

/** Returns the fix's time on the device's clock, in whole milliseconds. Pass a batch newest first. */
export function alignTimestamp(
  clock: FixClock,
  delivery: Delivery,
): { clock: FixClock; timestampMs: number } {
  const { timestampMs, arrivalTimeMs, isLive } = delivery;
  const rawLagMs = arrivalTimeMs - timestampMs;
  const knownOffsetMs = Math.abs(rawLagMs - clock.offsetMs) < Math.abs(rawLagMs) ? clock.offsetMs : 0;
  const lagMs = rawLagMs - knownOffsetMs;
  const isMisdated =
    lagMs < -CLOCK_TOLERANCE_MS ||
    lagMs > MAX_DELIVERY_DELAY_MS ||
    (lagMs > CLOCK_TOLERANCE_MS && hasConstantLag(clock, delivery));

  return {
    clock: {
      offsetMs: isMisdated ? rawLagMs : clock.offsetMs,
      previousLiveFix: isLive ? { timestampMs, arrivalTimeMs } : clock.previousLiveFix,
    },
    timestampMs: Math.round(timestampMs + (isMisdated ? rawLagMs : knownOffsetMs)),
  };
}
