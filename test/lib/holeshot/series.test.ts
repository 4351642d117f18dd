import fc from 'fast-check';

import {
  computeSlope,
  findCrossingTime,
  integrateSeries,
  interpolateValue,
  resampleValues,
} from '../../../src/lib/holeshot/series';

const series = { timesS: [0, 1, 3], values: [0, 2, 10] };

test.each([
  [-1, 0],
  [0.5, 1],
  [1, 2],
  [2, 6],
  [4, 10],
])('the value at %d s is %d', (tS, expected) => {
  expect(interpolateValue(series, tS)).toBe(expected);
});

test('a slope is the mean over its interval', () => {
  expect(computeSlope(series, 0, 2)).toBe(3);
});

test('a level above the series is never crossed', () => {
  expect(findCrossingTime(series, 11, 0)).toBeNull();
});

test('a crossing before the start time is ignored', () => {
  expect(findCrossingTime({ timesS: [0, 1, 2], values: [4, 0, 4] }, 2, 1)).toBe(1.5);
});

test('the series equals the level at its crossing', () => {
  const valuesArbitrary = fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 30 });
  fc.assert(
    fc.property(valuesArbitrary, fc.integer({ min: 1, max: 40 }), (middleValues, level) => {
      const values = [0, ...middleValues, 40];
      const randomSeries = { timesS: values.map((_, index) => index), values };
      expect(interpolateValue(randomSeries, findCrossingTime(randomSeries, level, 0)!)).toBeCloseTo(level, 9);
    }),
    { seed: 1 },
  );
});

test('integration sums trapezoids', () => {
  expect(integrateSeries(series).values).toEqual([0, 1, 13]);
});

test('resampling keeps both ends', () => {
  expect(resampleValues(series, 4)).toEqual([0, 2, 6, 10]);
});
