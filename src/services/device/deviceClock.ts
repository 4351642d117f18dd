import type { Clock } from '../clock';

export const deviceClock: Clock = {
  getTimeMs: () => Date.now(),
  // The subtraction avoids the -0 that negating UTC's offset gives.
  getUtcOffsetMinutes: (timestampMs) => 0 - new Date(timestampMs).getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
