import type { StyleSpecification } from '@maplibre/maplibre-react-native';

import type { Palette } from '../theme/palettes';
import type { Theme } from '../theme/theme';
import type { OverlayLayer } from './mapSurfaceProps';

/** By default a renderer drops short lines at low zoom, which would open gaps in a route. */
export const OVERLAY_TOLERANCE = 0;

const COASTLINE_SOURCE_ID = 'coastline';
const WATER_LAYER_NAMES = ['sea', 'inland_water'];
const ROUTE_WIDTH = 4.5;
const ROUTE_CASING_WIDTH = 8;
const ROUND_LINE_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;

/** Without `coastlineUri` the style is open water, so that the grid and the route still draw. */
export function buildBaseStyle(colors: Palette, coastlineUri: string | null): StyleSpecification {
  if (coastlineUri === null) {
    return {
      version: 8,
      sources: {},
      layers: [{ id: 'water', type: 'background', paint: { 'background-color': colors.mapWater } }],
    };
  }
  return {
    version: 8,
    sources: { [COASTLINE_SOURCE_ID]: { type: 'vector', url: `pmtiles://${coastlineUri}` } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
      // The fills cover the inner half of each shoreline, and with it the seam between the two layers.
      ...WATER_LAYER_NAMES.map((name) => ({
        id: `${name}-shoreline`,
        type: 'line' as const,
        source: COASTLINE_SOURCE_ID,
        'source-layer': name,
        layout: ROUND_LINE_LAYOUT,
        paint: { 'line-color': colors.mapShoreline, 'line-width': 2.5 },
      })),
      ...WATER_LAYER_NAMES.map((name) => ({
        id: `${name}-fill`,
        type: 'fill' as const,
        source: COASTLINE_SOURCE_ID,
        'source-layer': name,
        paint: { 'fill-color': colors.mapWater },
      })),
    ],
  };
}

export function buildGridLayers(source: string, colors: Palette): OverlayLayer[] {
  return [
    {
      id: `${source}-lines`,
      type: 'line',
      source,
      paint: {
        'line-color': colors.mapShoreline,
        'line-width': 1,
        'line-opacity': ['case', ['boolean', ['get', 'isMajor']], 0.36, 0.11],
      },
    },
  ];
}

/** `maxSpeedMps` takes the last colour of the ramp, and must be above zero. */
export function buildRouteLayers(source: string, theme: Theme, maxSpeedMps: number): OverlayLayer[] {
  const { colors, speedRamp, isDark } = theme;
  const [slowest, slow, fast, fastest] = speedRamp;
  return [
    {
      id: `${source}-casing`,
      type: 'line',
      source,
      layout: { 'line-cap': 'butt', 'line-join': 'round' },
      paint: { 'line-color': isDark ? colors.background : colors.surface, 'line-width': ROUTE_CASING_WIDTH },
    },
    {
      id: `${source}-speed`,
      type: 'line',
      source,
      layout: ROUND_LINE_LAYOUT,
      paint: {
        'line-width': ROUTE_WIDTH,
        // prettier-ignore
        'line-color': [
          'interpolate', ['linear'], ['get', 'speedMps'],
          0, slowest,
          maxSpeedMps / 3, slow,
          (maxSpeedMps * 2) / 3, fast,
          maxSpeedMps, fastest,
        ],
      },
    },
  ];
}

const DOT_STYLES = {
  start: { color: 'good', radius: 7, strokeWidth: 2.5 },
  cursor: { color: 'text', radius: 7, strokeWidth: 2.5 },
  crowdedPins: { color: 'waypoint', radius: 3.5, strokeWidth: 1 },
} as const;

export type DotKind = keyof typeof DOT_STYLES;

export function buildDotLayers(source: DotKind, colors: Palette): OverlayLayer[] {
  const { color, radius, strokeWidth } = DOT_STYLES[source];
  return [
    {
      id: `${source}-dot`,
      type: 'circle',
      source,
      paint: {
        'circle-radius': radius,
        'circle-color': colors[color],
        'circle-stroke-width': strokeWidth,
        'circle-stroke-color': colors.onFill,
      },
    },
  ];
}
