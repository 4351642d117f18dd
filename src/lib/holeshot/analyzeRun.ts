import { max } from 'd3-array';

import type { Holeshot, HoleshotSample } from '../model/holeshot';
import type { SpeedUnit } from '../units/speed';
import { isSpeedJump } from './fixBuffer';
import { estimateByFusion } from './fusedEstimate';
import { estimateFromGps, extrapolateLaunch, findFirstMovingIndex, isRollingLaunch } from './gpsEstimate';
import { computeMilestones } from './milestones';
import {
  MAX_RUN_DURATION_S,
  READY_SPEED_MPS,
  type InertialSample,
  type SpeedEstimate,
  type SpeedFix,
} from './runData';
import { buildRunSamples, roundValue } from './runSamples';
import { computeSlope, findCrossingTime, interpolateValue, type Series } from './series';

/** A shorter run has nothing to show. */
const MIN_RUN_DURATION_S = 0.3;
/** About the error of the fused speed. */
const TARGET_TOLERANCE_MPS = 0.1;
const APPROACH_WINDOW_S = 0.5;
/** A crossing this much later than its approach predicts comes from drift, after the speed levelled off. */
const MAX_CROSSING_DELAY_S = 0.15;
/** Below this acceleration, the error of the speed moves the crossing of the target by over 0.3 s. */
const MIN_FINAL_ACCELERATION_MPS2 = 0.3;
const FINAL_ACCELERATION_WINDOW_S = 2;

export interface RunRecording {
  fixes: readonly SpeedFix[];
  inertialSamples: readonly InertialSample[];
  targetSpeedMps: number;
  /** The trigger or Go. The result counts from here only when no launch is detected. */
  startS: number;
  /** The first fix at the target, the timeout or Stop. The data may go on beyond it. */
  endS: number;
  endReason: Holeshot['endReason'];
}

export interface RunAnalysis {
  launchS: number;
  figures: Omit<Holeshot, 'id' | 'name' | 'notes' | 'startedAt' | 'utcOffsetMinutes'>;
  samples: HoleshotSample[];
}

/**
 * A boat that levels off at the target leaves the fused speed a hair to either side of it, so the crossing
 * is then extrapolated from the approach. Null when neither falls within the series.
 */
export function findFusedTargetTime(speed: Series, targetSpeedMps: number, startS: number): number | null {
  const approachS = findCrossingTime(speed, targetSpeedMps - TARGET_TOLERANCE_MPS, startS);
  if (approachS === null) return null;
  const predictedS =
    approachS + TARGET_TOLERANCE_MPS / computeSlope(speed, approachS - APPROACH_WINDOW_S, approachS);
  const crossingS = findCrossingTime(speed, targetSpeedMps, startS);
  if (crossingS !== null && crossingS <= predictedS + MAX_CROSSING_DELAY_S) return crossingS;
  return predictedS <= (speed.timesS.at(-1) ?? startS) ? predictedS : null;
}

interface TimedEstimate extends SpeedEstimate {
  method: Holeshot['method'];
  launchS: number;
  /** Null when the speed stays below the target. */
  targetS: number | null;
}

function timeByGps({ fixes, targetSpeedMps, startS }: RunRecording): TimedEstimate {
  const estimate = estimateFromGps(fixes, targetSpeedMps);
  const launchS = estimate.launchS ?? startS;
  const isRollingStart = interpolateValue(estimate.speed, launchS) > READY_SPEED_MPS;
  return {
    ...estimate,
    method: 'gps',
    launchS,
    targetS: findCrossingTime(estimate.speed, targetSpeedMps, launchS),
    isApproximate: estimate.isApproximate || isRollingStart,
  };
}

function chooseEstimate(recording: RunRecording): TimedEstimate {
  const { fixes, inertialSamples: samples, targetSpeedMps, endS, endReason } = recording;
  const gpsTiming = timeByGps(recording);
  const gpsLaunchS = (extrapolateLaunch(fixes) ?? fixes[findFirstMovingIndex(fixes)])?.tS;
  if (gpsLaunchS === undefined) return gpsTiming;

  const fused = estimateByFusion({ fixes, samples, gpsLaunchS, endS: gpsTiming.targetS ?? endS });
  if (!fused) return gpsTiming;
  // The tolerance applies only when a fix has confirmed the target.
  const findTargetTime = endReason === 'target' ? findFusedTargetTime : findCrossingTime;
  const targetS = findTargetTime(fused.speed, targetSpeedMps, fused.launchS);
  if (endReason === 'target' && targetS === null) return { ...gpsTiming, isApproximate: true };
  return { ...fused, method: 'fused', targetS };
}

/** The estimate can move the target to either side of the timeout, or to before a Stop that beat the fix. */
function findRunEnd(
  { launchS, targetS, speed }: TimedEstimate,
  { endS, endReason }: RunRecording,
): Pick<RunRecording, 'endS' | 'endReason'> {
  const timeoutS = launchS + MAX_RUN_DURATION_S;
  if (targetS !== null && targetS <= timeoutS) return { endS: targetS, endReason: 'target' };
  const lastS = Math.min(speed.timesS.at(-1) ?? launchS, timeoutS);
  const isStopped = endReason === 'manual' && endS < timeoutS;
  return isStopped ? { endS: Math.min(endS, lastS), endReason } : { endS: lastS, endReason: 'timeout' };
}

/** Whether the target rests on a last fix that may be a spike, with no motion samples to support it. */
function isTargetUnconfirmed({ method }: TimedEstimate, { fixes, endS, endReason }: RunRecording): boolean {
  const [previous, last] = fixes.slice(-2);
  if (method === 'fused' || endReason !== 'target' || !previous || !last) return false;
  return last.tS <= endS && isSpeedJump(previous, last);
}

function isApproachFlat({ speed, targetS }: TimedEstimate): boolean {
  if (targetS === null) return false;
  return computeSlope(speed, targetS - FINAL_ACCELERATION_WINDOW_S, targetS) < MIN_FINAL_ACCELERATION_MPS2;
}

/** Returns null when the recording holds too little of a run to measure. */
export function analyzeRun(recording: RunRecording, unit: SpeedUnit): RunAnalysis | null {
  const estimate = chooseEstimate(recording);
  const { launchS, method } = estimate;
  const isApproximate =
    estimate.isApproximate || isRollingLaunch(recording.fixes) || isApproachFlat(estimate);
  const { endS, endReason } = findRunEnd(estimate, recording);
  if (endS - launchS < MIN_RUN_DURATION_S || isTargetUnconfirmed(estimate, recording)) return null;

  const samples = buildRunSamples(estimate, recording.fixes, launchS, endS);
  const timing = {
    targetSpeedMps: recording.targetSpeedMps,
    endReason,
    durationS: roundValue(endS - launchS),
  };
  const milestones = computeMilestones({ holeshot: timing, samples }, unit);
  const figures = {
    ...timing,
    distanceM: samples.at(-1)?.distanceM ?? 0,
    maxSpeedMps: max(samples, ({ speedMps }) => speedMps) ?? 0,
    peakAccelG: Math.max(0, max(samples, ({ accelG }) => accelG) ?? 0),
    milestones: milestones.map(({ speedMps, tS }) => ({ speedMps, tS: roundValue(tS) })),
    method,
    isApproximate,
  };
  return { launchS, figures, samples };
}
