import { degreesToRadians } from '@turf/helpers';

import { computeDotProduct } from '../motion/vector';
import { computeForwardForce, findForwardAxis, propagateDown, type OrientedSample } from './forwardForce';
import {
  IDLE_WINDOW_S,
  LAUNCH_ACCELERATION_MPS2,
  MAX_LAUNCH_DISAGREEMENT_S,
  MOVING_SPEED_MPS,
  selectInterval,
  type InertialSample,
  type SpeedEstimate,
  type SpeedFix,
} from './runData';
import { computeSlope, integrateSeries, interpolateValue, type Series } from './series';
import { applySpeedFit, dropRepeatedSpeeds, fitSpeed } from './speedFit';
import { findSteadySamples } from './steadySamples';

const ONSET_WINDOW_S = 0.2;
const SUSTAIN_WINDOW_S = 1;
/** The motion samples must start at least this long before the launch that GPS shows. */
const MIN_IDLE_DURATION_S = 1;
/** The fit has four unknowns. */
const MIN_FIX_COUNT = 5;
const APPROXIMATE_RESIDUAL_MPS = 0.3;
/** More than the noise of a poor receiver. Beyond it, the motion samples do not describe the boat. */
const MAX_RESIDUAL_MPS = 1;
/** More than bow rise and waves together. */
const MAX_TILT_RAD = degreesToRadians(35);

type FusedEstimate = SpeedEstimate & { launchS: number };

interface FusionInput {
  fixes: readonly SpeedFix[];
  samples: readonly InertialSample[];
  /** The launch that the fixes alone show. */
  gpsLaunchS: number;
  /** The phone must have been steady until this time. */
  endS: number;
}

/** The first time from `startS` at which both the centred 0.2 s mean and the next 1 s mean acceleration exceed 0.1 g. */
export function findLaunchTime(speed: Series, startS: number): number | null {
  const isLaunch = (tS: number): boolean =>
    computeSlope(speed, tS - ONSET_WINDOW_S / 2, tS + ONSET_WINDOW_S / 2) > LAUNCH_ACCELERATION_MPS2 &&
    computeSlope(speed, tS, tS + SUSTAIN_WINDOW_S) > LAUNCH_ACCELERATION_MPS2;
  return speed.timesS.find((tS) => tS >= startS && isLaunch(tS)) ?? null;
}

function hasTiltedTooFar(samples: readonly OrientedSample[]): boolean {
  const initialDown = samples[0]?.down;
  const minCosine = Math.cos(MAX_TILT_RAD);
  return (
    initialDown !== undefined && samples.some(({ down }) => computeDotProduct(down, initialDown) < minCosine)
  );
}

/**
 * Takes the shape of the speed curve from the motion sensor and its level from the fixes.
 * Null when the sensor was silent, the phone was moved, or the two sources disagree.
 */
export function estimateByFusion({ fixes, samples, gpsLaunchS, endS }: FusionInput): FusedEstimate | null {
  const windowSamples = selectInterval(samples, gpsLaunchS - IDLE_WINDOW_S, Infinity);
  const steadySamples = findSteadySamples(windowSamples, gpsLaunchS - MIN_IDLE_DURATION_S, endS);
  if (!steadySamples) return null;

  const orientedSamples = propagateDown(steadySamples);
  if (hasTiltedTooFar(orientedSamples)) return null;

  // The fixes begin at Ready. Earlier samples may hold the braking, which would point the axis astern.
  const readySamples = selectInterval(orientedSamples, fixes[0]?.tS ?? -Infinity, Infinity);
  const forwardAxis = findForwardAxis(readySamples, gpsLaunchS);
  const integratedSpeed = integrateSeries(computeForwardForce(orientedSamples, forwardAxis));
  const { timesS } = integratedSpeed;
  const fittedFixes = selectInterval(dropRepeatedSpeeds(fixes), timesS[0] ?? NaN, timesS.at(-1) ?? NaN);
  if (fittedFixes.length < MIN_FIX_COUNT) return null;

  const fit = fitSpeed(integratedSpeed, fittedFixes, gpsLaunchS);
  if (fit.residualRmsMps > MAX_RESIDUAL_MPS) return null;

  const speed = applySpeedFit(integratedSpeed, fit);
  const launchS = findLaunchTime(speed, gpsLaunchS - fit.lagS - MAX_LAUNCH_DISAGREEMENT_S);
  if (launchS === null || interpolateValue(speed, launchS) > MOVING_SPEED_MPS) return null;
  return { speed, launchS, lagS: fit.lagS, isApproximate: fit.residualRmsMps > APPROXIMATE_RESIDUAL_MPS };
}
