import { clampValue } from '../math/clamp';
import type { DeviceVector } from '../model/sensorReadings';
import type { Settings } from '../model/settings';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  projectOntoPlane,
  scaleVector,
} from './vector';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The direction of gravity for a phone that lies face up on a level surface. */
export const FLAT_GRAVITY: DeviceVector = { x: 0, y: 0, z: -1 };

const MAX_ATTITUDE_DEG = 60;
/** A smaller tilt may come from an uneven surface, so it does not show which way the screen faces. */
const MAX_FLAT_TILT_DEG = 20;

export interface Attitude {
  /** Positive to starboard. */
  rollDeg: number;
  /** Positive with the bow up. */
  pitchDeg: number;
}

/** The boat's axes, as unit vectors in device axes. */
export interface BoatAxes {
  starboard: DeviceVector;
  forward: DeviceVector;
  up: DeviceVector;
}

export type LevelOffsets = Pick<Settings, 'levelOffsetRoll' | 'levelOffsetPitch'>;

export function isPhoneFlat(gravity: DeviceVector): boolean {
  return -normalizeVector(gravity).z > Math.cos(MAX_FLAT_TILT_DEG * RADIANS_PER_DEGREE);
}

/** Returns the device axis that points to the right of someone who faces the screen. */
function findScreenRightAxis(gravity: DeviceVector): DeviceVector {
  if (isPhoneFlat(gravity)) return { x: 1, y: 0, z: 0 };
  const isLandscape = Math.abs(gravity.x) > Math.abs(gravity.y);
  return isLandscape ? { x: 0, y: Math.sign(gravity.x), z: 0 } : { x: gravity.y > 0 ? -1 : 1, y: 0, z: 0 };
}

/**
 * Gravity does not fix the rotation about the vertical, so the mount is assumed: a raised screen faces aft,
 * in portrait or landscape, and a flat phone points its top at the bow.
 */
export function computeBoatAxes(levelGravity: DeviceVector): BoatAxes {
  const up = scaleVector(normalizeVector(levelGravity), -1);
  const starboard = normalizeVector(projectOntoPlane(findScreenRightAxis(levelGravity), up));
  return { starboard, forward: computeCrossProduct(up, starboard), up };
}

function computeUnclampedAttitude(gravity: DeviceVector, axes: BoatAxes): Attitude {
  const starboard = computeDotProduct(gravity, axes.starboard);
  const aft = -computeDotProduct(gravity, axes.forward);
  const down = -computeDotProduct(gravity, axes.up);
  return {
    rollDeg: Math.atan2(starboard, down) / RADIANS_PER_DEGREE,
    pitchDeg: Math.atan2(aft, Math.hypot(starboard, down)) / RADIANS_PER_DEGREE,
  };
}

/** Both angles are clamped to ±60°. */
export function computeAttitude(gravity: DeviceVector, axes: BoatAxes): Attitude {
  const { rollDeg, pitchDeg } = computeUnclampedAttitude(gravity, axes);
  return {
    rollDeg: clampValue(rollDeg, -MAX_ATTITUDE_DEG, MAX_ATTITUDE_DEG),
    pitchDeg: clampValue(pitchDeg, -MAX_ATTITUDE_DEG, MAX_ATTITUDE_DEG),
  };
}

/** The offsets are the roll and pitch of the mount relative to a flat phone. */
export function convertGravityToOffsets(levelGravity: DeviceVector): LevelOffsets {
  const { rollDeg, pitchDeg } = computeUnclampedAttitude(levelGravity, computeBoatAxes(FLAT_GRAVITY));
  return { levelOffsetRoll: rollDeg, levelOffsetPitch: pitchDeg };
}

/** Returns a unit vector. */
export function convertOffsetsToGravity({ levelOffsetRoll, levelOffsetPitch }: LevelOffsets): DeviceVector {
  const rollRad = levelOffsetRoll * RADIANS_PER_DEGREE;
  const pitchRad = levelOffsetPitch * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(pitchRad) * Math.sin(rollRad),
    y: -Math.sin(pitchRad),
    z: -Math.cos(pitchRad) * Math.cos(rollRad),
  };
}
