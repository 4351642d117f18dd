import { pairs } from 'd3-array';
import fc from 'fast-check';

import { computeDestination } from '../../../src/lib/geo/coordinates';
import type { RawFix } from '../../../src/lib/model/sensorReadings';
import { filterFix, INITIAL_FIX_FILTER } from '../../../src/lib/track/fixFilter';
import { buildFixes, START_TIME_MS } from '../../support/fixes';

function filterFixes(rawFixes: RawFix[]) {
  let filter = INITIAL_FIX_FILTER;
  return rawFixes.flatMap((rawFix) => {
    const result = filterFix(filter, rawFix);
    filter = result.filter;
    return result.fixes;
  });
}

const listSeconds = (fixes: RawFix[]) => fixes.map(({ timestampMs }) => (timestampMs - START_TIME_MS) / 1000);
const moveFix = (fix: RawFix, distanceM: number) => ({ ...fix, ...computeDestination(fix, distanceM, 0) });

test.each([
  ['an accuracy above 50 m', { accuracyM: 50.1 }],
  ['no accuracy', { accuracyM: 0 }],
  ['the position 0,0', { lat: 0, lon: 0 }],
  ['a latitude that is not a number', { lat: NaN }],
  ['a speed jump above 30 m/s²', { speedMps: 41 }],
  ['a repeated timestamp', { timestampMs: START_TIME_MS + 1000 }],
])('drops a fix with %s', (_description, fault) => {
  const fixes = buildFixes({ count: 5 }).map((fix, index) => (index === 2 ? { ...fix, ...fault } : fix));
  expect(listSeconds(filterFixes(fixes))).toEqual([0, 1, 3, 4]);
});

test('keeps a fix with an accuracy of exactly 50 m', () => {
  expect(filterFixes(buildFixes({ count: 3 }).map((fix) => ({ ...fix, accuracyM: 50 })))).toHaveLength(3);
});

test('drops a position that its speed does not explain', () => {
  const fixes = buildFixes({ count: 5 }).map((fix, index) => (index === 2 ? moveFix(fix, 40) : fix));
  expect(listSeconds(filterFixes(fixes))).toEqual([0, 1, 3, 4]);
});

test('drops a first fix that the second contradicts', () => {
  const fixes = buildFixes({ count: 4 }).map((fix, index) => (index === 0 ? moveFix(fix, 9000) : fix));
  expect(listSeconds(filterFixes(fixes))).toEqual([1, 2, 3]);
});

test('starts anew after five outliers in a row', () => {
  const fixes = buildFixes({ count: 10 }).map((fix, index) => (index >= 2 ? moveFix(fix, 3000) : fix));
  expect(listSeconds(filterFixes(fixes).filter(({ isNewStart }) => isNewStart))).toEqual([0, 7]);
});

test('outliers that contradict each other cause no new start', () => {
  const fixes = buildFixes({ count: 12 }).map((fix, index) =>
    index >= 2 && index < 10 ? moveFix(fix, 500 * index) : fix,
  );
  expect(listSeconds(filterFixes(fixes))).toEqual([0, 1, 10, 11]);
});

test('drops a position after a gap that the boat could not have reached', () => {
  const fixes = buildFixes({ count: 23 }).map((fix, index) => (index === 21 ? moveFix(fix, 600) : fix));
  expect(listSeconds(filterFixes(fixes.filter((_, index) => index < 2 || index > 20)))).toEqual([0, 1, 22]);
});

test('continues across a gap that the boat could have covered', () => {
  const fixes = buildFixes({ count: 200 }).filter((_, index) => index < 2 || index > 197);
  expect(filterFixes(fixes).map(({ isNewStart }) => isNewStart)).toEqual([true, false, false, false]);
});

test('takes a missing speed and course from the positions', () => {
  const fixes = buildFixes({ count: 3, courseDeg: 45 }).map((fix) => ({
    ...fix,
    speedMps: null,
    courseDeg: null,
  }));
  expect(filterFixes(fixes)[2]).toMatchObject({
    speedMps: expect.closeTo(10, 3),
    courseDeg: expect.closeTo(45, 1),
    isSpeedMeasured: false,
  });
});

test('one zero speed amid a steady run is a missing speed', () => {
  const fixes = buildFixes({ count: 6 }).map((fix, index) =>
    index === 4 ? { ...fix, speedMps: 0, courseDeg: 0 } : fix,
  );
  expect(filterFixes(fixes)[4]!.speedMps).toBeCloseTo(10, 3);
});

test('a zero speed stays zero while the position only jitters', () => {
  const fixes = buildFixes({ count: 20, speedMps: 0, courseDeg: 0 }).map((fix, index) =>
    moveFix(fix, (index % 2) * 8),
  );
  expect(filterFixes(fixes).map(({ speedMps }) => speedMps)).toEqual(Array(20).fill(0));
});

test('acceleration at 1 Hz is the change of speed over 9.81', () => {
  const fixes = buildFixes({ count: 3 }).map((fix, index) => ({ ...fix, speedMps: 8 + 1.962 * index }));
  expect(filterFixes(fixes)[2]!.accelG).toBeCloseTo(0.2, 6);
});

test('acceleration at 10 Hz spreads a step of speed over 0.5 s', () => {
  const fixes = buildFixes({ count: 11, intervalMs: 100 });
  fixes[10]!.speedMps = 10.981;
  expect(filterFixes(fixes)[10]!.accelG).toBeCloseTo(0.2, 6);
});

test('whatever arrives, the accepted fixes are finite and in time order', () => {
  const faults = fc.record(
    {
      timestampMs: fc.integer({ min: START_TIME_MS - 9000, max: START_TIME_MS + 40_000 }),
      lat: fc.double(),
      speedMps: fc.option(fc.double()),
      courseDeg: fc.option(fc.double()),
      accuracyM: fc.double(),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(fc.array(fc.option(faults, { freq: 2 }), { minLength: 30, maxLength: 30 }), (faultList) => {
      const fixes = filterFixes(
        buildFixes({ count: 30 }).map((fix, index) => ({ ...fix, ...faultList[index] })),
      );
      const values = fixes.flatMap((fix) => [
        fix.lat,
        fix.speedMps,
        fix.courseDeg ?? 0,
        fix.accelG,
        fix.accuracyM,
      ]);
      return values.every(Number.isFinite) && pairs(fixes).every(([a, b]) => a.timestampMs < b.timestampMs);
    }),
    { seed: 20270109, numRuns: 500 },
  );
});

test('positions that glide at 70 m/s without a speed are dropped', () => {
  const fixes = buildFixes({ count: 10, speedMps: 70 }).map((fix) => ({ ...fix, speedMps: null }));
  expect(filterFixes(fixes)).toEqual([]);
});
