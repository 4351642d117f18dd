import { ascending, pairs } from 'd3-array';

import { computeDistanceM } from '../geo/coordinates';
import { GRAVITY_MPS2 } from '../units/speed';
import { computeIntervalS, MAX_CONTINUOUS_INTERVAL_S, type TimedPosition } from './fixHistory';

const WINDOW_LENGTH = 5;
/** Spans as much time at 2 s between fixes as WINDOW_LENGTH does at 1 s. */
const SPARSE_WINDOW_LENGTH = 3;
const MIN_SPARSE_INTERVAL_S = 1.8;
/** Thins a faster receiver to about 1 Hz, so that a window spans about 4 s at any rate. */
const MIN_SAMPLE_INTERVAL_S = 0.9;
/** The acceleration is the slope across this many successive medians, about 2 s. */
const SLOPE_LENGTH = 3;
const PATH_TOLERANCE_RATIO = 0.2;
const PATH_TOLERANCE_M = 3;

export interface SpeedSample extends TimedPosition {
  speedMps: number;
  accuracyM: number;
}

interface WindowSample extends SpeedSample {
  /** Running sum of the steps between positions. */
  pathM: number;
  /** Running integral of the speeds. */
  integralM: number;
}

/** Finds the highest speed and acceleration that last for seconds and that the positions bear out. */
export interface PeakTracker {
  maxSpeedMps: number;
  maxAccelG: number;
  window: readonly WindowSample[];
  /** Medians of the latest successive trusted windows, each dated at its window's centre. */
  medians: readonly SpeedSample[];
}

export function createPeakTracker(maxSpeedMps: number, maxAccelG: number): PeakTracker {
  return { maxSpeedMps, maxAccelG, window: [], medians: [] };
}

/** One missed fix does not make a receiver slow, so every interval must be long. */
function isSparse(samples: readonly SpeedSample[]): boolean {
  return pairs(samples, computeIntervalS).every((intervalS) => intervalS >= MIN_SPARSE_INTERVAL_S);
}

/** The speed that both ends of a gap and the straight line between them bear out. */
function computeGapSpeedMps(start: SpeedSample, end: SpeedSample): number {
  return Math.min(start.speedMps, end.speedMps, computeDistanceM(start, end) / computeIntervalS(start, end));
}

/** Returns null unless the window is full and its path agrees with its speeds. */
function findTrustedMedian(samples: readonly WindowSample[]): SpeedSample | null {
  const length = isSparse(samples) ? SPARSE_WINDOW_LENGTH : WINDOW_LENGTH;
  const window = samples.slice(-length);
  const middleIndex = (length - 1) / 2;
  const [first, centre, last] = [window[0], window[middleIndex], window[length - 1]];
  if (!first || !centre || !last) return null;
  const integralM = last.integralM - first.integralM;
  const errorM = Math.abs(last.pathM - first.pathM - integralM);
  if (errorM > PATH_TOLERANCE_RATIO * integralM + PATH_TOLERANCE_M) return null;
  const sortedSpeedsMps = window.map(({ speedMps }) => speedMps).sort(ascending);
  return { ...centre, speedMps: sortedSpeedsMps[middleIndex] ?? 0 };
}

function computeSlopeG(medians: readonly SpeedSample[]): number {
  const [first, last] = [medians[0], medians[SLOPE_LENGTH - 1]];
  return first && last ? (last.speedMps - first.speedMps) / computeIntervalS(first, last) / GRAVITY_MPS2 : 0;
}

export function addPeakSample(
  tracker: PeakTracker,
  sample: SpeedSample,
  isSpeedMeasured: boolean,
): PeakTracker {
  const previous = tracker.window.at(-1);
  if (!previous || computeIntervalS(previous, sample) > MAX_CONTINUOUS_INTERVAL_S) {
    const maxSpeedMps = Math.max(
      tracker.maxSpeedMps,
      previous && isSpeedMeasured ? computeGapSpeedMps(previous, sample) : 0,
    );
    return { ...tracker, maxSpeedMps, window: [{ ...sample, pathM: 0, integralM: 0 }], medians: [] };
  }
  const intervalS = computeIntervalS(previous, sample);
  if (intervalS < MIN_SAMPLE_INTERVAL_S) return tracker;

  const pathM = previous.pathM + computeDistanceM(previous, sample);
  const integralM = previous.integralM + ((previous.speedMps + sample.speedMps) / 2) * intervalS;
  const window = [...tracker.window, { ...sample, pathM, integralM }].slice(-WINDOW_LENGTH);
  const median = findTrustedMedian(window);
  // A change of the window's length can repeat a centre or step back from it.
  const earlierMedians = tracker.medians.filter(
    ({ timestampMs }) => median && timestampMs < median.timestampMs,
  );
  const medians = median ? [...earlierMedians, median].slice(-SLOPE_LENGTH) : [];
  return {
    maxSpeedMps: Math.max(tracker.maxSpeedMps, median?.speedMps ?? 0),
    maxAccelG: Math.max(tracker.maxAccelG, computeSlopeG(medians)),
    window,
    medians,
  };
}
