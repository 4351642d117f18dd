import { pairs } from 'd3-array';

import type { Milestone } from '../model/holeshot';
import { estimateFromGps } from './gpsEstimate';
import { findMilestones } from './milestones';
import { MAX_LAUNCH_DISAGREEMENT_S, MAX_RUN_DURATION_S, MOVING_SPEED_MPS, type SpeedFix } from './runData';

/** A launch shows in the fixes within this time, even with a lagging receiver. */
const CONFIRMATION_TIMEOUT_S = 4;

export interface RunStart {
  trigger: 'motion' | 'gps' | 'go';
  startS: number;
}

/** What the screen shows during a run. The analysis refines every figure afterwards. */
export interface RunProgress {
  /** The timer counts from here. */
  timerStartS: number;
  milestones: Milestone[];
  /** Null while the run goes on. `durationS` is the value at which the timer stops. */
  end: { endS: number; endReason: 'target' | 'timeout'; durationS: number } | null;
}

/** Whether an automatic start was not followed by two moving fixes in a row. */
export function isFalseStart({ trigger, startS }: RunStart, fixes: readonly SpeedFix[]): boolean {
  const latest = fixes.at(-1);
  if (trigger === 'go' || !latest || latest.speedMps >= MOVING_SPEED_MPS) return false;
  const hasMoved = pairs(fixes).some(([a, b]) => Math.min(a.speedMps, b.speedMps) >= MOVING_SPEED_MPS);
  return !hasMoved && (trigger === 'gps' || latest.tS - startS > CONFIRMATION_TIMEOUT_S);
}

function selectTimerStart({ trigger, startS }: RunStart, gpsLaunchS: number | null): number {
  if (gpsLaunchS === null) return startS;
  return trigger === 'motion' && Math.abs(gpsLaunchS - startS) <= MAX_LAUNCH_DISAGREEMENT_S
    ? startS
    : gpsLaunchS;
}

/** `milestoneSpeedsMps` is ascending and below `targetSpeedMps`. */
export function computeRunProgress(
  start: RunStart,
  fixes: readonly SpeedFix[],
  targetSpeedMps: number,
  milestoneSpeedsMps: readonly number[],
): RunProgress {
  const { speed, launchS } = estimateFromGps(fixes, targetSpeedMps);
  const timerStartS = selectTimerStart(start, launchS);
  // Counted from the launch in the fixes, whose lag then cancels.
  const milestones = findMilestones(speed, [...milestoneSpeedsMps, targetSpeedMps], launchS ?? start.startS);
  const progress = { timerStartS, milestones };

  const targetFix = fixes.find(({ speedMps }) => speedMps >= targetSpeedMps);
  const durationS = milestones.at(-1)?.tS ?? 0;
  if (targetFix && durationS <= MAX_RUN_DURATION_S) {
    return { ...progress, end: { endS: targetFix.tS, endReason: 'target', durationS } };
  }
  const timeoutS = timerStartS + MAX_RUN_DURATION_S;
  if ((fixes.at(-1)?.tS ?? 0) < timeoutS) return { ...progress, end: null };
  return { ...progress, end: { endS: timeoutS, endReason: 'timeout', durationS: MAX_RUN_DURATION_S } };
}
