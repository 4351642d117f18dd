import { computeDestination } from '../../../src/lib/geo/coordinates';
import { computeDistanceAtTimeM, computeTrackStatistics } from '../../../src/lib/track/trackStatistics';
import { buildPoints, START_POSITION, START_TIME_MS } from '../../support/fixes';

const secondSegment = buildPoints(
  { count: 51, start: computeDestination(START_POSITION, 5000, 180), startTimeMs: START_TIME_MS + 600_000 },
  { segmentIndex: 1 },
);

test('a steady run gives its distance, time and speed', () => {
  expect(computeTrackStatistics(buildPoints({ count: 101 }))).toEqual({
    distanceM: 1000,
    durationS: 100,
    movingTimeS: 100,
    maxSpeedMps: 10,
    avgSpeedMps: 10,
    maxAccelG: 0,
    pointCount: 101,
  });
});

test('an empty track gives zeros', () => {
  expect(new Set(Object.values(computeTrackStatistics([])))).toEqual(new Set([0]));
});

test('neither distance nor time is counted between two segments', () => {
  expect(computeTrackStatistics([...buildPoints({ count: 51 }), ...secondSegment])).toMatchObject({
    distanceM: 1000,
    durationS: 100,
  });
});

test('time at rest is not moving time', () => {
  const rest = buildPoints({ count: 60, speedMps: 0, startTimeMs: START_TIME_MS - 60_000 });
  expect(computeTrackStatistics([...rest, ...buildPoints({ count: 31 })])).toMatchObject({
    durationS: 90,
    movingTimeS: 31,
  });
});

test('a gap counts as the straight line', () => {
  const points = buildPoints({ count: 101 }).filter((_, index) => index < 10 || index > 90);
  expect(computeTrackStatistics(points).distanceM).toBeCloseTo(1000, 1);
});

test('a gap counts no more than its faster end could cover', () => {
  const points = buildPoints({ count: 2, speedMps: 30, intervalMs: 100_000 }, { speedMps: 2 });
  expect(computeTrackStatistics(points).distanceM).toBe(200);
});

test('a wandering position of poor accuracy is not drift', () => {
  const points = buildPoints({ count: 100, speedMps: 1 }, { speedMps: 0, accuracyM: 45 });
  expect(computeTrackStatistics(points).distanceM).toBe(0);
});

test('speeds that the positions contradict do not set the max speed', () => {
  const points = buildPoints({ count: 200 }).map((point, index) =>
    index >= 50 && index < 56 ? { ...point, speedMps: 20 } : point,
  );
  expect(computeTrackStatistics(points).maxSpeedMps).toBeLessThan(10.5);
});

test.each([1000, 100])('max acceleration is the sustained slope, with a fix every %i ms', (intervalMs) => {
  const points = buildPoints({ count: 10_000 / intervalMs + 1, intervalMs }).map((point, index) => {
    const timeS = (index * intervalMs) / 1000;
    return {
      ...point,
      ...computeDestination(START_POSITION, 0.981 * timeS ** 2, 90),
      speedMps: 1.962 * timeS,
    };
  });
  expect(computeTrackStatistics(points).maxAccelG).toBeCloseTo(0.2, 6);
});

test('a trip too short for a median has its average as its max speed', () => {
  expect(computeTrackStatistics(buildPoints({ count: 3 })).maxSpeedMps).toBe(10);
});

test('the distance up to a time leaves out the pause before it', () => {
  const points = [...buildPoints({ count: 51 }), ...secondSegment];
  expect(computeDistanceAtTimeM(points, START_TIME_MS + 610_000)).toBe(600);
});
