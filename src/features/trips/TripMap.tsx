import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { computeBounds } from '../../lib/geo/mercator';
import type { Trip } from '../../lib/model/trip';
import type { RoutePoint } from '../../lib/overview/routePoint';
import type { TripOverview } from '../../lib/overview/tripOverview';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { Insets } from '../../map/camera';
import { RouteMap } from '../../map/RouteMap';
import { SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { LoadingPanel } from '../../ui/StatusPanel';
import type { AsyncValue } from '../../ui/useAsyncValue';
import { SpeedLegend } from './SpeedLegend';
import type { TripSelection } from './useTripSelection';
import { useWaypointPins } from './useWaypointPins';

const NO_POINTS: readonly RoutePoint[] = [];
/** Keeps the route and its pins clear of the back button, the scale bar and the legend. */
const FIT_PADDING: Insets = { top: 52, right: 36, bottom: 52, left: 72 };

interface TripMapProps {
  trip: Trip;
  overview: AsyncValue<TripOverview>;
  waypoints: readonly WaypointEntry[];
  selection: TripSelection;
  onPinPress: (waypointId: string) => void;
  /** The edges that the system bars and the details cover. */
  insets: Insets;
  onBack: () => void;
}

export function TripMap({
  trip,
  overview,
  waypoints,
  selection,
  onPinPress,
  insets,
  onBack,
}: TripMapProps): ReactElement {
  const styles = useStyles();
  const { mapAssets } = useRuntime().services;
  const unit = useSetting('units');
  const pins = useWaypointPins(waypoints);
  const route = overview.status === 'ready' ? overview.value.route : NO_POINTS;
  const bounds = useMemo(() => computeBounds([...route, ...pins]), [route, pins]);
  const isLoading = overview.status === 'loading';

  return (
    <View style={styles.container}>
      {bounds && !isLoading ? (
        <RouteMap
          mapAssets={mapAssets}
          unit={unit}
          route={route}
          maxSpeedMps={trip.maxSpeedMps}
          cursor={selection.waypointId === null ? selection.cursor : null}
          pins={pins}
          selectedPinId={selection.waypointId}
          onPinPress={onPinPress}
          focus={selection.isMapFitted ? bounds : null}
          onGestureStart={selection.releaseMap}
          insets={insets}
          fitPadding={FIT_PADDING}
        />
      ) : (
        <View style={[styles.placeholder, insets]}>
          {isLoading ? (
            <LoadingPanel />
          ) : (
            <>
              <Icon name="map-marker-off-outline" size={40} />
              <AppText variant="bodyStrong">{translate('trips.map.noRoute')}</AppText>
            </>
          )}
        </View>
      )}
      <View style={[styles.controls, insets]}>
        <View style={styles.buttons}>
          <IconButton label={translate('common.back')} icon="chevron-left" onPress={onBack} />
          {!selection.isMapFitted && (
            <IconButton
              label={translate('trips.map.fit')}
              icon="fit-to-screen-outline"
              onPress={selection.fitMap}
            />
          )}
        </View>
        {route.length > 1 && (
          <View style={styles.legend}>
            <SpeedLegend maxSpeedMps={trip.maxSpeedMps} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, backgroundColor: colors.mapWater },
  placeholder: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  controls: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    pointerEvents: 'box-none',
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  legend: { alignSelf: 'flex-end', pointerEvents: 'none' },
}));
