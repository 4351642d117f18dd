import type { DeviceVector } from '../model/sensorReadings';
import {
  computeBoatAxes,
  convertOffsetsToGravity,
  FLAT_GRAVITY,
  isPhoneFlat,
  type BoatAxes,
  type LevelOffsets,
} from './attitude';
import { normalizeVector } from './vector';

export interface Level {
  /** The direction of gravity in device axes when the boat is level, as a unit vector. */
  gravity: DeviceVector;
  axes: BoatAxes;
  isEstimated: boolean;
}

function createLevel(gravity: DeviceVector, isEstimated: boolean): Level {
  return { gravity, axes: computeBoatAxes(gravity), isEstimated };
}

const FLAT_LEVEL = createLevel(FLAT_GRAVITY, false);

/** Returns null for offsets of zero, which are the default: a real sensor never calibrates to exactly that. */
export function parseCalibratedLevel(offsets: LevelOffsets): Level | null {
  const isCalibrated = offsets.levelOffsetRoll !== 0 || offsets.levelOffsetPitch !== 0;
  return isCalibrated ? createLevel(convertOffsetsToGravity(offsets), false) : null;
}

/**
 * The level of an uncalibrated phone. Measuring a phone in a holder or a hand against a flat one would stand
 * the boat on its stern, so its resting position counts as level.
 */
export function estimateLevel(restingGravity: DeviceVector = FLAT_GRAVITY): Level {
  return isPhoneFlat(restingGravity) ? FLAT_LEVEL : createLevel(normalizeVector(restingGravity), true);
}
