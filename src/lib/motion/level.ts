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

/**
 * Offsets of zero are the default and describe a flat phone. Applied to a phone in a holder or a hand, they
 * would stand the boat on its stern, so `restingGravity` counts as level until the user calibrates.
 */
export function resolveLevel(offsets: LevelOffsets, restingGravity: DeviceVector = FLAT_GRAVITY): Level {
  const isCalibrated = offsets.levelOffsetRoll !== 0 || offsets.levelOffsetPitch !== 0;
  if (isCalibrated) return createLevel(convertOffsetsToGravity(offsets), false);
  return isPhoneFlat(restingGravity) ? FLAT_LEVEL : createLevel(normalizeVector(restingGravity), true);
}
