import { least } from 'd3-array';

import type { Clock } from '../../src/services/clock';

export interface ManualClock extends Clock {
  /** Runs the timers that fall due on the way, in order. An earlier time sets the clock back. */
  setTime(timestampMs: number): void;
  advanceTime(durationMs: number): void;
  setUtcOffsetMinutes(offsetMinutes: number): void;
}

export function createManualClock(startTimeMs: number): ManualClock {
  const timers = new Set<{ dueTimeMs: number; callback: () => void }>();
  let timeMs = startTimeMs;
  let utcOffsetMinutes = 0;

  function setTime(timestampMs: number): void {
    for (;;) {
      const timer = least(timers, ({ dueTimeMs }) => dueTimeMs);
      if (!timer || timer.dueTimeMs > timestampMs) break;
      timers.delete(timer);
      timeMs = timer.dueTimeMs;
      timer.callback();
    }
    timeMs = timestampMs;
  }

  return {
    getTimeMs: () => timeMs,
    getUtcOffsetMinutes: () => utcOffsetMinutes,
    startTimer(callback, delayMs) {
      const timer = { dueTimeMs: timeMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    setTime,
    advanceTime: (durationMs) => setTime(timeMs + durationMs),
    setUtcOffsetMinutes(offsetMinutes) {
      utcOffsetMinutes = offsetMinutes;
    },
  };
}
