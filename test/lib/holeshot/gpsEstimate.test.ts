import {
  estimateFromGps,
  extrapolateLaunch,
  findFirstMovingIndex,
  insertLevelOffPoint,
} from '../../../src/lib/holeshot/gpsEstimate';
import { buildSpeedFixes } from '../../support/launches';

test('the first moving fix belongs to the rise to the highest speed', () => {
  expect(findFirstMovingIndex(buildSpeedFixes([0, 2, 0, 1, 3, 6]))).toBe(4);
});

test('the launch is extrapolated along the following slope when that is steeper', () => {
  expect(extrapolateLaunch(buildSpeedFixes([0, 0, 0, 2, 6]))).toEqual({ tS: 2.5, speedMps: 0 });
});

test('the launch is extrapolated along the preceding slope when that is steeper', () => {
  expect(extrapolateLaunch(buildSpeedFixes([0, 0, 0, 1, 5, 7]))).toEqual({ tS: 2.75, speedMps: 0 });
});

test('the launch is extrapolated to the mean idle speed', () => {
  expect(extrapolateLaunch(buildSpeedFixes([0.25, 0.75, 0.5, 2.5, 6.5]))).toEqual({ tS: 2.5, speedMps: 0.5 });
});

test('a rise below 0.1 g is no launch', () => {
  expect(extrapolateLaunch(buildSpeedFixes([0, 0.9, 1.8, 2.7]))).toBeNull();
});

test('a boat that never moved has no launch', () => {
  expect(extrapolateLaunch(buildSpeedFixes([0, 1.4, 0]))).toBeNull();
});

test('when the speed levels off, the previous slope gives the crossing', () => {
  const points = insertLevelOffPoint(buildSpeedFixes([4, 8, 10, 10]), 10);
  expect(points[2]).toEqual({ tS: 1.5, speedMps: 10 });
});

test('when the speed keeps rising, no point is added', () => {
  const fixes = buildSpeedFixes([4, 8, 10, 12]);
  expect(insertLevelOffPoint(fixes, 10)).toEqual(fixes);
});

test.each([
  ['regular fixes', [0, 0, 2, 5, 8, 11, 11], false],
  ['a fix missing during the run', [0, 0, 2, 5, null, 11], true],
  ['a fix missing before the launch', [0, null, 0, 2, 5, 8, 11], false],
  ['a repeated speed', [0, 0, 2, 5, 5, 11], true],
])('isApproximate reflects %s', (_name, speedsMps, expected) => {
  expect(estimateFromGps(buildSpeedFixes(speedsMps), 10).isApproximate).toBe(expected);
});

test('speeds derived from positions make the estimate approximate', () => {
  const fixes = buildSpeedFixes([0, 0, 2, 5, 8, 11]).map((fix) => ({ ...fix, isSpeedMeasured: false }));
  expect(estimateFromGps(fixes, 10).isApproximate).toBe(true);
});
