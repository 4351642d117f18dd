import { computeDestination } from '../../../src/lib/geo/coordinates';
import { EMPTY_LIVE_ROUTE, extendLiveRoute } from '../../../src/lib/track/liveRoute';
import { buildPoints, START_POSITION } from '../../support/fixes';

/** Circles of 100 m radius that move east, which simplification cannot reduce to a line. */
function buildWindingPoints(count: number) {
  return buildPoints({ count }).map((point, index) => ({
    ...point,
    ...computeDestination(computeDestination(START_POSITION, index, 90), 100, index * 6),
  }));
}

test('the recent part keeps its identity while only the tail grows', () => {
  const points = buildWindingPoints(100);
  const route = points.slice(0, 70).reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);
  expect(points.slice(70).reduce(extendLiveRoute, route).recent).toBe(route.recent);
});

test('the history keeps its identity for ten minutes', () => {
  const { history } = buildWindingPoints(600).reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);
  expect(history).toBe(EMPTY_LIVE_ROUTE.history);
});

describe('after nine hours', () => {
  const points = buildWindingPoints(32_400);
  const { history, recent, tail } = points.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);

  test('the route still runs from the first point to the last', () => {
    expect([history[0], tail.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  test('each part begins where the one before ends', () => {
    expect([recent[0], tail[0]]).toEqual([history.at(-1), recent.at(-1)]);
  });

  test('the route holds at most 2,700 points', () => {
    expect(history.length + recent.length + tail.length).toBeLessThanOrEqual(2700);
  });
});
