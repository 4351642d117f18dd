import { degreesToRadians } from '@turf/helpers';
import { quat, vec3 } from 'gl-matrix';

import type { DeviceVector, MotionSample } from '../../src/lib/model/sensorReadings';
import { GRAVITY_MPS2 } from '../../src/lib/units/speed';
import type { BoatState } from './boatModel';
import type { Scenario } from './scenario';

// Boat axes: x to starboard, y to the bow, z up. A flat phone with its top to the bow has the same axes.

const HUMP_SPEED_MPS = 5.5;
const DIFFERENCE_STEP_S = 0.01;

const MOUNT_ANGLES: Record<Scenario['mount'], { elevationDeg: number; screenRotationDeg: number }> = {
  flat: { elevationDeg: 0, screenRotationDeg: 0 },
  noSensor: { elevationDeg: 0, screenRotationDeg: 0 },
  tilted: { elevationDeg: 45, screenRotationDeg: 0 },
  upright: { elevationDeg: 88, screenRotationDeg: 0 },
  landscape: { elevationDeg: 70, screenRotationDeg: 90 },
};

type SeaConditions = Pick<Scenario, 'mount' | 'waves'>;

/** Returns the rotation from device axes to level boat axes. */
function computeOrientation(speedMps: number, timeS: number, { mount, waves }: SeaConditions): quat {
  const humpRatio = speedMps / HUMP_SPEED_MPS;
  const trimDeg = 7 * humpRatio ** 2 * Math.exp(1 - humpRatio ** 2) + 3 * Math.tanh(humpRatio ** 2 / 4);
  const pitchDeg = trimDeg + waves * (3 * Math.sin(timeS * 2.3) + Math.sin(timeS * 3.7));
  const rollDeg = waves * (8 * Math.sin(timeS * 1.7) + 3 * Math.sin(timeS * 2.9 + 1));
  const { elevationDeg, screenRotationDeg } = MOUNT_ANGLES[mount];

  const orientation = quat.create();
  quat.rotateX(orientation, orientation, degreesToRadians(pitchDeg));
  quat.rotateY(orientation, orientation, degreesToRadians(rollDeg));
  quat.rotateX(orientation, orientation, degreesToRadians(elevationDeg));
  return quat.rotateZ(orientation, orientation, degreesToRadians(screenRotationDeg));
}

export function computeMotionSample(
  boat: BoatState,
  timestampMs: number,
  conditions: SeaConditions,
): MotionSample {
  const timeS = timestampMs / 1000;
  const levelToDevice = quat.invert(quat.create(), computeOrientation(boat.speedMps, timeS, conditions));
  const nextOrientation = computeOrientation(
    boat.speedMps + boat.accelerationMps2 * DIFFERENCE_STEP_S,
    timeS + DIFFERENCE_STEP_S,
    conditions,
  );
  // For a small rotation, the vector part of its quaternion is half its rotation vector.
  const rotationStep = quat.multiply(quat.create(), levelToDevice, nextOrientation);
  const turnRateRadPerS = degreesToRadians(boat.turnRateDegPerS);

  function toDeviceAxes(vector: vec3): DeviceVector {
    const [x = 0, y = 0, z = 0] = vec3.transformQuat([0, 0, 0], vector, levelToDevice);
    return { x, y, z };
  }

  const turnRate = toDeviceAxes([0, 0, -turnRateRadPerS]);
  const heaveMps2 = conditions.waves * 0.8 * Math.sin(timeS * 2.3 + 1);
  return {
    timestampMs,
    gravity: toDeviceAxes([0, 0, -GRAVITY_MPS2]),
    userAcceleration: toDeviceAxes([boat.speedMps * turnRateRadPerS, boat.accelerationMps2, heaveMps2]),
    rotationRate: {
      x: (2 * rotationStep[0]) / DIFFERENCE_STEP_S + turnRate.x,
      y: (2 * rotationStep[1]) / DIFFERENCE_STEP_S + turnRate.y,
      z: (2 * rotationStep[2]) / DIFFERENCE_STEP_S + turnRate.z,
    },
  };
}
