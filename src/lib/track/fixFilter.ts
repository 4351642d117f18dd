import { max, sum } from 'd3-array';

import { computeCourseDeg, computeDistanceM } from '../geo/coordinates';
import type { RawFix } from '../model/sensorReadings';
import { GRAVITY_MPS2 } from '../units/speed';
import { appendToHistory, computeIntervalS, MAX_CONTINUOUS_INTERVAL_S, measurePath } from './fixHistory';

const MAX_ACCURACY_M = 50;
const MAX_ACCELERATION_MPS2 = 30;
/** A longer interval would excuse any jump in the acceleration test. */
const MAX_JUMP_INTERVAL_S = 2;
/** Well above any recreational boat. */
const MAX_SPEED_MPS = 100;
/** Lower, since a position that glides back from an error looks like fast travel when no speed contradicts it. */
const MAX_DERIVED_SPEED_MPS = 50;
const STEP_TOLERANCE_M = 10;
const STEP_TOLERANCE_MPS = 2;
/** In a gap, the boat may have gone this much faster than at either end. */
const GAP_TOLERANCE_MPS = 15;
/** Within a longer interval the boat can turn round, so its step may be any amount shorter than its path. */
const MAX_STRAIGHT_INTERVAL_S = 3;
const MIN_UNDER_WAY_SPEED_MPS = 1;
const MAX_CONSECUTIVE_OUTLIERS = 5;
const ACCELERATION_BASELINE_S = 0.5;
/** A course between two positions is noise below this step. */
const MIN_COURSE_STEP_M = 0.5;

/** A fix that passed the filter, with the missing values derived. */
export interface FilteredFix extends RawFix {
  speedMps: number;
  /** False when `speedMps` is the distance from the previous fix over the interval. */
  isSpeedMeasured: boolean;
  /** The change of speed over the last 0.5 s, or since the previous fix if that is older. */
  accelG: number;
  /** True when nothing connects this fix to the one before: it is the first, or the position jumped. */
  isNewStart: boolean;
}

export interface FixFilter {
  /** The last 5 s of well-formed fixes, outliers included. */
  receivedFixes: readonly RawFix[];
  /** The last 5 s of accepted fixes. */
  acceptedFixes: readonly FilteredFix[];
  /** A first fix may be a cached position, so it waits here until the next one agrees with it. */
  unconfirmedFix: RawFix | null;
  /** The latest outliers in a row that agree with each other. */
  outliers: readonly RawFix[];
}

export const INITIAL_FIX_FILTER: FixFilter = {
  receivedFixes: [],
  acceptedFixes: [],
  unconfirmedFix: null,
  outliers: [],
};

/** False for the placeholders that receivers send before they have a position. */
export function hasPosition({ lat, lon, accuracyM }: RawFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0) && accuracyM > 0;
}

/** True when the positions run on steadily, further than their error explains. One jump does not count. */
function isUnderWay(fixes: readonly RawFix[], accuracyM: number): boolean {
  const { displacementM, stepsM } = measurePath(fixes);
  const longestStepM = max(stepsM) ?? 0;
  return (
    displacementM > Math.max(2 * accuracyM, STEP_TOLERANCE_M) &&
    displacementM > 0.8 * sum(stepsM) &&
    longestStepM < 0.75 * displacementM &&
    (stepsM.at(-1) ?? 0) > longestStepM / 2
  );
}

/** A zero stays missing through turns and slow stretches, for as long as the positions keep moving. */
function isStillUnderWay(previous: FilteredFix | undefined, fix: RawFix): boolean {
  if (!previous || previous.isSpeedMeasured) return false;
  return computeDistanceM(previous, fix) >= MIN_UNDER_WAY_SPEED_MPS * computeIntervalS(previous, fix);
}

/** Replaces each platform's marker of a missing value with null. Android's marker is 0, also a real value. */
function clearMissingValues(fix: RawFix, receivedFixes: readonly RawFix[], previous?: FilteredFix): RawFix {
  const { speedMps, courseDeg, accuracyM } = fix;
  const hasCourse = courseDeg !== null && courseDeg > 0 && courseDeg <= 360;
  const isZeroMissing =
    speedMps === 0 &&
    (!hasCourse || receivedFixes.every((recent) => recent.speedMps === 0)) &&
    (isStillUnderWay(previous, fix) || isUnderWay(receivedFixes, accuracyM));
  const hasSpeed = speedMps !== null && speedMps >= 0 && speedMps <= MAX_SPEED_MPS && !isZeroMissing;
  return { ...fix, speedMps: hasSpeed ? speedMps : null, courseDeg: hasCourse ? courseDeg % 360 : null };
}

function isPlausibleStep(previous: RawFix, fix: RawFix, stepM: number): boolean {
  const intervalS = computeIntervalS(previous, fix);
  const impliedSpeedMps = stepM / intervalS;
  const speedMps = fix.speedMps ?? impliedSpeedMps;
  const previousSpeedMps = previous.speedMps ?? speedMps;
  const maxSpeedJumpMps = MAX_ACCELERATION_MPS2 * Math.min(intervalS, MAX_JUMP_INTERVAL_S);

  if (fix.speedMps === null && speedMps > MAX_DERIVED_SPEED_MPS) return false;
  if (Math.abs(speedMps - previousSpeedMps) > maxSpeedJumpMps) return false;
  if (intervalS > MAX_CONTINUOUS_INTERVAL_S) {
    return impliedSpeedMps <= Math.max(previousSpeedMps, speedMps) + GAP_TOLERANCE_MPS;
  }
  const expectedStepM = ((previousSpeedMps + speedMps) / 2) * intervalS;
  const toleranceM =
    Math.max(STEP_TOLERANCE_M, previous.accuracyM + fix.accuracyM) + STEP_TOLERANCE_MPS * intervalS;
  const minStepM = intervalS > MAX_STRAIGHT_INTERVAL_S ? 0 : expectedStepM - toleranceM;
  return stepM >= minStepM && stepM <= expectedStepM + toleranceM;
}

function addOutlier(outliers: readonly RawFix[], fix: RawFix): RawFix[] {
  const previous = outliers.at(-1);
  const isAgreeing = previous && isPlausibleStep(previous, fix, computeDistanceM(previous, fix));
  return isAgreeing ? [...outliers, fix] : [fix];
}

function computeAccelG(history: readonly FilteredFix[], fix: RawFix, speedMps: number): number {
  const baseline = history.findLast((earlier) => computeIntervalS(earlier, fix) >= ACCELERATION_BASELINE_S);
  if (!baseline) return 0;
  const intervalS = computeIntervalS(baseline, fix);
  return intervalS > MAX_CONTINUOUS_INTERVAL_S
    ? 0
    : (speedMps - baseline.speedMps) / intervalS / GRAVITY_MPS2;
}

/** Derives what `fix` lacks from the step between `start` and `end`, one of which is `fix`. */
function completeFix(
  fix: RawFix,
  { start, end, stepM }: { start: RawFix; end: RawFix; stepM: number },
  history: readonly FilteredFix[],
): FilteredFix {
  const speedMps = fix.speedMps ?? stepM / computeIntervalS(start, end);
  return {
    ...fix,
    speedMps,
    courseDeg: fix.courseDeg ?? (stepM >= MIN_COURSE_STEP_M ? computeCourseDeg(start, end) : null),
    isSpeedMeasured: fix.speedMps !== null,
    accelG: computeAccelG(history, fix, speedMps),
    isNewStart: history.length === 0,
  };
}

/** Returns the next state and the fixes to pass on: none, one, or a first fix with the one that confirms it. */
export function filterFix(filter: FixFilter, rawFix: RawFix): { filter: FixFilter; fixes: FilteredFix[] } {
  const isInOrder = rawFix.timestampMs > (filter.receivedFixes.at(-1)?.timestampMs ?? -Infinity);
  if (!isInOrder || !hasPosition(rawFix) || rawFix.accuracyM > MAX_ACCURACY_M) return { filter, fixes: [] };

  const receivedFixes = appendToHistory(filter.receivedFixes, rawFix);
  const fix = clearMissingValues(rawFix, receivedFixes, filter.acceptedFixes.at(-1));
  const previous = filter.acceptedFixes.at(-1) ?? filter.unconfirmedFix;
  const stepM = previous ? computeDistanceM(previous, fix) : 0;

  if (!previous || !isPlausibleStep(previous, fix, stepM)) {
    const outliers = addOutlier(filter.outliers, fix);
    // After several outliers that agree, the accepted position is the more likely one to be wrong.
    const shouldRestart = filter.acceptedFixes.length === 0 || outliers.length > MAX_CONSECUTIVE_OUTLIERS;
    return {
      filter: shouldRestart
        ? { ...INITIAL_FIX_FILTER, receivedFixes, unconfirmedFix: fix }
        : { ...filter, receivedFixes, outliers },
      fixes: [],
    };
  }

  const step = { start: previous, end: fix, stepM };
  const confirmedFixes = filter.unconfirmedFix ? [completeFix(filter.unconfirmedFix, step, [])] : [];
  const history = filter.unconfirmedFix ? confirmedFixes : filter.acceptedFixes;
  const acceptedFix = completeFix(fix, step, history);
  return {
    filter: { ...INITIAL_FIX_FILTER, receivedFixes, acceptedFixes: appendToHistory(history, acceptedFix) },
    fixes: [...confirmedFixes, acceptedFix],
  };
}
