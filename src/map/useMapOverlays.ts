import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Coordinates } from '../lib/geo/coordinates';
import type { RoutePoint } from '../lib/overview/routePoint';
import { useTheme } from '../theme/theme';
import { buildGridFeatures, type GridExtent } from './grid';
import { buildDotLayers, buildGridLayers, buildRouteLayers, type DotKind } from './mapStyle';
import type { MapOverlay } from './mapSurfaceProps';
import { buildDotFeatures, buildRouteFeatures, getRampSpeedMps, selectSpeedStepMps } from './routeFeatures';

interface OverlayContent {
  gridExtent: GridExtent;
  route: readonly RoutePoint[];
  recent: readonly RoutePoint[];
  tail: readonly RoutePoint[];
  maxSpeedMps: number;
  crowdedPins: readonly Coordinates[];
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

function useDotOverlay(id: DotKind, positions: readonly Coordinates[]): MapOverlay {
  const { colors } = useTheme();
  const stablePositions = useStableValue(positions);
  return useMemo(
    () => ({ id, data: buildDotFeatures(stablePositions), layers: buildDotLayers(id, colors) }),
    [id, stablePositions, colors],
  );
}

/** Each overlay keeps its identity until its own content changes, so a fix does not resend the whole route. */
export function useMapOverlays(content: OverlayContent): MapOverlay[] {
  const { gridExtent, route, recent, tail, maxSpeedMps, crowdedPins, cursor } = content;
  const startPoint = route[0] ?? recent[0] ?? tail[0];
  return [
    useGridOverlay(gridExtent),
    useRouteOverlay('route', route, maxSpeedMps),
    useRouteOverlay('recent', recent, maxSpeedMps),
    useRouteOverlay('tail', tail, maxSpeedMps),
    useDotOverlay('crowdedPins', crowdedPins),
    useDotOverlay('start', startPoint ? [startPoint] : []),
    useDotOverlay('cursor', cursor ? [cursor] : []),
  ];
}
