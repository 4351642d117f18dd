import type { DeviceVector } from '../model/sensorReadings';
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeMeanVector,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
} from '../motion/vector';
import { selectInterval, type InertialSample } from './runData';
import { createSeries, type Series } from './series';

const FORWARD_WINDOW_S = 2;

export interface OrientedSample extends Pick<InertialSample, 'tS' | 'specificForce'> {
  /** A unit vector. */
  down: DeviceVector;
}

/**
 * Follows the down vector from the first gravity reading with the gyroscope. Later gravity readings are
 * unusable: Android's absorb a sustained acceleration within about 0.5 s.
 */
export function propagateDown(samples: readonly InertialSample[]): OrientedSample[] {
  let down: DeviceVector | undefined;
  return samples.map((sample, index) => {
    const { tS, specificForce, gravity, rotationRate } = sample;
    const previous = samples[index - 1] ?? sample;
    const rotation = scaleVector(addVectors(previous.rotationRate, rotationRate), (tS - previous.tS) / 2);
    // A vector that is fixed in the world turns against the device: d(down)/dt = down × rotationRate.
    down = normalizeVector(down ? addVectors(down, computeCrossProduct(down, rotation)) : gravity);
    return { tS, specificForce, down };
  });
}

/** The bow's direction in device axes: that of the summed horizontal specific force around `launchS`. */
export function findForwardAxis(samples: readonly OrientedSample[], launchS: number): DeviceVector {
  const launchSamples = selectInterval(samples, launchS - FORWARD_WINDOW_S, launchS + FORWARD_WINDOW_S);
  const horizontalForces = launchSamples.map(({ specificForce, down }) =>
    projectOntoPlane(specificForce, down),
  );
  return normalizeVector(computeMeanVector(horizontalForces));
}

/** The specific force along `forwardAxis` in m/s², with the axis levelled at each sample as the bow rises. */
export function computeForwardForce(samples: readonly OrientedSample[], forwardAxis: DeviceVector): Series {
  return createSeries(samples, ({ specificForce, down }) =>
    computeDotProduct(specificForce, normalizeVector(projectOntoPlane(forwardAxis, down))),
  );
}
