import * as z from 'zod';

import { dateTimeSchema, latitudeSchema, longitudeSchema, toIsoDateTime } from '../model/fields';
import type { TrackPoint } from '../model/trackPoint';

const angleSchema = z.number().min(-180).max(180).nullable();

const packagedPointSchema = z.object({
  t: dateTimeSchema,
  segmentIndex: z.int().nonnegative(),
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedMps: z.number().min(0).max(1000),
  courseDeg: z.number().min(0).max(360).nullable(),
  accuracyM: z.number().min(0).max(10_000),
  accelG: z.number().min(-100).max(100),
  rollDeg: angleSchema,
  pitchDeg: angleSchema,
});

const packagedPointsSchema = z.array(packagedPointSchema);

type PackagedPoint = z.infer<typeof packagedPointSchema>;

function encodePoint(point: TrackPoint): PackagedPoint {
  const { timestampMs, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg } = point;
  const t = toIsoDateTime(timestampMs);
  return { t, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg };
}

function decodePoint(point: PackagedPoint): TrackPoint {
  const { t, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg } = point;
  const timestampMs = Date.parse(t);
  return { timestampMs, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg };
}

/** Returns the points as elements of a JSON array, without the brackets. */
export function formatPoints(points: readonly TrackPoint[]): string {
  return JSON.stringify(points.map(encodePoint)).slice(1, -1);
}

/** The inverse of `formatPoints`. Throws unless `elementsText` holds valid points only. */
export function parsePoints(elementsText: string): TrackPoint[] {
  return packagedPointsSchema.parse(JSON.parse(`[${elementsText}]`)).map(decodePoint);
}
