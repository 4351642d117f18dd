import { convertLength } from '@turf/helpers';

import { describeSpeed, joinMeasurement, type Measurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { roundValue } from '../../lib/holeshot/runSamples';
import type { Holeshot } from '../../lib/model/holeshot';
import { convertSpeedFromMps, type SpeedUnit } from '../../lib/units/speed';

export const NO_MEASUREMENT: Measurement = { value: translate('common.noValue'), unit: '' };

/** "30", or "48.3" for a speed that is round in another unit. */
function formatRoundSpeedValue(speedMps: number, unit: SpeedUnit): string {
  return String(roundValue(convertSpeedFromMps(speedMps, unit), 1));
}

/** "50 km/h" */
export function formatRoundSpeed(speedMps: number, unit: SpeedUnit): string {
  return joinMeasurement({ ...describeSpeed(speedMps, unit), value: formatRoundSpeedValue(speedMps, unit) });
}

/** "0–50 km/h" */
export function formatSpeedRange(speedMps: number, unit: SpeedUnit): string {
  return translate('holeshots.speedRange', { speed: formatRoundSpeed(speedMps, unit) });
}

/** "0–50" */
export function formatShortSpeedRange(speedMps: number, unit: SpeedUnit): string {
  return translate('holeshots.speedRange', { speed: formatRoundSpeedValue(speedMps, unit) });
}

/** "Milestones · km/h" */
export function formatMilestonesTitle(unit: SpeedUnit): string {
  return translate('holeshots.milestones', { unit: translate(`common.speedUnit.${unit}`) });
}

/** Tenths of a second, or a dash without a unit. */
export function describeRunTime(timeS: number | undefined): Measurement {
  if (timeS === undefined) return NO_MEASUREMENT;
  return { value: roundValue(timeS, 1).toFixed(1), unit: translate('common.unit.seconds') };
}

export function formatRunTime(timeS: number): string {
  return joinMeasurement(describeRunTime(timeS));
}

export function describeAcceleration(accelG: number): Measurement {
  return { value: roundValue(accelG, 2).toFixed(2), unit: translate('common.unit.g') };
}

/** Feet with mph, otherwise metres. */
export function convertRunDistance(distanceM: number, unit: SpeedUnit): number {
  return unit === 'mph' ? convertLength(distanceM, 'meters', 'feet') : distanceM;
}

export function describeRunDistance(distanceM: number | undefined, unit: SpeedUnit): Measurement {
  if (distanceM === undefined) return NO_MEASUREMENT;
  return {
    value: convertRunDistance(distanceM, unit).toFixed(0),
    unit: translate(`holeshots.distanceUnit.${unit}`),
  };
}

/** "0–50 km/h in 5.6 s" */
export function summarizeHoleshot(holeshot: Holeshot, unit: SpeedUnit): string {
  return translate(
    holeshot.endReason === 'target' ? 'holeshots.summary.reached' : 'holeshots.summary.missed',
    {
      range: formatSpeedRange(holeshot.targetSpeedMps, unit),
      speed: joinMeasurement(describeSpeed(holeshot.maxSpeedMps, unit)),
      time: formatRunTime(holeshot.durationS),
    },
  );
}
