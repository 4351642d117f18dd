import { randomLcg } from 'd3-random';

import { countStoredBytes, deliverFixes } from '../../../dev/simulator/recordTrackLog';
import { computeDestination, computeDistanceM } from '../../../src/lib/geo/coordinates';
import { buildFixes, driveBoat, START_POSITION, START_TIME_MS } from '../../support/fixes';
import { launchRecordingApp, recordFixes, saveAndReadTrip } from '../../support/recording';

const WEEK_ROLLOVER_MS = 1024 * 7 * 24 * 3600 * 1000;
const FAR_POSITION = { lat: -37.86, lon: 144.9 };

function buildAnchoredHour(getSpeedMps: (random: number) => number | null) {
  const getRandom = randomLcg(0.42);
  return buildFixes({ count: 3600, speedMps: 0 }).map((fix) => ({
    ...fix,
    ...computeDestination(START_POSITION, 4 * getRandom(), 360 * getRandom()),
    speedMps: getSpeedMps(getRandom()),
    courseDeg: null,
  }));
}

test.each([
  ['speeds of 0.10 to 0.26 m/s', (random: number) => 0.1 + 0.16 * random],
  ['speeds of 0', () => 0],
  ['no speeds', () => null],
])('an hour within 4 m of one position, with %s, is under 20 m', async (_description, getSpeedMps) => {
  const { trip } = await recordFixes(buildAnchoredHour(getSpeedMps));
  expect(trip.distanceM).toBeLessThan(20);
});

test('a slow, steady drift is counted', async () => {
  const { trip } = await recordFixes(buildFixes({ count: 701, speedMps: 0.2 }));
  expect(trip.distanceM).toBeCloseTo(140, 1);
});

test('one speed of 35 m/s among speeds of 21 m/s is not the max speed', async () => {
  const fixes = buildFixes({ count: 5, speedMps: 21 });
  fixes[2]!.speedMps = 35;
  expect((await recordFixes(fixes)).trip.maxSpeedMps).toBeCloseTo(21, 3);
});

test.each([
  ['at 0,0', { lat: 0, lon: 0 }],
  ['far away and dated before Start', { ...FAR_POSITION, timestampMs: START_TIME_MS - 3_600_000 }],
  ['far away and dated days ago', { ...FAR_POSITION, timestampMs: START_TIME_MS - 3 * 86_400_000 }],
  ['far away and dated now', FAR_POSITION],
])('a first fix %s is not in the route, the distance or the place name', async (_description, fault) => {
  const fixes = buildFixes({ count: 102 }).map((fix, index) => (index === 0 ? { ...fix, ...fault } : fix));
  const { trip, points } = await recordFixes(fixes);
  expect(computeDistanceM(points[0]!, START_POSITION)).toBeLessThan(25);
  expect(trip).toMatchObject({ distanceM: expect.closeTo(1000, -2), startPlaceName: 'Manly' });
});

test('late and repeated fixes are dropped, and recording goes on', async () => {
  const fixes = buildFixes({ count: 21 });
  const { points } = await recordFixes([...fixes.slice(0, 10), fixes[9]!, fixes[3]!, ...fixes.slice(10)]);
  expect(points.map(({ timestampMs }) => timestampMs)).toEqual(fixes.map(({ timestampMs }) => timestampMs));
});

test.each([-WEEK_ROLLOVER_MS, WEEK_ROLLOVER_MS])(
  'fixes dated %i ms off are recorded at the time of the clock',
  async (errorMs) => {
    const { points } = await recordFixes(buildFixes({ count: 3, startTimeMs: START_TIME_MS + errorMs }));
    expect(points.map(({ timestampMs }) => timestampMs - START_TIME_MS)).toEqual([1000, 2000, 3000]);
  },
);

test('a background batch that is dated years off keeps its spacing', async () => {
  const app = await launchRecordingApp();
  app.services.lifecycle.setVisibility('background');
  app.services.clock.advanceTime(60_000);
  await app.services.location.emitFixes(
    buildFixes({ count: 61, startTimeMs: START_TIME_MS - WEEK_ROLLOVER_MS }),
  );
  expect((await saveAndReadTrip(app)).trip).toMatchObject({ pointCount: 61, distanceM: 600 });
});

test('one fix dated years ahead does not lock the later fixes out', async () => {
  const fixes = buildFixes({ count: 21 });
  fixes[10]!.timestampMs += WEEK_ROLLOVER_MS;
  expect((await recordFixes(fixes)).trip).toMatchObject({ pointCount: 21, distanceM: 200 });
});

test('setting the clock back an hour costs two fixes, and recording goes on', async () => {
  const app = await launchRecordingApp();
  await driveBoat(app, { count: 30 });
  app.services.clock.advanceTime(-3_600_000);
  await driveBoat(app, { count: 30 });
  expect((await saveAndReadTrip(app)).trip).toMatchObject({ pointCount: 58, durationS: 58 });
});

test.each([
  ['iOS', -1],
  ['Android', 0],
])('without speed and course on %s, both come from the positions', async (_platform, marker) => {
  const fixes = buildFixes({ count: 101, courseDeg: 45 }).map((fix) => ({
    ...fix,
    speedMps: marker,
    courseDeg: marker,
  }));
  const { trip, points } = await recordFixes(fixes);
  expect(points.at(-1)).toMatchObject({ speedMps: 10, courseDeg: 45 });
  expect(trip).toMatchObject({ maxSpeedMps: expect.closeTo(10, 2), distanceM: expect.closeTo(1000, -2) });
});

test('1 km, a pause over 5 km and 1 km are 2 km in two segments', async () => {
  const app = await launchRecordingApp();
  const { recording } = app.runtime;
  const fixes = buildFixes({ count: 701 });
  await deliverFixes(app, fixes.slice(0, 101));
  await recording.pauseTrip();
  await deliverFixes(app, fixes.slice(101, 600));
  app.services.clock.advanceTime(1000);
  await recording.resumeTrip();
  await deliverFixes(app, fixes.slice(600));

  const { trip, points } = await saveAndReadTrip(app);
  expect(trip).toMatchObject({ distanceM: 2000, durationS: 200, avgSpeedMps: 10 });
  expect(new Set(points.map(({ segmentIndex }) => segmentIndex))).toEqual(new Set([0, 1]));
});

test('a run across 180° has its true distance', async () => {
  const fixes = buildFixes({ count: 101, start: { lat: -17, lon: 179.995 } }).map((fix) => ({
    ...fix,
    speedMps: null,
  }));
  expect((await recordFixes(fixes)).trip).toMatchObject({
    distanceM: expect.closeTo(1000, 0),
    pointCount: 101,
  });
});

test.each([120 / 3.6, null])(
  'at a steady 120 km/h with the speed %p, no fix is dropped',
  async (speedMps) => {
    const fixes = buildFixes({ count: 60, speedMps: 120 / 3.6 }).map((fix) => ({ ...fix, speedMps }));
    expect((await recordFixes(fixes)).points).toHaveLength(60);
  },
);

test('an hour takes at most 50 stored bytes per point', async () => {
  const { app, trip } = await recordFixes(buildAnchoredHour((random) => random));
  expect(countStoredBytes(app.services.disk, trip.id) / trip.pointCount).toBeLessThanOrEqual(50);
});
