import { formatDistanceValue, formatSpeedValue, padToTwoDigits } from '../lib/units/formatValues';
import type { SpeedUnit } from '../lib/units/speed';
import { translate } from './translate';

/** A formatted number and its unit, kept apart because they are set in different type. */
export interface Measurement {
  value: string;
  unit: string;
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return `${value} ${unit}`;
}

export function describeSpeed(speedMps: number, unit: SpeedUnit): Measurement {
  return { value: formatSpeedValue(speedMps, unit), unit: translate(`common.speedUnit.${unit}`) };
}

export function describeDistance(distanceM: number, unit: SpeedUnit): Measurement {
  return { value: formatDistanceValue(distanceM, unit), unit: translate(`common.distanceUnit.${unit}`) };
}

/** "45 s", "58 min" or "1:12 h". */
export function describeDuration(durationS: number): Measurement {
  const totalS = Math.round(durationS);
  if (totalS < 60) return { value: String(totalS), unit: translate('common.unit.seconds') };
  const minutes = Math.round(totalS / 60);
  if (minutes < 60) return { value: String(minutes), unit: translate('common.unit.minutes') };
  return {
    value: `${Math.floor(minutes / 60)}:${padToTwoDigits(minutes % 60)}`,
    unit: translate('common.unit.hours'),
  };
}

/** Decimal units, as phones show them: "320 kB", "1.2 MB" or "26 MB". */
export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < 999_500) {
    return joinMeasurement({
      value: String(Math.max(1, Math.round(sizeBytes / 1e3))),
      unit: translate('common.unit.kilobytes'),
    });
  }
  const [size, unit] =
    sizeBytes < 999.5e6
      ? ([sizeBytes / 1e6, 'megabytes'] as const)
      : ([sizeBytes / 1e9, 'gigabytes'] as const);
  return joinMeasurement({
    value: size.toFixed(size < 9.95 ? 1 : 0),
    unit: translate(`common.unit.${unit}`),
  });
}
