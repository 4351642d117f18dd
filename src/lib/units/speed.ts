import { convertLength } from '@turf/helpers';
import { secondsInHour } from 'date-fns/constants';

export const SPEED_UNITS = ['kn', 'mph', 'kmh'] as const;
export type SpeedUnit = (typeof SPEED_UNITS)[number];

/** One g, as the acceleration gauges define it. */
export const GRAVITY_MPS2 = 9.81;

/** Metres in the distance unit that goes with each speed unit. */
export const METERS_PER_DISTANCE_UNIT: Record<SpeedUnit, number> = {
  kn: convertLength(1, 'nauticalmiles', 'meters'),
  mph: convertLength(1, 'miles', 'meters'),
  kmh: 1000,
};

export function convertSpeedFromMps(speedMps: number, unit: SpeedUnit): number {
  return (speedMps * secondsInHour) / METERS_PER_DISTANCE_UNIT[unit];
}

export function convertSpeedToMps(speed: number, unit: SpeedUnit): number {
  return (speed * METERS_PER_DISTANCE_UNIT[unit]) / secondsInHour;
}
