import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '../model/fields';
import type { TrackPoint } from '../model/trackPoint';
import { createTimeFormatter, offsetDateTimeSchema } from './packagedTimes';

/** Far above any reading, and small enough for the track's storage to encode. */
const MAX_MAGNITUDE = 1e6;

const magnitudeSchema = z.number().min(0).max(MAX_MAGNITUDE);
const angleSchema = z.number().min(-180).max(180).nullable();

const packagedPointSchema = z.object({
  t: offsetDateTimeSchema,
  segmentIndex: z.int().min(0).max(MAX_MAGNITUDE),
  lat: latitudeSchema,
  lon: longitudeSchema,
  speedMps: magnitudeSchema,
  courseDeg: z.number().min(0).max(360).nullable(),
  accuracyM: magnitudeSchema,
  accelG: z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE),
  rollDeg: angleSchema,
  pitchDeg: angleSchema,
});

type PackagedPoint = z.infer<typeof packagedPointSchema>;

function encodePoint(point: TrackPoint, t: string): PackagedPoint {
  const { segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg } = point;
  return { t, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg };
}

function decodePoint(point: PackagedPoint): TrackPoint {
  const { t, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg } = point;
  const timestampMs = Date.parse(t);
  return { timestampMs, segmentIndex, lat, lon, speedMps, courseDeg, accuracyM, accelG, rollDeg, pitchDeg };
}

/** Returns the points as elements of a JSON array, without the brackets. */
export function formatPoints(points: readonly TrackPoint[]): string {
  const formatTime = createTimeFormatter();
  return JSON.stringify(points.map((point) => encodePoint(point, formatTime(point.timestampMs)))).slice(
    1,
    -1,
  );
}

/** Returns the inverse of `formatPoints`, which throws unless `elementsText` holds valid points only. */
export function createPointParser(): (elementsText: string) => TrackPoint[] {
  // Validation is most of an import's time unless the schema is compiled. Done here to keep it out of start-up.
  // An engine that refuses `new Function` gets the schema back uncompiled.
  const pointsSchema = z.compile(z.array(packagedPointSchema));
  return (elementsText) => pointsSchema.parse(JSON.parse(`[${elementsText}]`)).map(decodePoint);
}
