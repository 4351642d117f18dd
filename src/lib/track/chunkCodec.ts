import { normalizeDegrees } from '../geo/coordinates';
import type { TrackPoint } from '../model/trackPoint';

/** One column of variable-length integers per field of a TrackPoint. */
export type EncodedPoints = Record<keyof TrackPoint, string>;

/** Stored integer steps per unit of each field. */
const SCALES: Record<keyof TrackPoint, number> = {
  timestampMs: 1,
  segmentIndex: 1,
  lat: 1e7,
  lon: 1e7,
  speedMps: 100,
  courseDeg: 10,
  accuracyM: 10,
  accelG: 1000,
  rollDeg: 10,
  pitchDeg: 10,
};

// An integer is written in base 32, least significant digit first. Its last digit comes from one character
// range and the others from a second. Neither range holds a character that JSON escapes.
const RADIX = 32;
const LAST_DIGIT_ZERO = '0'.charCodeAt(0);
const INNER_DIGIT_ZERO = '_'.charCodeAt(0);
const NULL_CODE = 0;

/** Stores each value as its difference from the one before: odd codes are 0, 1, 2… and even codes -1, -2… */
function encodeColumn(values: readonly (number | null)[], scale: number): string {
  let text = '';
  let previousInteger = 0;
  for (const value of values) {
    let code = NULL_CODE;
    if (value !== null) {
      const integer = Math.round(value * scale);
      const delta = integer - previousInteger;
      code = delta < 0 ? -2 * delta : 2 * delta + 1;
      if (!Number.isSafeInteger(code))
        throw new RangeError(`value ${value} is not storable at scale ${scale}`);
      previousInteger = integer;
    }
    for (; code >= RADIX; code = Math.floor(code / RADIX)) {
      text += String.fromCharCode(INNER_DIGIT_ZERO + (code % RADIX));
    }
    text += String.fromCharCode(LAST_DIGIT_ZERO + code);
  }
  return text;
}

function decodeColumn(text: string, scale: number): (number | null)[] {
  const values: (number | null)[] = [];
  let integer = 0;
  let code = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const charCode = text.charCodeAt(index);
    if (charCode >= INNER_DIGIT_ZERO) {
      code += (charCode - INNER_DIGIT_ZERO) * weight;
      weight *= RADIX;
      continue;
    }
    code += (charCode - LAST_DIGIT_ZERO) * weight;
    integer += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
    values.push(code === NULL_CODE ? null : integer / scale);
    code = 0;
    weight = 1;
  }
  return values;
}

/** A sequence of integers of at most 11 digits, which hold 53 bits. */
const COLUMN_PATTERN = /^(?:[_-~]{0,10}[0-O])*$/;

/** Rounds to the resolution in SCALES. Encoding the result of decodePoints gives the same columns again. */
export function encodePoints(points: readonly TrackPoint[]): EncodedPoints {
  const encodeField = (field: keyof TrackPoint): string =>
    encodeColumn(
      points.map((point) => point[field]),
      SCALES[field],
    );
  // Rounding first turns 359.99° into 0° instead of 360°.
  const coursesDeg = points.map(({ courseDeg }) =>
    courseDeg === null ? null : normalizeDegrees(Math.round(courseDeg * SCALES.courseDeg) / SCALES.courseDeg),
  );
  return {
    timestampMs: encodeField('timestampMs'),
    segmentIndex: encodeField('segmentIndex'),
    lat: encodeField('lat'),
    lon: encodeField('lon'),
    speedMps: encodeField('speedMps'),
    courseDeg: encodeColumn(coursesDeg, SCALES.courseDeg),
    accuracyM: encodeField('accuracyM'),
    accelG: encodeField('accelG'),
    rollDeg: encodeField('rollDeg'),
    pitchDeg: encodeField('pitchDeg'),
  };
}

/** Returns null when a column is malformed, the columns differ in length, or a position is off the globe. */
export function decodePoints(columns: EncodedPoints): TrackPoint[] | null {
  if (!Object.values(columns).every((text) => COLUMN_PATTERN.test(text))) return null;
  const decodeField = (field: keyof TrackPoint) => decodeColumn(columns[field], SCALES[field]);
  const timestampsMs = decodeField('timestampMs');
  const segmentIndexes = decodeField('segmentIndex');
  const lats = decodeField('lat');
  const lons = decodeField('lon');
  const speedsMps = decodeField('speedMps');
  const coursesDeg = decodeField('courseDeg');
  const accuraciesM = decodeField('accuracyM');
  const accelsG = decodeField('accelG');
  const rollsDeg = decodeField('rollDeg');
  const pitchesDeg = decodeField('pitchDeg');

  const requiredColumns = [timestampsMs, segmentIndexes, lats, lons, speedsMps, accuraciesM, accelsG];
  const allColumns = [...requiredColumns, coursesDeg, rollsDeg, pitchesDeg];
  if (allColumns.some(({ length }) => length !== timestampsMs.length)) return null;
  if (requiredColumns.some((values) => values.includes(null))) return null;

  const points = timestampsMs.map(
    (timestampMs, index) =>
      ({
        timestampMs,
        segmentIndex: segmentIndexes[index],
        lat: lats[index],
        lon: lons[index],
        speedMps: speedsMps[index],
        courseDeg: coursesDeg[index],
        accuracyM: accuraciesM[index],
        accelG: accelsG[index],
        rollDeg: rollsDeg[index],
        pitchDeg: pitchesDeg[index],
      }) as TrackPoint,
  );
  return points.every(({ lat, lon }) => lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180) ? points : null;
}
