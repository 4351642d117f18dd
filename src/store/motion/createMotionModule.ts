import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmitter, type Unsubscribe } from '../../lib/async/emitter';
import { logError } from '../../lib/async/logError';
import type { DeviceVector, MotionSample } from '../../lib/model/sensorReadings';
import { CHECK_WINDOW_MS, checkGpsAcceleration } from '../../lib/motion/accelerationCheck';
import { computeAttitude, convertGravityToOffsets, type Attitude } from '../../lib/motion/attitude';
import { estimateLevel, parseCalibratedLevel, type Level } from '../../lib/motion/level';
import { createMotionHistory, MAX_SAMPLE_GAP_MS, type MotionFrame } from '../../lib/motion/motionHistory';
import type { CancelTimer } from '../../services/clock';
import type { SettingsStore } from '../settingsStore';
import type { StoreContext } from '../storeContext';

interface MotionDependencies extends StoreContext {
  settings: SettingsStore;
}

export interface MotionState {
  /** False once the phone has reported that it has no motion sensor. */
  isAvailable: boolean;
  /** Changes at most ten times a second. Null while the sensor is silent. */
  attitude: Attitude | null;
  /** True while an uncalibrated phone is not flat, and its resting position counts as level. */
  isLevelEstimated: boolean;
}

export interface MotionModule {
  state: StoreApi<MotionState>;
  hydrate(): Promise<void>;
  /** Keeps the sensor running until every caller has called the returned function. */
  acquire(): Unsubscribe;
  /** Delivers every sample while the sensor is acquired. */
  subscribeToSamples(listener: (sample: MotionSample) => void): Unsubscribe;
  /** Returns null when no sample of the last 30 s is within a second of `timestampMs`. */
  getAttitude(timestampMs: number): Attitude | null;
  /** Returns `gpsAccelG`, reduced if the sensor contradicts it. Without samples it is unchanged. */
  checkAcceleration(gpsAccelG: number, timestampMs: number): number;
  /** The direction of gravity in device axes when the boat is level, as a unit vector. */
  getLevelGravity(): DeviceVector;
  /** Stores the current attitude as level. Rejects while the sensor is silent, or if the write fails. */
  calibrateLevel(): Promise<void>;
}

export function createMotionModule({ services, settings }: MotionDependencies): MotionModule {
  const { clock, motionSensor } = services;
  const state = createStore<MotionState>(() => ({
    isAvailable: true,
    attitude: null,
    isLevelEstimated: false,
  }));
  const samples = createEmitter<MotionSample>();
  const history = createMotionHistory();
  const consumers = new Set<symbol>();
  let unsubscribeFromSensor: Unsubscribe | undefined;
  let cancelSilenceTimer: CancelTimer | undefined;
  let isAxisConfirmed = false;
  let calibratedLevel = parseCalibratedLevel(settings.state.getState());

  settings.state.subscribe((offsets) => {
    calibratedLevel = parseCalibratedLevel(offsets);
  });

  const getLevel = (frame = history.getLatestFrame()): Level =>
    calibratedLevel ?? estimateLevel(frame?.restingGravity);

  function publishFrame(frame: MotionFrame): void {
    const { axes, isEstimated } = getLevel(frame);
    state.setState({ attitude: computeAttitude(frame.gravity, axes), isLevelEstimated: isEstimated });
  }

  function receiveSample(sample: MotionSample): void {
    const frame = history.addSample(sample);
    if (frame) publishFrame(frame);
    samples.emit(sample);
  }

  function watchForSilence(): void {
    const frameAtStart = history.getLatestFrame();
    cancelSilenceTimer = clock.startTimer(() => {
      const isSilent = history.getLatestFrame() === frameAtStart;
      if (isSilent && state.getState().attitude) state.setState({ attitude: null });
      watchForSilence();
    }, MAX_SAMPLE_GAP_MS);
  }

  async function refreshAvailability(): Promise<void> {
    const isAvailable = await motionSensor.isAvailable();
    if (isAvailable !== state.getState().isAvailable) state.setState({ isAvailable });
  }

  function startSensor(): void {
    unsubscribeFromSensor = motionSensor.subscribe(receiveSample);
    watchForSilence();
  }

  function stopSensor(): void {
    unsubscribeFromSensor?.();
    cancelSilenceTimer?.();
    state.setState({ attitude: null });
  }

  return {
    state,
    hydrate: () => refreshAvailability().catch(logError),
    acquire() {
      const consumer = Symbol();
      consumers.add(consumer);
      if (consumers.size === 1) startSensor();
      return () => {
        if (consumers.delete(consumer) && consumers.size === 0) stopSensor();
      };
    },
    subscribeToSamples: samples.subscribe,
    getAttitude(timestampMs) {
      const frame = history.findNearestFrame(timestampMs);
      return frame ? computeAttitude(frame.gravity, getLevel(frame).axes) : null;
    },
    checkAcceleration(gpsAccelG, timestampMs) {
      const frames = history.listFrames(timestampMs - CHECK_WINDOW_MS, timestampMs);
      const forwardAxis = getLevel().axes.forward;
      const check = checkGpsAcceleration({ gpsAccelG, frames, forwardAxis, isAxisConfirmed });
      isAxisConfirmed = check.isAxisConfirmed;
      return check.accelG;
    },
    getLevelGravity: () => getLevel().gravity,
    async calibrateLevel() {
      const frame = history.findNearestFrame(clock.getTimeMs());
      if (!frame) throw new Error(`no motion sample in the last ${MAX_SAMPLE_GAP_MS} ms to calibrate from`);
      isAxisConfirmed = false;
      await settings.updateSettings(convertGravityToOffsets(frame.gravity));
    },
  };
}
