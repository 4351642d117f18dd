import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinates } from '../lib/geo/coordinates';
import type { RoutePoint } from '../lib/overview/routePoint';
import { useTheme } from '../theme/theme';
import { buildGridFeatures, type GridExtent } from './grid';
import { buildDotLayers, buildGridLayers, buildRouteLayers } from './mapStyle';
import type { MapOverlay } from './mapSurfaceProps';
import { buildDotFeatures, buildRouteFeatures, getRampSpeedMps, selectSpeedStepMps } from './routeFeatures';

interface OverlayContent {
  gridExtent: GridExtent;
  route: readonly RoutePoint[];
  tail: readonly RoutePoint[];
  maxSpeedMps: number;
  cursor: Coordinates | null;
}

/** Returns the previous object for as long as its fields are equal to those of `value`. */
function useStableValue<Value>(value: Value): Value {
  return useShallow((current: Value) => current)(value);
}

function useGridOverlay(extent: GridExtent): MapOverlay {
  const { colors } = useTheme();
  const lat = useStableValue(extent.lat);
  const lon = useStableValue(extent.lon);
  return useMemo(
    () => ({ id: 'grid', data: buildGridFeatures({ lat, lon }), layers: buildGridLayers('grid', colors) }),
    [lat, lon, colors],
  );
}

function useRouteOverlay(id: string, points: readonly RoutePoint[], maxSpeedMps: number): MapOverlay {
  const theme = useTheme();
  const speedStepMps = selectSpeedStepMps(maxSpeedMps);
  const data = useMemo(() => buildRouteFeatures(points, speedStepMps), [points, speedStepMps]);
  return useMemo(
    () => ({ id, data, layers: buildRouteLayers(id, theme, getRampSpeedMps(maxSpeedMps)) }),
    [id, data, theme, maxSpeedMps],
  );
}

function useDotOverlay(id: string, position: Coordinates | null, color: 'good' | 'text'): MapOverlay {
  const { colors } = useTheme();
  const stablePosition = useStableValue(position);
  return useMemo(
    () => ({ id, data: buildDotFeatures(stablePosition), layers: buildDotLayers(id, colors[color], colors) }),
    [id, stablePosition, colors, color],
  );
}

/** Each overlay keeps its identity until its own content changes, so a fix does not resend the whole route. */
export function useMapOverlays({
  gridExtent,
  route,
  tail,
  maxSpeedMps,
  cursor,
}: OverlayContent): MapOverlay[] {
  return [
    useGridOverlay(gridExtent),
    useRouteOverlay('route', route, maxSpeedMps),
    useRouteOverlay('tail', tail, maxSpeedMps),
    useDotOverlay('start', route[0] ?? tail[0] ?? null, 'good'),
    useDotOverlay('cursor', cursor, 'text'),
  ];
}
