import { mean } from 'd3-array';

import { clampValue } from '../math/clamp';
import type { DeviceVector } from '../model/sensorReadings';
import { computeDotProduct } from '../motion/vector';
import { computeAcceleration } from './gpsEstimate';
import {
  LAUNCH_ACCELERATION_MPS2,
  MOVING_SPEED_MPS,
  selectInterval,
  type InertialSample,
  type SpeedFix,
} from './runData';
import { findSteadySamples } from './steadySamples';

const GPS_BASELINE_S = 0.5;
/** Longer than a wave, so that chop averages out. */
const FORCE_WINDOW_S = 2;
const MIN_RESTING_WINDOW_S = 1;
const THRUST_WINDOW_S = 0.5;

/** Whether the latest fix is moving and has gained more than 0.1 g over the last 0.5 s or more. */
export function isGpsTriggered(fixes: readonly SpeedFix[]): boolean {
  const latest = fixes.at(-1);
  if (!latest || latest.speedMps < MOVING_SPEED_MPS) return false;
  const baseline = fixes.findLast(({ tS }) => latest.tS - tS >= GPS_BASELINE_S);
  return computeAcceleration(baseline, latest) > LAUNCH_ACCELERATION_MPS2;
}

/**
 * Triggers when the 2 s mean of the forward specific force exceeds 0.1 g, and returns the estimated time of
 * the launch. The mean must also have risen by 0.1 g, or a phone that leans in its mount would trigger at rest.
 */
export function detectMotionLaunch(
  samples: readonly InertialSample[],
  forwardAxis: DeviceVector,
): number | null {
  const nowS = samples.at(-1)?.tS ?? 0;
  const computeMeanForce = (startS: number, endS: number): number =>
    mean(selectInterval(samples, startS, endS), ({ specificForce }) =>
      computeDotProduct(specificForce, forwardAxis),
    ) ?? 0;

  const windowStartS = nowS - FORCE_WINDOW_S;
  const meanForce = computeMeanForce(windowStartS, nowS);
  if (meanForce <= LAUNCH_ACCELERATION_MPS2) return null;
  const restingForce = computeMeanForce(windowStartS - FORCE_WINDOW_S, windowStartS);
  if (meanForce - restingForce <= LAUNCH_ACCELERATION_MPS2) return null;
  if (!findSteadySamples(samples, windowStartS - MIN_RESTING_WINDOW_S, nowS)) return null;

  const speedGainMps = (meanForce - restingForce) * FORCE_WINDOW_S;
  const thrustMps2 = computeMeanForce(nowS - THRUST_WINDOW_S, nowS) - restingForce;
  return nowS - clampValue(speedGainMps / thrustMps2, 0, FORCE_WINDOW_S);
}
