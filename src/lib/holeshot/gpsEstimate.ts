import { maxIndex, mean, pairs } from 'd3-array';

import {
  IDLE_WINDOW_S,
  LAUNCH_ACCELERATION_MPS2,
  MOVING_SPEED_MPS,
  READY_SPEED_MPS,
  selectInterval,
  type SpeedEstimate,
  type SpeedFix,
} from './runData';
import { createSeries } from './series';

/** An interval longer than this has lost a fix. */
const MAX_FIX_INTERVAL_S = 1.5;
/** The speed has stopped rising when its slope falls below this fraction of the earlier slope. */
const LEVEL_SLOPE_FRACTION = 0.25;
/** A fix this close before the launch may already show some of it, so it does not count as idle. */
const IDLE_MARGIN_S = 1.5;
const MIN_IDLE_LEAD_S = 0.5;
const MAX_IDLE_LEAD_S = 3.5;
/** With fewer fixes between idle and the target, no interval is known to lie wholly within the rise. */
const MIN_RISING_FIX_COUNT = 2;

type SpeedPoint = Pick<SpeedFix, 'tS' | 'speedMps'>;

/** 0 when either point is missing. */
export function computeAcceleration(start: SpeedPoint | undefined, end: SpeedPoint | undefined): number {
  return start && end ? (end.speedMps - start.speedMps) / (end.tS - start.tS) : 0;
}

/** Returns the index of the first moving fix of the rise that leads to the highest speed, or -1. */
export function findFirstMovingIndex(fixes: readonly SpeedFix[]): number {
  let index = maxIndex(fixes, ({ speedMps }) => speedMps);
  if ((fixes[index]?.speedMps ?? 0) < MOVING_SPEED_MPS) return -1;
  while ((fixes[index - 1]?.speedMps ?? 0) >= MOVING_SPEED_MPS) index--;
  return index;
}

/**
 * Extrapolates the first moving fix back to the mean idle speed, along the steeper of its two slopes.
 * Null when the boat never moved, or neither slope exceeds 0.1 g.
 */
export function extrapolateLaunch(fixes: readonly SpeedFix[]): SpeedPoint | null {
  const index = findFirstMovingIndex(fixes);
  const movingFix = fixes[index];
  if (!movingFix || index === 0) return null;

  const slopeMps2 = Math.max(
    computeAcceleration(fixes[index - 1], movingFix),
    computeAcceleration(movingFix, fixes[index + 1]),
  );
  if (slopeMps2 <= LAUNCH_ACCELERATION_MPS2) return null;

  const idleFixes = selectInterval(fixes, movingFix.tS - IDLE_WINDOW_S, movingFix.tS - IDLE_MARGIN_S);
  const idleSpeedMps = Math.min(mean(idleFixes, ({ speedMps }) => speedMps) ?? 0, MOVING_SPEED_MPS / 2);
  return { tS: movingFix.tS - (movingFix.speedMps - idleSpeedMps) / slopeMps2, speedMps: idleSpeedMps };
}

/** Whether no fix shows the boat at rest shortly before its launch. False without a launch. */
export function isRollingLaunch(fixes: readonly SpeedFix[]): boolean {
  const launch = extrapolateLaunch(fixes);
  if (!launch) return false;
  const leadingFixes = selectInterval(fixes, launch.tS - MAX_IDLE_LEAD_S, launch.tS - MIN_IDLE_LEAD_S);
  return leadingFixes.every(({ speedMps }) => speedMps >= READY_SPEED_MPS);
}

/**
 * When the speed stops rising after the fix that reaches `targetSpeedMps`, the boat levelled off between two
 * fixes and a straight line would cross late. Adds the point at which the earlier slope reaches that speed.
 */
export function insertLevelOffPoint(points: readonly SpeedPoint[], targetSpeedMps: number): SpeedPoint[] {
  const index = points.findIndex(({ speedMps }) => speedMps >= targetSpeedMps);
  const [earlier, before, after, later] = [-2, -1, 0, 1].map((offset) => points[index + offset]);
  if (!before || !after || !later) return [...points];

  const earlierSlope = computeAcceleration(earlier, before);
  const hasLevelledOff = computeAcceleration(after, later) < LEVEL_SLOPE_FRACTION * earlierSlope;
  const tS = before.tS + (after.speedMps - before.speedMps) / earlierSlope;
  if (earlierSlope <= 0 || !hasLevelledOff || tS >= after.tS) return [...points];
  return [...points.slice(0, index), { tS, speedMps: after.speedMps }, ...points.slice(index)];
}

/** Whether a fix between the launch and the target is missing, repeats a speed or has no measured speed. */
function hasDefectiveFix(fixes: readonly SpeedFix[], launchS: number, targetSpeedMps: number): boolean {
  const targetS = fixes.find(({ speedMps }) => speedMps >= targetSpeedMps)?.tS ?? launchS;
  return pairs(fixes)
    .filter(([, fix]) => fix.tS > launchS && fix.tS <= targetS)
    .some(
      ([previous, fix]) =>
        fix.tS - previous.tS > MAX_FIX_INTERVAL_S ||
        fix.speedMps === previous.speedMps ||
        !fix.isSpeedMeasured,
    );
}

function isRiseUndersampled(fixes: readonly SpeedFix[], targetSpeedMps: number): boolean {
  const targetIndex = fixes.findIndex(({ speedMps }) => speedMps >= targetSpeedMps);
  return targetIndex >= 0 && targetIndex - findFirstMovingIndex(fixes) < MIN_RISING_FIX_COUNT;
}

/** Estimates the speed from the fixes alone. The receiver's lag shifts launch and target alike, so it cancels. */
export function estimateFromGps(fixes: readonly SpeedFix[], targetSpeedMps: number): SpeedEstimate {
  const launch = extrapolateLaunch(fixes);
  const points = launch ? [launch, ...fixes.filter(({ tS }) => tS > launch.tS)] : fixes;
  return {
    speed: createSeries(insertLevelOffPoint(points, targetSpeedMps), ({ speedMps }) => speedMps),
    launchS: launch?.tS ?? null,
    lagS: 0,
    isApproximate:
      hasDefectiveFix(fixes, launch?.tS ?? -Infinity, targetSpeedMps) ||
      isRiseUndersampled(fixes, targetSpeedMps),
  };
}
