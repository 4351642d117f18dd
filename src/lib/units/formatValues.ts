import { convertSpeedFromMps, METERS_PER_DISTANCE_UNIT, type SpeedUnit } from './speed';

/** "0" at rest, one decimal in knots and mph, whole km/h. */
export function formatSpeedValue(speedMps: number, unit: SpeedUnit): string {
  const text = convertSpeedFromMps(speedMps, unit).toFixed(unit === 'kmh' ? 0 : 1);
  return Number(text) === 0 ? '0' : text;
}

/** Three significant digits from 1 upward, in the distance unit that goes with `unit`. */
export function formatDistanceValue(distanceM: number, unit: SpeedUnit): string {
  const distance = distanceM / METERS_PER_DISTANCE_UNIT[unit];
  if (distance >= 99.95) return distance.toFixed(0);
  return distance.toFixed(distance >= 9.995 ? 1 : 2);
}

/** "0:07", "42:18" or "1:02:03". Fractions of a second are dropped. */
export function formatClockDuration(durationS: number): string {
  const totalS = Math.floor(durationS);
  const hours = Math.floor(totalS / 3600);
  const minutes = Math.floor(totalS / 60) % 60;
  const seconds = padToTwoDigits(totalS % 60);
  return hours > 0 ? `${hours}:${padToTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

export function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
