import { normalizeDegrees } from '../geo/coordinates';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;
const MAX_GOOD_ACCURACY_M = 10;
const MAX_FAIR_ACCURACY_M = 30;

export type AccuracyGrade = 'good' | 'fair' | 'poor';

/** Whole degrees from 0 to 359 and the nearest of 16 compass points, such as "337° NNW". */
export function formatHeading(courseDeg: number): string {
  const pointIndex = Math.round(normalizeDegrees(courseDeg) / DEGREES_PER_POINT) % COMPASS_POINTS.length;
  return `${normalizeDegrees(Math.round(courseDeg))}° ${COMPASS_POINTS[pointIndex]}`;
}

/** Two decimals with a sign, such as "+0.18" or "−0.04". Zero has no sign. */
export function formatSignedAcceleration(accelG: number): string {
  const magnitude = Math.abs(accelG).toFixed(2);
  if (Number(magnitude) === 0) return magnitude;
  return `${accelG > 0 ? '+' : '−'}${magnitude}`;
}

export function gradeAccuracy(accuracyM: number): AccuracyGrade {
  if (accuracyM <= MAX_GOOD_ACCURACY_M) return 'good';
  return accuracyM <= MAX_FAIR_ACCURACY_M ? 'fair' : 'poor';
}
