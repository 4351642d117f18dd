import { least, range } from 'd3-array';

import { clampValue } from '../math/clamp';
import { MAX_TARGET_KMH, MIN_TARGET_KMH } from '../model/settings';
import { convertSpeedFromMps, convertSpeedToMps, type SpeedUnit } from '../units/speed';

const MILESTONE_STEPS: Record<SpeedUnit, number> = { kn: 5, mph: 10, kmh: 10 };
/** A round speed this close below the target, in its own unit, is the target. */
const MILESTONE_TOLERANCE = 0.05;
/** Each divides into five labelled steps, which keeps the dial's labels clear of its digits. */
const DIAL_FULL_SCALES = [10, 25, 50, 100, 200];
/** Gives 0–30 for 50 km/h, and 0–20 for 30 mph. */
const KEY_MILESTONE_FRACTION = 0.6;

function convertFromKmh(speedKmh: number, unit: SpeedUnit): number {
  return unit === 'kmh' ? speedKmh : convertSpeedFromMps(convertSpeedToMps(speedKmh, 'kmh'), unit);
}

/** The whole numbers of `unit` that lie within the limits of the setting. */
export function getTargetRange(unit: SpeedUnit): { min: number; max: number } {
  return {
    min: Math.ceil(convertFromKmh(MIN_TARGET_KMH, unit)),
    max: Math.floor(convertFromKmh(MAX_TARGET_KMH, unit)),
  };
}

/**
 * The target is always a whole number of the user's unit. The setting holds whole km/h, which is finer than
 * either other unit, so 30 mph is stored as 48 and reads back as exactly 30 mph.
 */
export function convertSettingToTarget(defaultTargetKmh: number, unit: SpeedUnit): number {
  const { min, max } = getTargetRange(unit);
  return clampValue(Math.round(convertFromKmh(defaultTargetKmh, unit)), min, max);
}

export function convertTargetToSetting(target: number, unit: SpeedUnit): number {
  return Math.round(convertSpeedFromMps(convertSpeedToMps(target, unit), 'kmh'));
}

export function getTargetSpeedMps(defaultTargetKmh: number, unit: SpeedUnit): number {
  return convertSpeedToMps(convertSettingToTarget(defaultTargetKmh, unit), unit);
}

/** Equal for targets that round to the same half km/h, such as 27 kn, 31 mph and 50 km/h. */
export function getTargetKey(targetSpeedMps: number): number {
  return Math.round(convertSpeedFromMps(targetSpeedMps, 'kmh') * 2);
}

/** The round speeds of `unit` below `targetSpeedMps`, ascending, in m/s. */
export function listMilestoneSpeeds(targetSpeedMps: number, unit: SpeedUnit): number[] {
  const step = MILESTONE_STEPS[unit];
  const limit = convertSpeedFromMps(targetSpeedMps, unit) - MILESTONE_TOLERANCE;
  return range(step, limit, step).map((speed) => convertSpeedToMps(speed, unit));
}

/** The one milestone that is shown beside the target. Null when no round speed lies below the target. */
export function findKeyMilestoneSpeed(targetSpeedMps: number, unit: SpeedUnit): number | null {
  const idealSpeedMps = targetSpeedMps * KEY_MILESTONE_FRACTION;
  const speedsMps = listMilestoneSpeeds(targetSpeedMps, unit);
  return least(speedsMps, (speedMps) => Math.abs(speedMps - idealSpeedMps)) ?? null;
}

/** The smallest full scale of the dial that holds the target. */
export function selectDialScaleMps(targetSpeedMps: number, unit: SpeedUnit): number | undefined {
  return DIAL_FULL_SCALES.map((speed) => convertSpeedToMps(speed, unit)).find(
    (scaleMps) => scaleMps >= targetSpeedMps,
  );
}
