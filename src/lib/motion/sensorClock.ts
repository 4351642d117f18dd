/** A delay of this size that also lasts this long is a change of clocks, not a busy thread. */
const MAX_DELAY_MS = 1000;

/** Converts the time of a sample on the sensor's clock to epoch time, given the epoch time of its arrival. */
export type SensorTimeConverter = (sensorTimeMs: number, arrivalTimeMs: number) => number;

/**
 * The sample with the least delivery delay gives the best offset between the clocks. One offset for all
 * samples preserves their spacing, which arrival times do not.
 */
export function createSensorTimeConverter(): SensorTimeConverter {
  let offsetMs = Infinity;
  let delayedSinceMs: number | null = null;

  return (sensorTimeMs, arrivalTimeMs) => {
    const observedOffsetMs = arrivalTimeMs - sensorTimeMs;
    delayedSinceMs = observedOffsetMs - offsetMs > MAX_DELAY_MS ? (delayedSinceMs ?? arrivalTimeMs) : null;
    // The sensor's clock can stop while the phone sleeps, and the wall clock can be set forward.
    const hasClockJumped = delayedSinceMs !== null && arrivalTimeMs - delayedSinceMs > MAX_DELAY_MS;
    offsetMs = hasClockJumped ? observedOffsetMs : Math.min(offsetMs, observedOffsetMs);
    return sensorTimeMs + offsetMs;
  };
}
