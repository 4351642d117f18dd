import { act, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { RouteMap } from '../../src/map/RouteMap';
import { NativeViewsProvider, type NativeViews } from '../../src/ui/nativeViews';
import { fakeViews } from '../support/renderApp';
import { buildRoute } from '../support/routes';
import { getMapProps, getOverlayFeatures } from '../support/views/FakeMapSurface';

type MapProps = Partial<ComponentProps<typeof RouteMap>>;

const BOAT = { lat: -33.85, lon: 151.26, courseDeg: 0 };
const MOVED_BOAT = { ...BOAT, lat: -33.8499 };
const DEFAULT_PROPS: ComponentProps<typeof RouteMap> = {
  mapAssets: { getCoastlineUri: async () => 'file:///coastline.pmtiles', readPlaceList: async () => '' },
  unit: 'kmh',
  route: buildRoute(10),
  maxSpeedMps: 10,
  boat: BOAT,
  focus: 'boat',
  onGestureStart: () => {},
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

function buildMap(props: MapProps) {
  return (
    <NativeViewsProvider value={fakeViews as NativeViews}>
      <RouteMap {...DEFAULT_PROPS} {...props} />
    </NativeViewsProvider>
  );
}

async function renderMap(props: MapProps = {}) {
  render(buildMap(props));
  await screen.findByTestId('map.surface');
  act(() => getMapProps().onViewportChange(getMapProps().camera));
}

async function followBoat(boat: typeof BOAT, fixIntervalMs: number) {
  const getTimeMs = jest.spyOn(Date, 'now').mockReturnValue(0);
  await renderMap();
  getTimeMs.mockReturnValue(fixIntervalMs);
  screen.rerender(buildMap({ boat }));
  return getMapProps().camera;
}

afterEach(() => jest.restoreAllMocks());

test('the camera glides after a followed boat', async () => {
  expect(await followBoat(MOVED_BOAT, 1000)).toEqual({
    center: { lat: expect.closeTo(-33.8499, 9), lon: expect.closeTo(151.26, 9) },
    zoom: 13,
    durationMs: 1000,
    easing: 'linear',
  });
});

test('the glide keeps up with a 10 Hz receiver', async () => {
  expect((await followBoat(MOVED_BOAT, 100)).durationMs).toBe(100);
});

test('the camera catches up quickly with a boat 500 m away', async () => {
  expect((await followBoat({ ...BOAT, lat: -33.8455 }, 5000)).durationMs).toBe(400);
});

test('the camera jumps to the first fix', async () => {
  await renderMap({ boat: null });
  screen.rerender(buildMap({}));
  expect(getMapProps().camera).toMatchObject({ center: { lon: expect.closeTo(151.26, 9) }, durationMs: 0 });
});

test('without a focus a fix does not move the camera', async () => {
  await renderMap();
  const { camera } = getMapProps();
  screen.rerender(buildMap({ focus: null, boat: MOVED_BOAT }));
  expect(getMapProps().camera).toBe(camera);
});

test('re-centring keeps the zoom that the user chose', async () => {
  await renderMap({ focus: null });
  act(() => getMapProps().onViewportChange({ center: BOAT, zoom: 15.5 }));
  screen.rerender(buildMap({}));
  expect(getMapProps().camera.zoom).toBe(15.5);
});

test('a boat that is not followed is a marker at its position', async () => {
  await renderMap({ focus: null });
  expect(getMapProps().markers).toMatchObject([{ label: 'Your boat', position: BOAT }]);
});

test('a fix sends only the tail to the renderer', async () => {
  await renderMap({ tail: buildRoute(2) });
  const previousData = getMapProps().overlays.map(({ data }) => data);
  screen.rerender(buildMap({ tail: buildRoute(3), boat: MOVED_BOAT, maxSpeedMps: 11 }));
  const changedOverlays = getMapProps().overlays.filter(({ data }) => !previousData.includes(data));
  expect(changedOverlays.map(({ id }) => id)).toEqual(['tail']);
});

test('a change of the recent points sends only those to the renderer', async () => {
  await renderMap({ recent: buildRoute(2) });
  const previousData = getMapProps().overlays.map(({ data }) => data);
  screen.rerender(buildMap({ recent: buildRoute(3) }));
  const changedOverlays = getMapProps().overlays.filter(({ data }) => !previousData.includes(data));
  expect(changedOverlays.map(({ id }) => id)).toEqual(['recent']);
});

describe('twenty pins, 100 m apart', () => {
  const pins = buildRoute(20).map((_, index) => ({
    id: String(index),
    number: index + 1,
    label: 'Pin',
    lat: index * 0.0009,
    lon: 0,
  }));

  async function listPinIdsAtZoom(zoom: number, selectedPinId?: string) {
    await renderMap({ pins, selectedPinId, boat: null, focus: null });
    act(() => getMapProps().onViewportChange({ center: pins[0]!, zoom }));
    return getMapProps().markers.map(({ id }) => id);
  }

  test('are thinned to those that have room', async () => {
    expect(await listPinIdsAtZoom(12)).toEqual(['5', '12', '19']);
    expect(getOverlayFeatures('crowdedPins')).toHaveLength(17);
  });

  test('always include the selected one', async () => {
    expect(await listPinIdsAtZoom(12, '6')).toEqual(['5', '6', '12', '19']);
  });

  test('all show when zoomed in', async () => {
    expect(await listPinIdsAtZoom(15)).toHaveLength(20);
  });
});

test('the scale bar follows the zoom', async () => {
  await renderMap({ focus: null });
  act(() => getMapProps().onViewportChange({ center: BOAT, zoom: 10 }));
  expect(screen.getByLabelText('Map scale: 5 km')).toBeOnTheScreen();
});

test('the route and the grid draw when the coastline cannot be loaded', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const getCoastlineUri = () => Promise.reject(new Error('no space for the asset'));
  await renderMap({ mapAssets: { ...DEFAULT_PROPS.mapAssets, getCoastlineUri } });
  expect(getMapProps().baseStyle.sources).toEqual({});
  expect([getOverlayFeatures('route').length, getOverlayFeatures('grid').length]).toEqual([1, 2]);
});
