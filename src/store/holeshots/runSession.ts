import type { RunRecording } from '../../lib/holeshot/analyzeRun';
import { toInertialSample } from '../../lib/holeshot/runData';
import { createRunTracker, type RunTracker, type TrackerStatus } from '../../lib/holeshot/runTracker';
import { listMilestoneSpeeds } from '../../lib/holeshot/target';
import { computeBoatAxes } from '../../lib/motion/attitude';
import type { FilteredFix } from '../../lib/track/fixFilter';
import type { SpeedUnit } from '../../lib/units/speed';
import type { CancelTimer } from '../../services/clock';
import type { GpsModule } from '../gps/createGpsModule';
import type { MotionModule } from '../motion/createMotionModule';
import type { StoreContext } from '../storeContext';
import { toRunState, type AbandonReason, type RunState } from './runState';

/** Tolerates two missing fixes in a row. */
const GPS_LOSS_TIMEOUT_MS = 3500;
/** Admits three more fixes after the end, which a lagging receiver needs to cover it. */
const FINISH_DELAY_MS = 3200;

export interface SensorDependencies extends StoreContext {
  gps: GpsModule;
  motion: MotionModule;
}

interface SessionOptions {
  targetSpeedMps: number;
  unit: SpeedUnit;
  onStateChange: (state: RunState) => void;
  /** The recording's seconds count from the epoch time `originMs`. */
  onFinish: (recording: RunRecording, originMs: number) => void;
  onAbandon: (reason: AbandonReason) => void;
}

export interface RunSession {
  startManually(): void;
  /** Does nothing before the start. */
  finish(): void;
  /** Releases the sensors and timers. Call it in `onFinish` and `onAbandon` too. */
  dispose(): void;
}

/** Connects a run tracker to the sensors, the clock and the app's lifecycle. */
export function startRunSession(
  { services, gps, motion }: SensorDependencies,
  options: SessionOptions,
): RunSession {
  const { clock, lifecycle } = services;
  const { targetSpeedMps, unit, onStateChange, onFinish, onAbandon } = options;
  const originMs = clock.getTimeMs();
  const toSeconds = (timestampMs: number): number => (timestampMs - originMs) / 1000;
  const getNowS = (): number => toSeconds(clock.getTimeMs());
  const createTracker = (): RunTracker =>
    createRunTracker({
      targetSpeedMps,
      milestoneSpeedsMps: listMilestoneSpeeds(targetSpeedMps, unit),
      getForwardAxis: () => computeBoatAxes(motion.getLevelGravity()).forward,
    });

  let tracker = createTracker();
  let publishedStatus: TrackerStatus | null = null;
  let cancelGpsLossTimer: CancelTimer | null = null;
  let cancelFinishTimer: CancelTimer | null = null;

  function finish(): void {
    const recording = tracker.getRecording(getNowS());
    if (recording) onFinish(recording, originMs);
  }

  function publishStatus(): void {
    if (tracker.getStatus() === publishedStatus) return;
    publishedStatus = tracker.getStatus();
    const state = toRunState(publishedStatus, originMs);
    if (state.phase === 'finishing') {
      cancelFinishTimer ??= clock.startTimer(finish, FINISH_DELAY_MS);
    } else {
      // The run goes on when the fix at the target turns out to be a spike.
      cancelFinishTimer?.();
      cancelFinishTimer = null;
    }
    onStateChange(state);
  }

  /** A run that has already ended keeps its result, and one that has not started waits for GPS again. */
  function interruptRun(reason: AbandonReason): void {
    const status = tracker.getStatus();
    if (status.phase === 'running') return status.progress.end ? finish() : onAbandon(reason);
    tracker = createTracker();
    publishStatus();
    restartGpsLossTimer();
  }

  function restartGpsLossTimer(): void {
    cancelGpsLossTimer?.();
    cancelGpsLossTimer = clock.startTimer(() => interruptRun('gpsLost'), GPS_LOSS_TIMEOUT_MS);
  }

  function receiveFix({ timestampMs, speedMps, isSpeedMeasured, lat, lon }: FilteredFix): void {
    tracker.addFix({ tS: toSeconds(timestampMs), speedMps, isSpeedMeasured, lat, lon }, getNowS());
    restartGpsLossTimer();
    publishStatus();
  }

  const releaseFunctions = [
    gps.subscribeToFixes(({ filteredFixes }) => filteredFixes.forEach(receiveFix)),
    motion.subscribeToSamples((sample) => {
      tracker.addSample(toInertialSample(sample, toSeconds(sample.timestampMs)));
      publishStatus();
    }),
    lifecycle.subscribe((visibility) => {
      if (visibility === 'background') interruptRun('backgrounded');
    }),
    gps.acquire(),
    motion.acquire(),
  ];
  restartGpsLossTimer();
  publishStatus();

  return {
    startManually() {
      tracker.startManually(getNowS());
      publishStatus();
    },
    finish,
    dispose() {
      releaseFunctions.forEach((release) => release());
      cancelGpsLossTimer?.();
      cancelFinishTimer?.();
    },
  };
}
