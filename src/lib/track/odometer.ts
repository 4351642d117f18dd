import { computeDistanceM } from '../geo/coordinates';
import { computeIntervalS, MAX_CONTINUOUS_INTERVAL_S } from './fixHistory';
import type { SpeedSample } from './peakTracker';

/** Below this, a receiver's speed is mostly noise, and only displacement counts. */
const MIN_MOVING_SPEED_MPS = 0.5;
/** Noise reaches up to this for a few fixes, so a lower speed must last for MIN_SUSTAINED_DURATION_MS. */
const MAX_NOISE_SPEED_MPS = 1;
const MIN_SUSTAINED_DURATION_MS = 10_000;
/** Further than a boat swings at anchor. The error of the two positions comes on top of it. */
const DRIFT_RADIUS_M = 30;

interface Step {
  distanceM: number;
  movingTimeS: number;
}

const EMPTY_STEP: Step = { distanceM: 0, movingTimeS: 0 };

/** A stretch that begins with a slow step and ends outside the drift radius. It counts at least its displacement. */
interface DriftLeg {
  origin: SpeedSample;
  /** True when it follows another leg, so that its displacement counts before it ends. */
  isConfirmed: boolean;
  countedM: number;
  /** The sum of the steps that were counted by their speed. */
  moving: Step;
}

export interface Odometer extends Step {
  previous: SpeedSample | null;
  /** The end of the latest step below MIN_MOVING_SPEED_MPS. */
  lastSlowTimeMs: number;
  leg: DriftLeg | null;
}

export function createOdometer(distanceM: number, movingTimeS: number): Odometer {
  return { distanceM, movingTimeS, previous: null, lastSlowTimeMs: -Infinity, leg: null };
}

function addSteps(a: Step, b: Step): Step {
  return { distanceM: a.distanceM + b.distanceM, movingTimeS: a.movingTimeS + b.movingTimeS };
}

function createLeg(origin: SpeedSample, isConfirmed: boolean): DriftLeg {
  return { origin, isConfirmed, countedM: 0, moving: EMPTY_STEP };
}

/** A gap in which the boat hardly moved counts only the time that its step takes at the slowest moving speed. */
function measureGap(start: SpeedSample, end: SpeedSample, maxDistanceM: number): Step {
  const distanceM = Math.min(computeDistanceM(start, end), maxDistanceM);
  return { distanceM, movingTimeS: Math.min(computeIntervalS(start, end), distanceM / MIN_MOVING_SPEED_MPS) };
}

/** Returns `step`, raised to the displacement that `leg` has not counted yet, and the leg after it. */
function advanceLeg(leg: DriftLeg, end: SpeedSample, step: Step): { leg: DriftLeg; step: Step } {
  const displacementM = computeDistanceM(leg.origin, end);
  const isComplete = displacementM >= DRIFT_RADIUS_M + leg.origin.accuracyM + end.accuracyM;
  const uncountedM = isComplete || leg.isConfirmed ? displacementM - leg.countedM : 0;
  const distanceM = Math.max(step.distanceM, uncountedM);
  const moving = addSteps(leg.moving, step);
  if (!isComplete) {
    return { leg: { ...leg, countedM: leg.countedM + distanceM, moving }, step: { ...step, distanceM } };
  }
  // The slow steps count as moving time if their share of the displacement shows that they were not slow.
  const slowTimeS = computeIntervalS(leg.origin, end) - moving.movingTimeS;
  const wasMoving = displacementM - moving.distanceM >= MIN_MOVING_SPEED_MPS * slowTimeS;
  return {
    leg: createLeg(end, true),
    step: { distanceM, movingTimeS: step.movingTimeS + (wasMoving ? slowTimeS : 0) },
  };
}

export function advanceOdometer(odometer: Odometer, sample: SpeedSample): Odometer {
  const { previous } = odometer;
  if (!previous) return { ...odometer, previous: sample };
  const intervalS = computeIntervalS(previous, sample);
  const isGap = intervalS > MAX_CONTINUOUS_INTERVAL_S;
  const meanSpeedMps = (previous.speedMps + sample.speedMps) / 2;
  const lastSlowTimeMs = meanSpeedMps < MIN_MOVING_SPEED_MPS ? sample.timestampMs : odometer.lastSlowTimeMs;
  const isMoving =
    meanSpeedMps >= MAX_NOISE_SPEED_MPS || sample.timestampMs - lastSlowTimeMs >= MIN_SUSTAINED_DURATION_MS;

  const applyStep = (step: Step, leg: DriftLeg | null): Odometer => ({
    ...addSteps(odometer, step),
    previous: sample,
    lastSlowTimeMs,
    leg,
  });

  if (!isMoving) {
    const openLeg = odometer.leg ?? createLeg(previous, false);
    const { leg, step } = advanceLeg(openLeg, sample, EMPTY_STEP);
    const maxStepM = isGap ? DRIFT_RADIUS_M + MAX_NOISE_SPEED_MPS * intervalS : Infinity;
    return applyStep({ ...step, distanceM: Math.min(step.distanceM, maxStepM) }, leg);
  }
  if (isGap) {
    const maxStepM = Math.max(previous.speedMps, sample.speedMps) * intervalS;
    return applyStep(measureGap(previous, sample, maxStepM), null);
  }
  const movingStep = { distanceM: meanSpeedMps * intervalS, movingTimeS: intervalS };
  if (!odometer.leg) return applyStep(movingStep, null);
  const { leg, step } = advanceLeg(odometer.leg, sample, movingStep);
  const hasLegEnded = leg.origin === sample;
  return applyStep(step, hasLegEnded ? null : leg);
}
