import {
  compareRuns,
  computeGapS,
  findBestRun,
  isCloseFinish,
  sortFastestFirst,
} from '../../../src/lib/holeshot/comparison';
import { computeMilestones } from '../../../src/lib/holeshot/milestones';
import { buildHoleshot } from '../../support/holeshotRecords';

const fast = buildHoleshot({ durationS: 5 });
const slow = buildHoleshot({ durationS: 6.5 });
const missed = buildHoleshot({ durationS: 4, maxSpeedMps: 9, endReason: 'manual' });
const lowTarget = buildHoleshot({ durationS: 3.5, targetSpeedMps: 30 / 3.6 });

test('a gap agrees with the tenths that are shown', () => {
  expect(computeGapS(5.66, 5.64)).toBe(0.1);
});

test('the best run is the fastest that reached the same target', () => {
  const holeshots = [slow, missed, lowTarget, fast].map(({ holeshot }) => holeshot);
  expect(findBestRun(holeshots, 50 / 3.6)).toBe(fast.holeshot);
});

test('a faster approximate time is not the best run', () => {
  const approximate = buildHoleshot({ durationS: 4, isApproximate: true });
  expect(findBestRun([approximate.holeshot, slow.holeshot], 50 / 3.6)).toBe(slow.holeshot);
});

test('a run recorded in km/h has round milestones in mph', () => {
  const times = computeMilestones(fast, 'mph').map(({ tS }) => tS);
  expect(times).toEqual([1.609, 3.219, 4.828, 5].map((tS) => expect.closeTo(tS, 2)));
});

test('a run that missed the target has only the milestones that it reached', () => {
  expect(computeMilestones(missed, 'kmh')).toHaveLength(3);
});

test('gaps count from the fastest run, and a missed target has none', () => {
  const { splits } = compareRuns([slow, fast, missed], 'kmh').targetRow;
  expect(splits.map((split) => split?.gapS)).toEqual([1.5, 0, undefined]);
});

test('runs to different targets are compared at the lowest', () => {
  const { splits } = compareRuns([fast, lowTarget], 'kmh').targetRow;
  expect(splits).toMatchObject([
    { tS: expect.closeTo(3), distanceM: expect.closeTo(12.5), gapS: 0 },
    { tS: 3.5, gapS: 0.5 },
  ]);
});

test('a run that missed the target sorts last', () => {
  expect(sortFastestFirst([missed, slow, fast])).toEqual([fast, slow, missed]);
});

test.each([
  [5.2, true],
  [5.3, false],
])('5.0 s against %d s: isCloseFinish is %s', (durationS, expected) => {
  expect(isCloseFinish(compareRuns([fast, buildHoleshot({ durationS })], 'kmh').targetRow)).toBe(expected);
});
