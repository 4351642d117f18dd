import { projectToWorld, unwrapLongitude } from '../../src/lib/geo/mercator';
import { centerOnPosition, computeMetersPerDp, computeWorldSize, fitBounds } from '../../src/map/camera';
import { buildGridFeatures, selectGridExtent } from '../../src/map/grid';
import { buildBaseStyle } from '../../src/map/mapStyle';
import type { Viewport } from '../../src/map/mapSurfaceProps';
import { selectSpeedStepMps } from '../../src/map/routeFeatures';
import { buildRouteSketch } from '../../src/map/routeSketch';
import { selectScale } from '../../src/map/scale';
import { PALETTES, SPEED_RAMPS } from '../../src/theme/palettes';
import { buildRoute } from '../support/routes';

const SIZE = { width: 400, height: 400 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SYDNEY = { lat: -33.85, lon: 151.26 };

function projectToScreen({ center, zoom }: Viewport, lat: number, lon: number) {
  const origin = projectToWorld(center);
  const { x, y } = projectToWorld({ lat, lon: unwrapLongitude(lon, center.lon) });
  return [x - origin.x, y - origin.y].map((offset) => Math.round(200 + offset * computeWorldSize(zoom)));
}

describe('camera', () => {
  test('fitted bounds touch the insets of their longer side', () => {
    const insets = { top: 100, right: 0, bottom: 20, left: 0 };
    const viewport = fitBounds({ west: 151, east: 151, south: -34, north: -33.9 }, { size: SIZE, insets });
    expect([projectToScreen(viewport, -33.9, 151), projectToScreen(viewport, -34, 151)]).toEqual([
      [200, 100],
      [200, 380],
    ]);
  });

  test('bounds across 180° fit at a valid longitude', () => {
    const bounds = { west: 179.9, east: 180.3, south: -17, north: -17 };
    const { center, zoom } = fitBounds(bounds, { size: SIZE, insets: NO_INSETS });
    expect(center.lon).toBeCloseTo(-179.9, 9);
    expect(zoom).toBeCloseTo(Math.log2((400 / 512) * (360 / 0.4)), 9);
  });

  test('a single position fits at zoom 16', () => {
    expect(
      fitBounds({ west: 151, east: 151, south: -34, north: -34 }, { size: SIZE, insets: NO_INSETS }).zoom,
    ).toBe(16);
  });

  test('a followed position is in the middle of the uncovered area', () => {
    const viewport = centerOnPosition(SYDNEY, 13, { top: 100, right: 60, bottom: 0, left: 0 });
    expect(projectToScreen(viewport, SYDNEY.lat, SYDNEY.lon)).toEqual([170, 250]);
  });

  test('one dp covers 3.66 m at zoom 14 and latitude 40°', () => {
    expect(computeMetersPerDp({ center: { lat: 40, lon: 0 }, zoom: 14 })).toBeCloseTo(3.66, 1);
  });
});

describe('grid', () => {
  test.each([2, 5, 9.5, 13, 15.3, 18])('major meridians are 96 to 240 dp apart at zoom %d', (zoom) => {
    const { stepDeg } = selectGridExtent({ center: SYDNEY, zoom }, SIZE).lon;
    const spacing = (stepDeg / 360) * computeWorldSize(zoom);
    expect(spacing).toBeGreaterThanOrEqual(96);
    expect(spacing).toBeLessThanOrEqual(240);
  });

  test('a move within a cell leaves the extent unchanged', () => {
    const movedCenter = { lat: SYDNEY.lat + 0.001, lon: SYDNEY.lon + 0.001 };
    expect(selectGridExtent({ center: movedCenter, zoom: 12 }, SIZE)).toEqual(
      selectGridExtent({ center: SYDNEY, zoom: 12 }, SIZE),
    );
  });

  test('meridians continue on both sides of 180°', () => {
    const { features } = buildGridFeatures(
      selectGridExtent({ center: { lat: -17, lon: 180 }, zoom: 7 }, SIZE),
    );
    const longitudes = features[1]!.geometry.coordinates.map(([start]) => start![0]);
    expect(longitudes).toEqual(expect.arrayContaining([179, 180, 181]));
  });

  test('no line leaves the latitudes of the projection', () => {
    const { features } = buildGridFeatures(selectGridExtent({ center: { lat: 80, lon: 0 }, zoom: 1 }, SIZE));
    const positions = features.flatMap(({ geometry }) => geometry.coordinates.flat());
    expect(positions.filter(([, lat]) => Math.abs(lat!) > 85)).toEqual([]);
  });
});

describe('scale bar', () => {
  test.each([
    [10, 'kn', { distance: 0.5, unit: 'kn', width: 92.6 }],
    [2, 'kn', { distance: 200, unit: 'meters', width: 100 }],
    [20, 'kmh', { distance: 2, unit: 'kmh', width: 100 }],
    [5, 'kmh', { distance: 500, unit: 'meters', width: 100 }],
    [2, 'mph', { distance: 500, unit: 'feet', width: 76.2 }],
  ] as const)('%d m per dp in %s', (metersPerDp, unit, expected) => {
    expect(selectScale(metersPerDp, unit)).toEqual({ ...expected, width: expect.closeTo(expected.width, 2) });
  });
});

test('the only source of the base style is the bundled archive', () => {
  expect(buildBaseStyle(PALETTES['contrast-light'], 'file:///bundle/coastline.pmtiles').sources).toEqual({
    coastline: { type: 'vector', url: 'pmtiles://file:///bundle/coastline.pmtiles' },
  });
});

test('the speed step changes only when the maximum speed doubles', () => {
  expect([0, 8, 15.9, 16].map(selectSpeedStepMps)).toEqual([0.0625, 0.5, 0.5, 1]);
});

test('a sketch across 180° runs from left to right', () => {
  const points = buildRoute(2, (index) => ({ lat: 0, lon: index === 0 ? 179.9 : -179.9 }));
  expect(buildRouteSketch(points, SPEED_RAMPS['contrast-light'])?.strokes).toEqual([
    { path: 'M15,50L85,50', color: 'rgb(245, 138, 0)' },
  ]);
});
