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

test('the history keeps its identity while only the tail grows', () => {
  const points = buildWindingPoints(100);
  const route = points.slice(0, 70).reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);
  expect(points.slice(70).reduce(extendLiveRoute, route).history).toBe(route.history);
});

describe('after nine hours', () => {
  const points = buildWindingPoints(32_400);
  const { history, tail } = points.reduce(extendLiveRoute, EMPTY_LIVE_ROUTE);

  test('the route still runs from the first point to the last', () => {
    expect([history[0], tail.at(-1)]).toEqual([points[0], points.at(-1)]);
  });

  test('the tail begins where the history ends', () => {
    expect(tail[0]).toBe(history.at(-1));
  });

  test('the route holds at most 2,460 points', () => {
    expect(history.length + tail.length).toBeLessThanOrEqual(2460);
  });
});
