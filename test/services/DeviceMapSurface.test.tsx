import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { buildBaseStyle, buildRouteLayers } from '../../src/map/mapStyle';
import type { MapSurfaceProps } from '../../src/map/mapSurfaceProps';
import { buildRouteFeatures } from '../../src/map/routeFeatures';
import { DeviceMapSurface } from '../../src/services/device/map/DeviceMapSurface';
import { THEMES } from '../../src/theme/theme';
import { buildRoute } from '../support/routes';

const mockSetStop = jest.fn(async () => {});

// The components are the library's own. Only its native modules are replaced.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const mapLibreModule = {
    setStop: (_nodeHandle: number, stop: object) => mockSetStop(stop),
    onLog: () => ({ remove: () => {} }),
    setLogLevel: () => {},
  };
  return {
    ...registry,
    getEnforcing: (name: string) => (name.startsWith('MLRN') ? mapLibreModule : registry.getEnforcing(name)),
  };
});

const theme = THEMES['contrast-light'];
const ROUTE_DATA = buildRouteFeatures(buildRoute(2), 1);
const MAP_VIEW_NAME = Platform.OS === 'android' ? 'MLRNAndroidTextureMapView' : 'MLRNMapView';

function findNativeViews(name: string) {
  return screen.UNSAFE_root.findAll((node) => node.type === name);
}

function emitMapEvent(name: string, nativeEvent: object | null = null) {
  fireEvent(findNativeViews(MAP_VIEW_NAME)[0]!, name, { nativeEvent });
}

function renderSurface(overrides: Partial<MapSurfaceProps> = {}) {
  const props: MapSurfaceProps = {
    baseStyle: buildBaseStyle(theme.colors, 'file:///coastline.pmtiles'),
    overlays: [{ id: 'route', data: ROUTE_DATA, layers: buildRouteLayers('route', theme, 10) }],
    markers: [],
    camera: { center: { lat: -33.85, lon: 151.26 }, zoom: 13, durationMs: 1000, easing: 'linear' },
    onViewportChange: jest.fn(),
    onGestureStart: jest.fn(),
    ...overrides,
  };
  render(<DeviceMapSurface {...props} />);
  fireEvent(screen.root, 'layout');
  return props;
}

beforeEach(() => mockSetStop.mockClear());

test('the camera starts at longitude, then latitude', () => {
  renderSurface();
  expect(findNativeViews('MLRNCamera')[0]?.props.initialViewState).toEqual({
    center: [151.26, -33.85],
    zoom: 13,
  });
});

test('a camera move waits for the style', () => {
  renderSurface();
  expect(mockSetStop).not.toHaveBeenCalled();
  emitMapEvent('didFinishLoadingStyle');
  expect(mockSetStop.mock.calls).toEqual([
    [{ center: [151.26, -33.85], zoom: 13, duration: 1000, easing: 'linear' }],
  ]);
});

test('an overlay becomes a source that drops no short line', () => {
  renderSurface();
  expect(findNativeViews('MLRNGeoJSONSource')[0]?.props).toMatchObject({
    id: 'route',
    data: JSON.stringify(ROUTE_DATA),
    tolerance: 0,
  });
});

test('the layers of an overlay keep their order and their paint', () => {
  renderSurface();
  expect(
    findNativeViews('MLRNLayer').map(({ props }) => [props.id, Object.keys(props.reactStyle).sort()]),
  ).toEqual([
    ['route-casing', ['lineCap', 'lineColor', 'lineJoin', 'lineWidth']],
    ['route-speed', ['lineCap', 'lineColor', 'lineJoin', 'lineWidth']],
  ]);
});

test('a region change reports the viewport', () => {
  const { onViewportChange } = renderSurface();
  emitMapEvent('didFinishLoadingStyle');
  emitMapEvent('regionIsChanging', { center: [151, -34], zoom: 11 });
  expect(onViewportChange).toHaveBeenCalledWith({ center: { lat: -34, lon: 151 }, zoom: 11 });
});

test('a drag reports a gesture', () => {
  const { onGestureStart } = renderSurface();
  emitMapEvent('regionWillChange', { userInteraction: true, animated: false });
  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

test('an animation that the app starts reports no gesture', () => {
  const { onGestureStart } = renderSurface();
  emitMapEvent('regionWillChange', { userInteraction: Platform.OS === 'android', animated: true });
  expect(onGestureStart).not.toHaveBeenCalled();
});

test('a double-tap zoom reports a gesture', () => {
  const { onGestureStart } = renderSurface();
  emitMapEvent('didFinishLoadingStyle');
  emitMapEvent('regionDidChange', { center: [151, -34], zoom: 13 });
  emitMapEvent('regionWillChange', { userInteraction: Platform.OS === 'ios', animated: true });
  emitMapEvent('regionIsChanging', { center: [151, -34], zoom: 13.1 });
  expect(onGestureStart).toHaveBeenCalledTimes(1);
});

test('a zoom towards that of the camera reports no gesture', () => {
  const { onGestureStart } = renderSurface();
  emitMapEvent('didFinishLoadingStyle');
  for (const zoom of [11, 12, 13, 13]) emitMapEvent('regionIsChanging', { center: [151, -34], zoom });
  expect(onGestureStart).not.toHaveBeenCalled();
});

test('a native tap on a marker calls onPress', () => {
  const onPress = jest.fn();
  const position = { lat: -33.85, lon: 151.26 };
  renderSurface({
    markers: [{ id: 'pin', label: 'Pin 1', position, anchor: 'bottom', onPress, content: <View /> }],
  });
  fireEvent.press(findNativeViews(Platform.OS === 'android' ? 'MLRNMarkerView' : 'MLRNPointAnnotation')[0]!);
  expect(onPress).toHaveBeenCalledTimes(1);
});
