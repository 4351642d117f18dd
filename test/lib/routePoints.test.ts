import fc from 'fast-check';

import { computeBounds } from '../../src/lib/geo/mercator';
import { decodeRoute, encodedRouteSchema, encodeRoute } from '../../src/lib/overview/routeCodec';
import { interpolatePoint } from '../../src/lib/overview/routePoint';
import { splitIntoSpeedRuns } from '../../src/lib/overview/speedRuns';
import { buildRoute, ROUTE_START_MS } from '../support/routes';

const antimeridianRoute = buildRoute(2, (index) => ({ lat: -17, lon: index === 0 ? 179.5 : -179.5 }));

describe('route codec', () => {
  test('decoding returns what was encoded', () => {
    const pointArbitrary = fc.record(
      {
        timestampMs: fc.integer({ min: 0, max: 4e12 }),
        segmentIndex: fc.nat(1000),
        lat: fc.integer({ min: -90e6, max: 90e6 }).map((value) => value / 1e6),
        lon: fc.integer({ min: -180e6, max: 180e6 }).map((value) => value / 1e6),
        speedMps: fc.nat(10_000).map((value) => value / 100),
      },
      { noNullPrototype: true },
    );
    fc.assert(
      fc.property(fc.array(pointArbitrary), (points) => {
        expect(decodeRoute(encodedRouteSchema.parse(encodeRoute(points)))).toEqual(points);
      }),
      { seed: 20270109 },
    );
  });

  test.each([[[1, 2, 3]], [[1, 2, 3, 4, null]], [[1, 2, 3, 4, 0.5]], ['text']])(
    'the schema rejects %j',
    (value) => {
      expect(encodedRouteSchema.safeParse(value).success).toBe(false);
    },
  );
});

describe('interpolatePoint', () => {
  test('interpolates the speed between two points', () => {
    const points = buildRoute(2, (index) => ({ speedMps: 10 + 4 * index }));
    expect(interpolatePoint(points, ROUTE_START_MS + 250)?.speedMps).toBe(11);
  });

  test('returns the closer end of a pause', () => {
    const points = buildRoute(2, (index) => ({ segmentIndex: index }));
    expect(interpolatePoint(points, ROUTE_START_MS + 700)).toBe(points[1]);
  });

  test('returns the last point after the route', () => {
    const points = buildRoute(3);
    expect(interpolatePoint(points, ROUTE_START_MS + 60_000)).toBe(points[2]);
  });

  test('takes the short way across 180°', () => {
    expect(interpolatePoint(antimeridianRoute, ROUTE_START_MS + 750)?.lon).toBe(-179.75);
  });
});

describe('splitIntoSpeedRuns', () => {
  test('no run connects two segments', () => {
    const points = buildRoute(4, (index) => ({ lat: index, segmentIndex: index < 2 ? 0 : 1 }));
    const latitudes = splitIntoSpeedRuns(points, 1).map(({ positions }) => positions.map(([, lat]) => lat));
    expect(latitudes).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  test('a change of speed starts a run at the end of the previous one', () => {
    const points = buildRoute(4, (index) => ({ lat: index, lon: 0, speedMps: index < 3 ? 10 : 20 }));
    expect(splitIntoSpeedRuns(points, 1)).toEqual([
      {
        speedMps: 10,
        positions: [
          [0, 0],
          [0, 1],
          [0, 2],
        ],
      },
      {
        speedMps: 15,
        positions: [
          [0, 2],
          [0, 3],
        ],
      },
    ]);
  });

  test('longitudes continue past 180°', () => {
    expect(splitIntoSpeedRuns(antimeridianRoute, 1)[0]?.positions.map(([lon]) => lon)).toEqual([
      179.5, 180.5,
    ]);
  });
});

test('bounds across 180° span the short way', () => {
  expect(computeBounds(antimeridianRoute)).toEqual({ west: 179.5, east: 180.5, south: -17, north: -17 });
});
