import { computeDistanceM } from '../geo/coordinates';
import { computeIntervalS, MAX_CONTINUOUS_INTERVAL_S } from './fixHistory';
import type { SpeedSample } from './peakTracker';

/** Below this, a receiver's speed is mostly noise, and only displacement counts. */
const MIN_MOVING_SPEED_MPS = 0.5;
/** Further than a boat swings at anchor. The error of the two positions comes on top of it. */
const DRIFT_RADIUS_M = 30;

interface Drift {
  origin: SpeedSample;
  /** Null until the boat has left a first radius. From then on, the part of this leg that is counted. */
  countedM: number | null;
}

export interface Odometer {
  distanceM: number;
  movingTimeS: number;
  previous: SpeedSample | null;
  /** Null while the boat is moving. */
  drift: Drift | null;
}

export function createOdometer(distanceM: number, movingTimeS: number): Odometer {
  return { distanceM, movingTimeS, previous: null, drift: null };
}

function advanceDrift(drift: Drift, position: SpeedSample): { drift: Drift; stepM: number } {
  const displacementM = computeDistanceM(drift.origin, position);
  const stepM = Math.max(0, displacementM - (drift.countedM ?? 0));
  const radiusM = DRIFT_RADIUS_M + drift.origin.accuracyM + position.accuracyM;
  if (displacementM >= radiusM) return { drift: { origin: position, countedM: 0 }, stepM };
  if (drift.countedM === null) return { drift, stepM: 0 };
  return { drift: { origin: drift.origin, countedM: drift.countedM + stepM }, stepM };
}

export function advanceOdometer(odometer: Odometer, sample: SpeedSample): Odometer {
  const { distanceM, movingTimeS, previous } = odometer;
  if (!previous) return { ...odometer, previous: sample };
  const intervalS = computeIntervalS(previous, sample);
  const meanSpeedMps = (previous.speedMps + sample.speedMps) / 2;
  const isGap = intervalS > MAX_CONTINUOUS_INTERVAL_S;

  if (meanSpeedMps < MIN_MOVING_SPEED_MPS) {
    const { drift, stepM } = advanceDrift(odometer.drift ?? { origin: previous, countedM: null }, sample);
    const maxStepM = isGap ? DRIFT_RADIUS_M + MIN_MOVING_SPEED_MPS * intervalS : Infinity;
    return { distanceM: distanceM + Math.min(stepM, maxStepM), movingTimeS, previous: sample, drift };
  }

  const stepM = isGap
    ? Math.min(computeDistanceM(previous, sample), Math.max(previous.speedMps, sample.speedMps) * intervalS)
    : meanSpeedMps * intervalS;
  // A gap in which the boat hardly moved counts only the time that its step takes at the slowest moving speed.
  const stepTimeS = Math.min(intervalS, stepM / MIN_MOVING_SPEED_MPS);
  return {
    distanceM: distanceM + stepM,
    movingTimeS: movingTimeS + stepTimeS,
    previous: sample,
    drift: null,
  };
}
