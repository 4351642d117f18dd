import { range } from 'd3-array';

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
/** Any other code is the difference from the previous value: odd codes are 0, 1, 2… and even codes -1, -2… */
const NULL_CODE = 0;
const NULL_TEXT = String.fromCharCode(LAST_DIGIT_ZERO + NULL_CODE);

const FIELDS = Object.keys(SCALES) as (keyof TrackPoint)[];

/** A sequence of integers of at most 11 digits, which hold 53 bits. */
const COLUMN_PATTERN = /^(?:[_-~]{0,10}[0-O])*$/;

function formatCode(code: number): string {
  if (!Number.isSafeInteger(code)) throw new RangeError(`code ${code} is not a storable integer`);
  return code < RADIX
    ? String.fromCharCode(LAST_DIGIT_ZERO + code)
    : String.fromCharCode(INNER_DIGIT_ZERO + (code % RADIX)) + formatCode(Math.floor(code / RADIX));
}

/** Indexed by code. Nearly all codes have one or two digits. */
const SHORT_CODE_TEXTS = range(RADIX ** 2).map(formatCode);

function mapFields<Value>(getValue: (field: keyof TrackPoint) => Value): Record<keyof TrackPoint, Value> {
  return Object.fromEntries(FIELDS.map((field) => [field, getValue(field)])) as Record<
    keyof TrackPoint,
    Value
  >;
}

export interface ChunkEncoder {
  /** Rounds to the resolution in SCALES. Its cost does not depend on the points before. */
  appendPoints(points: readonly TrackPoint[]): void;
  getColumns(): EncodedPoints;
}

export function createChunkEncoder(): ChunkEncoder {
  const columns = mapFields(() => '');
  const lastIntegers = mapFields(() => 0);

  function appendField(field: keyof TrackPoint, points: readonly TrackPoint[]): void {
    const scale = SCALES[field];
    // The remainder stores a course of 359.99° as 0° instead of 360°.
    const modulus = field === 'courseDeg' ? 360 * scale : null;
    let lastInteger = lastIntegers[field];
    let text = '';
    for (const point of points) {
      const value = point[field];
      if (value === null) {
        text += NULL_TEXT;
        continue;
      }
      const integer = modulus === null ? Math.round(value * scale) : Math.round(value * scale) % modulus;
      const delta = integer - lastInteger;
      const code = delta < 0 ? -2 * delta : 2 * delta + 1;
      text += SHORT_CODE_TEXTS[code] ?? formatCode(code);
      lastInteger = integer;
    }
    columns[field] += text;
    lastIntegers[field] = lastInteger;
  }

  return {
    appendPoints: (points) => FIELDS.forEach((field) => appendField(field, points)),
    getColumns: () => ({ ...columns }),
  };
}

/** Encoding the result of decodePoints gives the same columns again. */
export function encodePoints(points: readonly TrackPoint[]): EncodedPoints {
  const encoder = createChunkEncoder();
  encoder.appendPoints(points);
  return encoder.getColumns();
}

/** `text` must match COLUMN_PATTERN. */
function decodeColumn(text: string, scale: number): (number | null)[] {
  const values: (number | null)[] = [];
  let valueCount = 0;
  let integer = 0;
  let code = 0;
  let weight = 1;
  for (let charIndex = 0, { length } = text; charIndex < length; charIndex++) {
    const charCode = text.charCodeAt(charIndex);
    if (charCode >= INNER_DIGIT_ZERO) {
      code += (charCode - INNER_DIGIT_ZERO) * weight;
      weight *= RADIX;
      continue;
    }
    code += (charCode - LAST_DIGIT_ZERO) * weight;
    integer += code & 1 ? (code - 1) / 2 : code / -2;
    values[valueCount++] = code === NULL_CODE ? null : integer / scale;
    code = 0;
    weight = 1;
  }
  return values;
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

  const points: TrackPoint[] = [];
  for (let index = 0; index < timestampsMs.length; index++) {
    const point = {
      timestampMs: timestampsMs[index],
      segmentIndex: segmentIndexes[index],
      lat: lats[index],
      lon: lons[index],
      speedMps: speedsMps[index],
      courseDeg: coursesDeg[index],
      accuracyM: accuraciesM[index],
      accelG: accelsG[index],
      rollDeg: rollsDeg[index],
      pitchDeg: pitchesDeg[index],
    } as TrackPoint;
    const { lat, lon } = point;
    if (lat < -90 || lat > 90 || lon < -180 || lon > 180) return null;
    points[index] = point;
  }
  return points;
}
