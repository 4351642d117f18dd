import type { DeviceVector } from '../model/sensorReadings';
import type { RunRecording } from './analyzeRun';
import { createFixBuffer } from './fixBuffer';
import {
  MOVING_SPEED_MPS,
  READY_SPEED_MPS,
  selectInterval,
  type InertialSample,
  type SpeedFix,
} from './runData';
import { computeRunProgress, isFalseStart, type RunProgress, type RunStart } from './runProgress';
import { detectMotionLaunch, isGpsTriggered } from './trigger';

/** The idle window of the analysis, and the longest that a trigger can trail its launch. */
const HISTORY_DURATION_S = 12;
const MOTION_CHECK_INTERVAL_S = 0.1;
/** Ready ends when the boat has been moving this long without a launch. */
const READY_RELEASE_S = 4;

export type TrackerStatus =
  | { phase: 'waitingForGps' | 'waitingForStop' | 'ready' }
  | { phase: 'running'; start: RunStart; progress: RunProgress };

interface TrackerOptions {
  targetSpeedMps: number;
  milestoneSpeedsMps: readonly number[];
  /** The bow's direction in device axes when the boat is level. */
  getForwardAxis: () => DeviceVector;
}

/** Follows one run from armed to its end. It has no clock: time advances with the data. */
export interface RunTracker {
  /** The same object until something changes. */
  getStatus(): TrackerStatus;
  addFix(fix: SpeedFix, arrivalS: number): void;
  addSample(sample: InertialSample): void;
  /** Does nothing unless the phase is `ready`. */
  startManually(nowS: number): void;
  /** A run that has not ended by itself ends at `nowS` with reason `manual`. Null before the start. */
  getRecording(nowS: number): RunRecording | null;
}

export function createRunTracker({
  targetSpeedMps,
  milestoneSpeedsMps,
  getForwardAxis,
}: TrackerOptions): RunTracker {
  const fixBuffer = createFixBuffer();
  let samples: InertialSample[] = [];
  let status: TrackerStatus = { phase: 'waitingForGps' };
  let lastMotionCheckS = -Infinity;

  function updateRun(start: RunStart): void {
    const progress = computeRunProgress(start, fixBuffer.listFixes(), targetSpeedMps, milestoneSpeedsMps);
    status = { phase: 'running', start, progress };
  }

  /** Earlier fixes may hold the way to the starting line, which is not part of the run. */
  function becomeReady(latest: SpeedFix): void {
    fixBuffer.dropFixesBefore(latest.tS);
    status = { phase: 'ready' };
  }

  /** Ready is latched, because an idling boat's fixes sometimes exceed 3 km/h. */
  function followReadyFix(fixes: SpeedFix[], latest: SpeedFix): void {
    const lastIdleS = fixes.findLast(({ speedMps }) => speedMps < MOVING_SPEED_MPS)?.tS ?? -Infinity;
    if (isGpsTriggered(fixes)) updateRun({ trigger: 'gps', startS: lastIdleS });
    else if (latest.tS - lastIdleS >= READY_RELEASE_S) status = { phase: 'waitingForStop' };
  }

  function dropOldData(nowS: number): void {
    fixBuffer.dropFixesBefore(nowS - HISTORY_DURATION_S);
    samples = selectInterval(samples, nowS - HISTORY_DURATION_S, Infinity);
  }

  return {
    getStatus: () => status,
    addFix(fix, arrivalS) {
      fixBuffer.addFix(fix, arrivalS);
      const fixes = fixBuffer.listFixes();
      const latest = fixes.at(-1) ?? fix;
      if (status.phase === 'running') {
        if (isFalseStart(status.start, fixes)) becomeReady(latest);
        else updateRun(status.start);
        return;
      }
      dropOldData(latest.tS);
      if (status.phase === 'ready') followReadyFix(fixes, latest);
      else if (latest.speedMps < READY_SPEED_MPS) becomeReady(latest);
      else status = { phase: 'waitingForStop' };
    },
    addSample(sample) {
      samples.push(sample);
      if (status.phase !== 'ready' || sample.tS - lastMotionCheckS < MOTION_CHECK_INTERVAL_S) return;
      lastMotionCheckS = sample.tS;
      const startS = detectMotionLaunch(samples, getForwardAxis());
      if (startS !== null) updateRun({ trigger: 'motion', startS });
    },
    startManually(nowS) {
      if (status.phase === 'ready') updateRun({ trigger: 'go', startS: nowS });
    },
    getRecording(nowS) {
      if (status.phase !== 'running') return null;
      const { endS, endReason } = status.progress.end ?? { endS: nowS, endReason: 'manual' as const };
      const { startS } = status.start;
      return {
        fixes: fixBuffer.listFixes(),
        inertialSamples: samples,
        targetSpeedMps,
        startS,
        endS,
        endReason,
      };
    },
  };
}
