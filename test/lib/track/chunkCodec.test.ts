import fc from 'fast-check';

import type { TrackPoint } from '../../../src/lib/model/trackPoint';
import { createChunkEncoder, decodePoints, encodePoints } from '../../../src/lib/track/chunkCodec';
import { buildPoints } from '../../support/fixes';

const SEED = { seed: 20270109 };
const createRange = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const pointLists = fc.array<TrackPoint>(
  fc.record({
    timestampMs: createRange(0, 4e12),
    segmentIndex: fc.nat(1000),
    lat: createRange(-90, 90),
    lon: createRange(-180, 180),
    speedMps: createRange(0, 100),
    courseDeg: fc.option(createRange(0, 360)),
    accuracyM: createRange(0, 50),
    accelG: createRange(-4, 4),
    rollDeg: fc.option(createRange(-60, 60)),
    pitchDeg: fc.option(createRange(-60, 60)),
  }),
);
const roundTrip = (points: TrackPoint[]) => decodePoints(encodePoints(points))!;

test('stores each field at its resolution', () => {
  const point = {
    timestampMs: 1_799_503_500_123.4,
    segmentIndex: 2,
    lat: -33.80512344,
    lon: 151.28765436,
    speedMps: 12.346,
    courseDeg: 337.04,
    accuracyM: 4.26,
    accelG: -0.0414,
    rollDeg: -5.26,
    pitchDeg: null,
  };
  expect(roundTrip([point])).toEqual([
    {
      timestampMs: 1_799_503_500_123,
      segmentIndex: 2,
      lat: -33.8051234,
      lon: 151.2876544,
      speedMps: 12.35,
      courseDeg: 337,
      accuracyM: 4.3,
      accelG: -0.041,
      rollDeg: -5.3,
      pitchDeg: null,
    },
  ]);
});

test('a course that rounds up to 360 is stored as 0', () => {
  expect(roundTrip(buildPoints({ count: 1, courseDeg: 359.99 }))[0]!.courseDeg).toBe(0);
});

test('decoded points encode to the same columns', () => {
  fc.assert(
    fc.property(pointLists, (points) => {
      expect(encodePoints(roundTrip(points))).toEqual(encodePoints(points));
    }),
    SEED,
  );
});

test('appending points one by one gives the same columns', () => {
  fc.assert(
    fc.property(pointLists, (points) => {
      const encoder = createChunkEncoder();
      points.forEach((point) => encoder.appendPoints([point]));
      expect(encoder.getColumns()).toEqual(encodePoints(points));
    }),
    SEED,
  );
});

test('rounding does not accumulate along a chunk', () => {
  fc.assert(
    fc.property(pointLists, (points) =>
      roundTrip(points).every(({ lon }, index) => Math.abs(lon - points[index]!.lon) < 0.51e-7),
    ),
    SEED,
  );
});

test('JSON escapes no character of a column', () => {
  fc.assert(
    fc.property(pointLists, (points) => !JSON.stringify(encodePoints(points)).includes('\\')),
    SEED,
  );
});

test('a value that is not finite is refused', () => {
  expect(() => encodePoints(buildPoints({ count: 1 }, { speedMps: NaN }))).toThrow(RangeError);
});

test.each([
  ['a foreign character', { speedMps: '1!1' }],
  ['an unfinished integer', { speedMps: '111_' }],
  ['a column of another length', { rollDeg: '00' }],
  ['a null in a required column', { lat: '101' }],
  ['a latitude beyond the pole', { lat: '~~~~~~~111' }],
])('%s makes the chunk unreadable', (_description, damage) => {
  expect(decodePoints({ ...encodePoints(buildPoints({ count: 3 })), ...damage })).toBeNull();
});
