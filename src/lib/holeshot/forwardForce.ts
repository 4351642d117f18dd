import { vec3, type ReadonlyVec3 } from 'gl-matrix';

import type { InertialSample } from './runData';
import type { Series } from './series';

const FORWARD_WINDOW_S = 2;

function removeComponent(output: vec3, vector: ReadonlyVec3, unitAxis: ReadonlyVec3): vec3 {
  return vec3.scaleAndAdd(output, vector, unitAxis, -vec3.dot(vector, unitAxis));
}

/**
 * Returns the unit down vector at each sample, from the first gravity reading and the gyroscope.
 * Later gravity readings are unusable: Android's absorb a sustained acceleration within about 0.5 s.
 */
export function propagateDownVectors(samples: readonly InertialSample[]): ReadonlyVec3[] {
  const rotation: vec3 = [0, 0, 0];
  const change: vec3 = [0, 0, 0];
  let down: ReadonlyVec3 = samples[0]?.gravity ?? [0, 0, -1];
  return samples.map((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    vec3.add(rotation, previous.rotationRate, sample.rotationRate);
    // A vector that is fixed in the world turns against the device: d(down)/dt = down × rotationRate.
    vec3.cross(change, down, rotation);
    const nextDown = vec3.scaleAndAdd([0, 0, 0], down, change, (sample.tS - previous.tS) / 2);
    down = vec3.normalize(nextDown, nextDown);
    return down;
  });
}

/** The bow's direction in device axes: that of the summed horizontal specific force around `launchS`. */
export function findForwardAxis(
  samples: readonly InertialSample[],
  downVectors: readonly ReadonlyVec3[],
  launchS: number,
): ReadonlyVec3 {
  const sum: vec3 = [0, 0, 0];
  const horizontalForce: vec3 = [0, 0, 0];
  samples.forEach(({ tS, specificForce }, index) => {
    const down = downVectors[index];
    if (!down || Math.abs(tS - launchS) > FORWARD_WINDOW_S) return;
    vec3.add(sum, sum, removeComponent(horizontalForce, specificForce, down));
  });
  return vec3.normalize(sum, sum);
}

/** The specific force along `forwardAxis` in m/s², with the axis levelled at each sample as the bow rises. */
export function computeForwardForce(
  samples: readonly InertialSample[],
  downVectors: readonly ReadonlyVec3[],
  forwardAxis: ReadonlyVec3,
): Series {
  const levelAxis: vec3 = [0, 0, 0];
  return {
    timesS: samples.map(({ tS }) => tS),
    values: samples.map(({ specificForce }, index) => {
      removeComponent(levelAxis, forwardAxis, downVectors[index] ?? [0, 0, 0]);
      return vec3.dot(specificForce, vec3.normalize(levelAxis, levelAxis));
    }),
  };
}
