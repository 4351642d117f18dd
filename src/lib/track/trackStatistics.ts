import { computeDistanceM } from '../geo/coordinates';
import type { TrackPoint } from '../model/trackPoint';
import { appendToHistory, computeIntervalS } from './fixHistory';
import { advanceOdometer, createOdometer, type Odometer } from './odometer';
import { addPeakSample, createPeakTracker, type PeakTracker } from './peakTracker';

/** A receiver at rest moves its position by up to this, even when it states a better accuracy. */
const MIN_POSITION_NOISE_M = 10;
const SPEED_BASELINE_S = 5;
/** Displacement over path length. Above this, the difference is more likely noise than a turn. */
const MIN_STRAIGHTNESS = 0.9;

interface Speeds {
  /** Follows turns, for the distance. */
  pathMps: number;
  /** Never overstates, for the peaks. */
  straightMps: number;
}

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

/** The length of the path through those of `points` that are at least `minStepM` apart, and the last one. */
function measureCoarsePathM(points: readonly TrackPoint[], minStepM: number): number {
  let [vertex] = points;
  let pathM = 0;
  for (const point of points) {
    const stepM = computeDistanceM(vertex ?? point, point);
    if (stepM < minStepM && point !== points.at(-1)) continue;
    pathM += stepM;
    vertex = point;
  }
  return pathM;
}

/**
 * A speed from two successive positions carries their noise, so this takes it over the last 5 s. Both speeds
 * are 0 when the noise could explain them, which leaves the distance to the odometer's drift rule.
 */
function estimateSpeeds(recentPoints: readonly TrackPoint[], point: TrackPoint): Speeds {
  const noiseM = Math.max(MIN_POSITION_NOISE_M, 2 * point.accuracyM);
  const start = recentPoints[0] ?? point;
  const durationS = computeIntervalS(start, point);
  const displacementM = computeDistanceM(start, point);
  const straightMps = durationS > 0 ? displacementM / durationS : point.speedMps;
  if (straightMps * SPEED_BASELINE_S < noiseM) return { pathMps: 0, straightMps: 0 };
  const pathM = measureCoarsePathM(recentPoints, noiseM);
  const isTurning = displacementM < MIN_STRAIGHTNESS * pathM;
  return { pathMps: isTurning ? pathM / durationS : straightMps, straightMps };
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
  const { pathMps, straightMps } = isSpeedMeasured
    ? { pathMps: point.speedMps, straightMps: point.speedMps }
    : estimateSpeeds(recentPoints, point);
  const { timestampMs, lat, lon, accuracyM } = point;
  const sample = { timestampMs, lat, lon, accuracyM };
  const odometer = advanceOdometer(base.odometer, { ...sample, speedMps: pathMps });
  // A position that jumps about within the drift radius would otherwise set the max speed of a boat at anchor.
  const peakSpeedMps = !isSpeedMeasured && odometer.leg ? 0 : straightMps;
  return {
    durationS: base.durationS + (isSameSegment ? computeIntervalS(previous, point) : 0),
    pointCount: base.pointCount + 1,
    odometer,
    peaks: addPeakSample(base.peaks, { ...sample, speedMps: peakSpeedMps }, isSpeedMeasured),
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
