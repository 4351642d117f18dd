import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useRuntime } from '../../hooks/useRuntime';
import type { Coordinates } from '../../lib/geo/coordinates';
import { buildRouteSketch, SKETCH_SIZE } from '../../map/routeSketch';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { Icon } from '../../ui/Icon';
import { useAsyncValue } from '../../ui/useAsyncValue';

interface RouteThumbnailProps {
  tripId: string;
  size: number;
  /** Drawn as a dot on the route. */
  marker?: Coordinates;
}

/** Decorative. It reads the trip's stored thumbnail and no track points. */
export function RouteThumbnail({ tripId, size, marker }: RouteThumbnailProps): ReactElement {
  const styles = useStyles();
  const { colors, speedRamp } = useTheme();
  const { overviews } = useRuntime();
  const thumbnail = useAsyncValue(useCallback(() => overviews.loadThumbnail(tripId), [overviews, tripId]));
  const points = thumbnail.status === 'ready' ? thumbnail.value : null;
  const sketch = useMemo(() => points && buildRouteSketch(points, speedRamp), [points, speedRamp]);
  // A route without an edge has no line to draw.
  const dotPosition = marker ?? (sketch?.strokes.length === 0 ? points?.[0] : undefined);
  const [dotX, dotY] = (dotPosition && sketch?.projectPosition(dotPosition)) ?? [];

  return (
    <View aria-hidden testID="routeThumbnail" style={[styles.tile, { width: size, height: size }]}>
      {sketch && (
        <Svg width={size} height={size} viewBox={`0 0 ${SKETCH_SIZE} ${SKETCH_SIZE}`}>
          <G fill="none" strokeWidth={3.5} strokeLinecap="round" strokeLinejoin="round">
            {sketch.strokes.map(({ path, color }) => (
              <Path key={color} d={path} stroke={color} />
            ))}
          </G>
          {dotX !== undefined && (
            <Circle cx={dotX} cy={dotY} r={6} fill={colors.text} stroke={colors.tint} strokeWidth={2.5} />
          )}
        </Svg>
      )}
      {!sketch && thumbnail.status !== 'loading' && (
        <Icon name="map-marker-off-outline" size={size * 0.4} color="mutedText" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.tint,
  },
}));
