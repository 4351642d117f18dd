import { convertLength } from '@turf/helpers';

import { METERS_PER_DISTANCE_UNIT, type SpeedUnit } from '../lib/units/speed';

const MAX_SCALE_WIDTH = 120;
/** Below this, in the distance unit, the scale counts metres or feet. */
const MIN_LONG_DISTANCE = 0.2;
const METERS_PER_SHORT_UNIT = { meters: 1, feet: convertLength(1, 'feet', 'meters') };

interface MapScale {
  distance: number;
  /** A speed unit stands for the distance unit that goes with it. */
  unit: SpeedUnit | keyof typeof METERS_PER_SHORT_UNIT;
  /** In dp. */
  width: number;
}

/** Rounds down to 1, 2 or 5 times a power of ten. */
function floorToRoundNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return ([5, 2].find((factor) => factor * magnitude <= value) ?? 1) * magnitude;
}

/** Returns the longest round distance that fits in MAX_SCALE_WIDTH. */
export function selectScale(metersPerDp: number, speedUnit: SpeedUnit): MapScale {
  const maxDistanceM = metersPerDp * MAX_SCALE_WIDTH;
  const shortUnit = speedUnit === 'mph' ? 'feet' : 'meters';
  const isShort =
    maxDistanceM < METERS_PER_DISTANCE_UNIT[speedUnit] * (speedUnit === 'kmh' ? 1 : MIN_LONG_DISTANCE);
  const metersPerUnit = isShort ? METERS_PER_SHORT_UNIT[shortUnit] : METERS_PER_DISTANCE_UNIT[speedUnit];
  const distance = floorToRoundNumber(maxDistanceM / metersPerUnit);
  return { distance, unit: isShort ? shortUnit : speedUnit, width: (distance * metersPerUnit) / metersPerDp };
}
