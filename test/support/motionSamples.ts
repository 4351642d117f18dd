import { glMatrix, quat, vec3 } from 'gl-matrix';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import type { DeviceVector, MotionSample } from '../../src/lib/model/sensorReadings';
import { ZERO_VECTOR } from '../../src/lib/motion/vector';

const SAMPLE_INTERVAL_MS = 20;

/** How the phone sits in the boat: raised from flat about the boat's beam, then turned in its own plane. */
export interface Mount {
  elevationDeg: number;
  screenRotationDeg: number;
}

export const MOUNTS = {
  flat: { elevationDeg: 0, screenRotationDeg: 0 },
  tilted: { elevationDeg: 45, screenRotationDeg: 0 },
  upright: { elevationDeg: 90, screenRotationDeg: 0 },
  overhanging: { elevationDeg: 105, screenRotationDeg: 0 },
  crooked: { elevationDeg: 90, screenRotationDeg: 12 },
  upsideDown: { elevationDeg: 80, screenRotationDeg: 180 },
  landscapeLeft: { elevationDeg: 70, screenRotationDeg: 90 },
  landscapeRight: { elevationDeg: 90, screenRotationDeg: -90 },
} satisfies Record<string, Mount>;

export interface BoatMotion {
  mount?: Mount;
  rollDeg?: number;
  pitchDeg?: number;
  forwardG?: number;
  starboardG?: number;
  upG?: number;
}

/** Rotates with quaternions, independently of the app's projections. */
export function buildMotionSample(motion: BoatMotion, timestampMs = 0): MotionSample {
  const { mount = MOUNTS.flat, rollDeg = 0, pitchDeg = 0, forwardG = 0, starboardG = 0, upG = 0 } = motion;
  const rotation = quat.identity([0, 0, 0, 0]);
  quat.rotateX(rotation, rotation, glMatrix.toRadian(pitchDeg));
  quat.rotateY(rotation, rotation, glMatrix.toRadian(rollDeg));
  quat.rotateX(rotation, rotation, glMatrix.toRadian(mount.elevationDeg));
  quat.rotateZ(rotation, rotation, glMatrix.toRadian(mount.screenRotationDeg));
  quat.invert(rotation, rotation);

  function toDeviceAxes(vectorG: vec3): DeviceVector {
    const [x = 0, y = 0, z = 0] = vec3.transformQuat([0, 0, 0], vectorG, rotation);
    return { x: x * 9.81, y: y * 9.81, z: z * 9.81 };
  }

  return {
    timestampMs,
    gravity: toDeviceAxes([0, 0, -1]),
    userAcceleration: toDeviceAxes([starboardG, forwardG, upG]),
    rotationRate: ZERO_VECTOR,
  };
}

/** Advances the clock by `durationMs`, with a sample of `motion` every 20 ms. */
export function emitMotion({ services }: HeadlessApp, motion: BoatMotion, durationMs = 300) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    services.clock.advanceTime(SAMPLE_INTERVAL_MS);
    services.motionSensor.emitSample(buildMotionSample(motion, services.clock.getTimeMs()));
  }
}
