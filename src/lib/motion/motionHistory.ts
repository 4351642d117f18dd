import { bisector } from 'd3-array';

import type { DeviceVector, MotionSample } from '../model/sensorReadings';
import { addVectors, computeMeanVector, scaleVector, subtractVectors } from './vector';

/** Averaging over this interval removes engine vibration and keeps the motion of the waves. */
const FRAME_INTERVAL_MS = 100;
/** A longer interval between samples means that the sensor was silent. */
export const MAX_SAMPLE_GAP_MS = 1000;
/** At least 30 s, for fixes that are delivered late. */
const MAX_FRAME_COUNT = 300;
/** Several wave periods. */
const RESTING_TIME_CONSTANT_MS = 8000;

/** The mean of the samples since the previous frame, stamped with the time of the last one. */
export interface MotionFrame extends Omit<MotionSample, 'rotationRate'> {
  /** Gravity after a low-pass filter that removes the boat's rocking. */
  restingGravity: DeviceVector;
}

export interface MotionHistory {
  /** Returns the frame that `sample` completes, or null. */
  addSample(sample: MotionSample): MotionFrame | null;
  getLatestFrame(): MotionFrame | undefined;
  /** Returns undefined when no frame is within MAX_SAMPLE_GAP_MS of `timestampMs`. */
  findNearestFrame(timestampMs: number): MotionFrame | undefined;
  /** Returns the frames after `startMs`, up to and including `endMs`. */
  listFrames(startMs: number, endMs: number): MotionFrame[];
}

const frameBisector = bisector((frame: MotionFrame) => frame.timestampMs);

function createFrame(samples: MotionSample[], timestampMs: number, previous?: MotionFrame): MotionFrame {
  const gravity = computeMeanVector(samples.map((sample) => sample.gravity));
  const userAcceleration = computeMeanVector(samples.map((sample) => sample.userAcceleration));
  if (!previous) return { timestampMs, gravity, userAcceleration, restingGravity: gravity };

  const weight = (timestampMs - previous.timestampMs) / RESTING_TIME_CONSTANT_MS;
  const change = scaleVector(subtractVectors(gravity, previous.restingGravity), weight);
  const restingGravity = addVectors(previous.restingGravity, change);
  return { timestampMs, gravity, userAcceleration, restingGravity };
}

export function createMotionHistory(): MotionHistory {
  let frames: MotionFrame[] = [];
  let pendingSamples: MotionSample[] = [];
  let latestFrame: MotionFrame | undefined;

  return {
    addSample(sample) {
      const elapsedMs = sample.timestampMs - (latestFrame?.timestampMs ?? -Infinity);
      const isContinuous = elapsedMs >= 0 && elapsedMs <= MAX_SAMPLE_GAP_MS;
      if (!isContinuous) pendingSamples = [];
      // The frames must stay sorted when the clock is set back.
      if (elapsedMs < 0) frames = [];

      pendingSamples.push(sample);
      if (isContinuous && elapsedMs < FRAME_INTERVAL_MS) return null;

      latestFrame = createFrame(pendingSamples, sample.timestampMs, isContinuous ? latestFrame : undefined);
      pendingSamples = [];
      frames.push(latestFrame);
      if (frames.length >= 2 * MAX_FRAME_COUNT) frames = frames.slice(-MAX_FRAME_COUNT);
      return latestFrame;
    },
    getLatestFrame: () => latestFrame,
    findNearestFrame(timestampMs) {
      const frame = frames[frameBisector.center(frames, timestampMs)];
      return frame && Math.abs(frame.timestampMs - timestampMs) <= MAX_SAMPLE_GAP_MS ? frame : undefined;
    },
    listFrames: (startMs, endMs) =>
      frames.slice(frameBisector.right(frames, startMs), frameBisector.right(frames, endMs)),
  };
}
