import { max, median, min, pairs } from 'd3-array';
import fc from 'fast-check';

import { computeDistanceM } from '../../src/lib/geo/coordinates';
import { downsampleRoute } from '../../src/lib/overview/downsampleRoute';
import { splitSegments, type RoutePoint } from '../../src/lib/overview/routePoint';
import { simplifyRoute } from '../../src/lib/overview/simplifyRoute';
import { applySpeedMedian } from '../../src/lib/overview/speedMedian';
import { createRouteBuilder, selectChartPoints } from '../../src/lib/overview/tripOverview';
import { buildRoute } from '../support/routes';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 150 };

const routeArbitrary = fc
  .array(
    fc.record({
      lat: fc.double({ min: -80, max: 80, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      speedMps: fc.integer({ min: 0, max: 4000 }).map((value) => value / 100),
      isSegmentStart: fc.integer({ min: 0, max: 9 }).map((value) => value === 0),
    }),
    { minLength: 1, maxLength: 400, size: 'max' },
  )
  .map((steps) => {
    let segmentIndex = 0;
    return buildRoute(steps.length, (index) => {
      const { isSegmentStart, ...fields } = steps[index]!;
      return { ...fields, segmentIndex: isSegmentStart ? ++segmentIndex : segmentIndex };
    });
  });
const budgetArbitrary = fc.integer({ min: 10, max: 200 });

function buildOverviewRoute(points: RoutePoint[]) {
  const builder = createRouteBuilder();
  for (let index = 0; index < points.length; index += 4000)
    builder.addPoints(points.slice(index, index + 4000));
  return builder.buildRoute();
}

test('the result never exceeds maxPointCount', () => {
  fc.assert(
    fc.property(routeArbitrary, budgetArbitrary, (points, maxPointCount) => {
      expect(simplifyRoute(points, maxPointCount).length).toBeLessThanOrEqual(maxPointCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the result keeps the peak speed', () => {
  fc.assert(
    fc.property(routeArbitrary, budgetArbitrary, (points, maxPointCount) => {
      const route = simplifyRoute(points, maxPointCount);
      expect(max(route, (point) => point.speedMps)).toBe(max(points, (point) => point.speedMps));
    }),
    PROPERTY_OPTIONS,
  );
});

test('the result is a subsequence of the input', () => {
  fc.assert(
    fc.property(routeArbitrary, budgetArbitrary, (points, maxPointCount) => {
      const route = simplifyRoute(points, maxPointCount);
      expect(route).toEqual(points.filter((point) => route.includes(point)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an empty route stays empty', () => {
  expect(simplifyRoute([], 100)).toEqual([]);
});

test('both ends of each segment are kept on a straight line', () => {
  const points = buildRoute(2000, (index) => ({ segmentIndex: index < 777 ? 0 : 1 }));
  const ends = splitSegments(simplifyRoute(points, 50)).flatMap((segment) => [segment[0], segment.at(-1)]);
  expect(ends).toEqual([points[0], points[776], points[777], points[1999]]);
});

test('a corner taken at constant speed is kept', () => {
  const points = buildRoute(1000, (index) => ({ lon: 151 + Math.abs(index - 333) / 1e4 }));
  expect(simplifyRoute(points, 20)).toContain(points[333]);
});

test('a straight line across 180° spends no points on the crossing', () => {
  const buildLine = (startLon: number) =>
    buildRoute(1000, (index) => ({ lat: 0, lon: ((startLon + index / 1e4 + 180) % 360) - 180 }));
  expect(simplifyRoute(buildLine(179.9567), 50)).toHaveLength(simplifyRoute(buildLine(10), 50).length);
});

describe('downsampling', () => {
  const factorArbitrary = fc.constantFrom(1, 2, 4, 8, 64);

  test('returns a subsequence of the input', () => {
    fc.assert(
      fc.property(routeArbitrary, factorArbitrary, (points, factor) => {
        const route = downsampleRoute(points, factor);
        expect(route).toEqual(points.filter((point) => route.includes(point)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps both ends of each segment', () => {
    const listEnds = (route: readonly RoutePoint[]) =>
      splitSegments(route).map((segment) => [segment[0], segment.at(-1)]);
    fc.assert(
      fc.property(routeArbitrary, factorArbitrary, (points, factor) => {
        expect(listEnds(downsampleRoute(points, factor))).toEqual(listEnds(points));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('keeps a corner taken at constant speed', () => {
    const points = buildRoute(1000, (index) => ({ lat: index / 1e4, lon: Math.abs(index - 333) / 1e4 }));
    expect(downsampleRoute(points, 8)).toContain(points[333]);
  });

  test('by 8 keeps one point in 8', () => {
    expect(downsampleRoute(buildRoute(4000), 8).length / 4000).toBeCloseTo(1 / 8, 2);
  });
});

test('the median filter agrees with the median of d3-array', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(6), { minLength: 5, maxLength: 5 }), (speeds) => {
      const points = buildRoute(5, (index) => ({ speedMps: speeds[index] }));
      expect(applySpeedMedian(points)[2]?.speedMps).toBe(median(speeds));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an overview leaves out a speed spike of one fix', () => {
  const points = buildRoute(5, (index) => ({ speedMps: index === 2 ? 35 : 21 }));
  expect(max(buildOverviewRoute(points), (point) => point.speedMps)).toBe(21);
});

test('a 40-hour track keeps a peak from its first minute', () => {
  const points = buildRoute(144_000, (index) => ({
    lat: 0.002 * Math.sin(index / 10),
    lon: index / 1e5,
    speedMps: index > 20 && index < 30 ? 30 : 10,
  }));
  expect(max(buildOverviewRoute(points), (point) => point.speedMps)).toBe(30);
});

describe('a nine-hour track of circles with a radius of 2 km', () => {
  const points = buildRoute(32_400, (index) => ({
    lat: 0.018 * Math.sin(index / 200),
    lon: 0.018 * Math.cos(index / 200),
    speedMps: { 4001: 23.4, 1802: 0.5 }[Math.floor(index / 5)] ?? 10 + Math.sin(index),
  }));
  const route = buildOverviewRoute(points);

  test('has at most 2,500 points', () => {
    expect(route.length).toBeLessThanOrEqual(2500);
  });

  test('keeps its length within 0.1%', () => {
    const measureLengthM = (line: typeof route) => pairs(line, computeDistanceM).reduce((a, b) => a + b);
    expect(measureLengthM(route) / measureLengthM(points)).toBeGreaterThan(0.999);
  });

  test('charts a peak and a stop that last five seconds', () => {
    const speeds = selectChartPoints(route).map(({ speedMps }) => speedMps);
    expect([min(speeds), max(speeds)]).toEqual([0.5, 23.4]);
  });
});
