import { sum } from 'd3-array';

import type { TrackPoint } from '../model/trackPoint';
import { appendToHistory, computeIntervalS, measurePath } from './fixHistory';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';
import { addPeakSample, createPeakTracker, type PeakTracker } from './peakTracker';

/** Positions that wander cover much more path than displacement. */
const MIN_STRAIGHTNESS = 0.7;

/** The figures that accumulate over a trip. */
export interface TrackTotals {
  distanceM: number;
  /** Excludes pauses. */
  durationS: number;
  movingTimeS: number;
  maxSpeedMps: number;
  maxAccelG: number;
  pointCount: number;
}

/** The statistics fields of a Trip. */
export interface TrackStatistics extends TrackTotals {
  avgSpeedMps: number;
}

export const EMPTY_TOTALS: TrackTotals = {
  distanceM: 0,
  durationS: 0,
  movingTimeS: 0,
  maxSpeedMps: 0,
  maxAccelG: 0,
  pointCount: 0,
};

export interface StatisticsAccumulator {
  durationS: number;
  pointCount: number;
  odometer: Odometer;
  peaks: PeakTracker;
  /** The last 5 s of the current segment. */
  recentPoints: readonly TrackPoint[];
}

/** Continues from `totals` with a new segment. */
export function createAccumulator(totals: TrackTotals = EMPTY_TOTALS): StatisticsAccumulator {
  return {
    durationS: totals.durationS,
    pointCount: totals.pointCount,
    odometer: createOdometer(totals.distanceM, totals.movingTimeS),
    peaks: createPeakTracker(totals.maxSpeedMps, totals.maxAccelG),
    recentPoints: [],
  };
}

export function getTotals({ durationS, pointCount, odometer, peaks }: StatisticsAccumulator): TrackTotals {
  const { distanceM, movingTimeS } = odometer;
  const { maxSpeedMps, maxAccelG } = peaks;
  return { distanceM, durationS, movingTimeS, maxSpeedMps, maxAccelG, pointCount };
}

/** A speed from two successive positions carries their noise, so this takes it over the last 5 s. */
function estimateSpeedMps(recentPoints: readonly TrackPoint[]): number | null {
  const { displacementM, durationS, stepsM } = measurePath(recentPoints);
  if (durationS === 0) return null;
  return displacementM >= MIN_STRAIGHTNESS * sum(stepsM) ? displacementM / durationS : 0;
}

/** Takes constant time. Pass `isSpeedMeasured` false when the point's speed came from positions. */
export function accumulatePoint(
  accumulator: StatisticsAccumulator,
  point: TrackPoint,
  isSpeedMeasured = true,
): StatisticsAccumulator {
  const previous = accumulator.recentPoints.at(-1);
  const isSameSegment = previous?.segmentIndex === point.segmentIndex;
  const base = isSameSegment ? accumulator : createAccumulator(getTotals(accumulator));
  const recentPoints = appendToHistory(base.recentPoints, point);
  const speedMps = (isSpeedMeasured ? null : estimateSpeedMps(recentPoints)) ?? point.speedMps;
  const { timestampMs, lat, lon, accuracyM } = point;
  const sample = { timestampMs, lat, lon, accuracyM, speedMps };
  return {
    durationS: base.durationS + (isSameSegment ? computeIntervalS(previous, point) : 0),
    pointCount: base.pointCount + 1,
    odometer: advanceOdometer(base.odometer, sample),
    peaks: addPeakSample(base.peaks, sample),
    recentPoints,
  };
}

export function completeStatistics(totals: TrackTotals): TrackStatistics {
  const avgSpeedMps = totals.durationS > 0 ? totals.distanceM / totals.durationS : 0;
  // A trip too short or too sparse for a median window still reached its average speed.
  return { ...totals, avgSpeedMps, maxSpeedMps: totals.maxSpeedMps || avgSpeedMps };
}

export function computeTrackStatistics(points: readonly TrackPoint[]): TrackStatistics {
  const accumulator = points.reduce((current, point) => accumulatePoint(current, point), createAccumulator());
  return completeStatistics(getTotals(accumulator));
}

/** Returns the distance travelled up to the last point at or before `timestampMs`. */
export function computeDistanceAtTimeM(points: readonly TrackPoint[], timestampMs: number): number {
  let odometer = createOdometer(0, 0);
  let segmentIndex = 0;
  for (const point of points) {
    if (point.timestampMs > timestampMs) break;
    if (point.segmentIndex !== segmentIndex) odometer = createOdometer(odometer.distanceM, 0);
    segmentIndex = point.segmentIndex;
    odometer = advanceOdometer(odometer, point);
  }
  return odometer.distanceM;
}
