import { least, min, rollup, sort } from 'd3-array';

import type { Holeshot, HoleshotWithSamples } from '../model/holeshot';
import type { SpeedUnit } from '../units/speed';
import { roundValue } from './runSamples';
import { createSeries, findCrossingTime, interpolateValue } from './series';
import { getTargetKey, listMilestoneSpeeds } from './target';

export const MAX_COMPARED_RUN_COUNT = 3;

/** About the 95th percentile of the timing error. */
const TIMING_ERROR_S = 0.2;

/** One run at one speed. */
export interface Split {
  tS: number;
  distanceM: number;
  /** Behind the fastest run at this speed, in tenths as shown. */
  gapS: number;
}

export interface SplitRow {
  speedMps: number;
  /** One per run, and null for a run that stayed below the speed. */
  splits: (Split | null)[];
}

/** Subtracts the times as they are shown, in tenths, so that the difference agrees with them. */
export function computeGapS(timeS: number, referenceS: number): number {
  return roundValue(roundValue(timeS, 1) - roundValue(referenceS, 1), 1);
}

/** The fastest run that reached each target, by the key of the target. An approximate time never beats an exact one. */
export function findBestRuns(holeshots: readonly Holeshot[]): Map<number, Holeshot | undefined> {
  return rollup(
    holeshots.filter(({ endReason }) => endReason === 'target'),
    (runs) =>
      least(runs, (a, b) => Number(a.isApproximate) - Number(b.isApproximate) || a.durationS - b.durationS),
    ({ targetSpeedMps }) => getTargetKey(targetSpeedMps),
  );
}

export function findBestRun(holeshots: readonly Holeshot[], targetSpeedMps: number): Holeshot | null {
  return findBestRuns(holeshots).get(getTargetKey(targetSpeedMps)) ?? null;
}

function findTimeToSpeed({ holeshot, samples }: HoleshotWithSamples, speedMps: number): number | null {
  const isTarget = getTargetKey(speedMps) === getTargetKey(holeshot.targetSpeedMps);
  if (isTarget) return holeshot.endReason === 'target' ? holeshot.durationS : null;
  return findCrossingTime(
    createSeries(samples, (sample) => sample.speedMps),
    speedMps,
    0,
  );
}

function compareAtSpeed(runs: readonly HoleshotWithSamples[], speedMps: number): SplitRow {
  const timesS = runs.map((run) => findTimeToSpeed(run, speedMps));
  const fastestS = min(timesS, (tS) => tS) ?? 0;
  const splits = runs.map(({ samples }, index) => {
    const tS = timesS[index] ?? null;
    if (tS === null) return null;
    const distanceM = interpolateValue(
      createSeries(samples, (sample) => sample.distanceM),
      tS,
    );
    return { tS, distanceM, gapS: computeGapS(tS, fastestS) };
  });
  return { speedMps, splits };
}

function findLowestTarget(runs: readonly HoleshotWithSamples[]): number {
  return min(runs, ({ holeshot }) => holeshot.targetSpeedMps) ?? 0;
}

/** By the time to the lowest of their targets. A run that stayed below it comes last. */
export function sortFastestFirst(runs: readonly HoleshotWithSamples[]): HoleshotWithSamples[] {
  const targetSpeedMps = findLowestTarget(runs);
  return sort(runs, (run) => findTimeToSpeed(run, targetSpeedMps) ?? Infinity);
}

/** Whether another run is within the timing error of the fastest. */
export function isCloseFinish({ splits }: SplitRow): boolean {
  return splits.filter((split) => split && split.gapS <= TIMING_ERROR_S).length > 1;
}

/** Compares runs at the lowest of their targets, and at each round speed of `unit` below it. */
export function compareRuns(
  runs: readonly HoleshotWithSamples[],
  unit: SpeedUnit,
): { milestoneRows: SplitRow[]; targetRow: SplitRow } {
  const targetSpeedMps = findLowestTarget(runs);
  return {
    milestoneRows: listMilestoneSpeeds(targetSpeedMps, unit).map((speedMps) =>
      compareAtSpeed(runs, speedMps),
    ),
    targetRow: compareAtSpeed(runs, targetSpeedMps),
  };
}
