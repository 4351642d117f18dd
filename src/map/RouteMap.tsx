import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../i18n/translate';
import type { Coordinates } from '../lib/geo/coordinates';
import type { Bounds } from '../lib/geo/mercator';
import type { RoutePoint } from '../lib/overview/routePoint';
import type { SpeedUnit } from '../lib/units/speed';
import type { MapAssets } from '../services/mapAssets';
import { SPACE } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { useNativeViews } from '../ui/nativeViews';
import { useAsyncValue } from '../ui/useAsyncValue';
import { useLayoutSize } from '../ui/useLayoutSize';
import { computeMetersPerDp, type Insets } from './camera';
import { selectGridExtent } from './grid';
import { buildBaseStyle } from './mapStyle';
import type { MapMarker } from './mapSurfaceProps';
import { BOAT_SIZE, BoatSymbol } from './MapSymbols';
import { ScaleBar } from './ScaleBar';
import { useMapCamera } from './useMapCamera';
import { useMapOverlays } from './useMapOverlays';
import { usePinMarkers, type MapPin } from './usePinMarkers';

const NO_POINTS: readonly RoutePoint[] = [];
const NO_PINS: readonly MapPin[] = [];

interface RouteMapProps {
  mapAssets: MapAssets;
  unit: SpeedUnit;
  /** Sent to the renderer whole whenever its identity changes. */
  route: readonly RoutePoint[];
  /** The middle part of a growing route, starting with the last point of `route`. */
  recent?: readonly RoutePoint[];
  /** The newest points of a growing route, starting with the last point of the part before. */
  tail?: readonly RoutePoint[];
  /** Takes the last colour of the speed ramp. */
  maxSpeedMps: number;
  boat?: (Coordinates & { courseDeg: number | null }) | null;
  cursor?: Coordinates | null;
  pins?: readonly MapPin[];
  selectedPinId?: string | null;
  onPinPress?: (pinId: string) => void;
  /** Follows the boat or fits the bounds. Pass null from `onGestureStart` until the user re-centres. */
  focus: 'boat' | Bounds | null;
  onGestureStart: () => void;
  /** The edges that other views cover. The focus and the scale bar stay inside them. */
  insets: Insets;
  /** Further room around fitted bounds. */
  fitPadding?: Insets;
}

function addInsets(a: Insets, b: Insets | undefined): Insets {
  if (!b) return a;
  return { top: a.top + b.top, right: a.right + b.right, bottom: a.bottom + b.bottom, left: a.left + b.left };
}

/** A route coloured by speed over the bundled coastline and a grid. It fills its parent. */
export function RouteMap(props: RouteMapProps): ReactElement {
  const {
    mapAssets,
    route,
    recent = NO_POINTS,
    tail = NO_POINTS,
    maxSpeedMps,
    boat = null,
    cursor = null,
    focus,
    insets,
  } = props;
  const { pins = NO_PINS, selectedPinId, onPinPress } = props;
  const styles = useStyles();
  const theme = useTheme();
  const { MapSurface } = useNativeViews();
  const [size, handleLayout] = useLayoutSize();
  const coastline = useAsyncValue(useCallback(() => mapAssets.getCoastlineUri(), [mapAssets]));

  const isFollowing = focus === 'boat';
  const { camera, viewport, handleViewportChange } = useMapCamera(isFollowing ? boat : focus, {
    size,
    insets: isFollowing ? insets : addInsets(insets, props.fitPadding),
  });
  const gridExtent = selectGridExtent(viewport, size);
  const { markers: pinMarkers, crowdedPins } = usePinMarkers(
    { pins, selectedPinId, onPinPress },
    viewport.zoom,
  );
  const overlays = useMapOverlays({ gridExtent, route, recent, tail, maxSpeedMps, crowdedPins, cursor });
  const boatMarker: MapMarker | null = boat && {
    id: 'boat',
    label: translate('trips.map.boat'),
    position: boat,
    anchor: 'center',
    content: <BoatSymbol courseDeg={boat.courseDeg} />,
  };

  return (
    <View testID="map" onLayout={handleLayout} style={styles.map}>
      {coastline.status !== 'loading' && (
        <MapSurface
          key={theme.name}
          baseStyle={buildBaseStyle(theme.colors, coastline.status === 'ready' ? coastline.value : null)}
          overlays={overlays}
          markers={boatMarker && !isFollowing ? [...pinMarkers, boatMarker] : pinMarkers}
          camera={camera}
          onViewportChange={handleViewportChange}
          onGestureStart={props.onGestureStart}
        />
      )}
      <View style={[styles.uncoveredArea, insets]}>
        {/* A followed boat stays still while the map glides under it. As a marker it would jump with each fix. */}
        {boatMarker && isFollowing && (
          <View accessible role="img" aria-label={boatMarker.label} style={styles.followedBoat}>
            {boatMarker.content}
          </View>
        )}
        <View style={styles.scaleBar}>
          <ScaleBar metersPerDp={computeMetersPerDp(viewport)} unit={props.unit} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapWater },
  uncoveredArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  followedBoat: { width: BOAT_SIZE, height: BOAT_SIZE },
  scaleBar: { position: 'absolute', left: SPACE.lg, bottom: SPACE.md },
}));
