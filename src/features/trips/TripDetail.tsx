import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTripOverview } from '../../hooks/useTripOverview';
import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { WaypointTimelineItem } from '../media/WaypointTimelineItem';
import { PlayMovieButton } from '../movie/PlayMovieButton';
import { TimelineHeading } from './TimelineHeading';
import { TripDetailLayout } from './TripDetailLayout';
import { TripHeading } from './TripHeading';
import { TripMap } from './TripMap';
import { TripSpeedChart } from './TripSpeedChart';
import { TripStatisticsCard } from './TripStatisticsCard';
import { UnreadableNotice } from './UnreadableNotice';
import { useTimelineScroll } from './useTimelineScroll';
import { useTripSelection } from './useTripSelection';

/** The actions come before a longer timeline, which would put them out of reach. */
const MAX_SHORT_TIMELINE_LENGTH = 10;

interface TripDetailProps {
  trip: Trip;
  actions: ReactElement;
  onBack: () => void;
}

export function TripDetail({ trip, actions, onBack }: TripDetailProps): ReactElement {
  const overview = useTripOverview(trip.id);
  const { waypoints } = useTripWaypoints(trip.id);
  const selection = useTripSelection(waypoints);
  const { selectWaypoint, fitMap } = selection;
  const { listRef, scrollToRow, handleScrollFailure } = useTimelineScroll();
  const unreadableChunkCount = overview.status === 'ready' ? overview.value.unreadableChunkCount : 0;
  const hasLongTimeline = waypoints.length > MAX_SHORT_TIMELINE_LENGTH;

  const selectFromMap = useCallback(
    (waypointId: string) => {
      selectWaypoint(waypointId);
      scrollToRow(waypoints.findIndex(({ id }) => id === waypointId));
    },
    [selectWaypoint, scrollToRow, waypoints],
  );
  const selectFromDetails = useCallback(
    (waypointId: string) => {
      selectWaypoint(waypointId);
      fitMap();
    },
    [selectWaypoint, fitMap],
  );

  const header = (
    <View style={styles.section}>
      <TripHeading trip={trip} />
      {unreadableChunkCount > 0 && <UnreadableNotice subject="track" count={unreadableChunkCount} />}
      <PlayMovieButton tripId={trip.id} />
      <TripStatisticsCard trip={trip} />
      <TripSpeedChart
        trip={trip}
        overview={overview}
        waypoints={waypoints}
        selectedWaypointId={selection.waypointId}
        onWaypointPress={selectFromDetails}
        cursor={selection.cursor}
        onCursorChange={selection.selectPoint}
      />
      {hasLongTimeline && actions}
      <TimelineHeading trip={trip} />
    </View>
  );
  const footer = (
    <View style={[styles.section, styles.footer]}>
      {!hasLongTimeline && actions}
      <AppText variant="caption" color="mutedText" isCentered>
        {translate('trips.map.credit')}
      </AppText>
    </View>
  );

  return (
    <TripDetailLayout
      renderMap={(insets) => (
        <TripMap
          trip={trip}
          overview={overview}
          waypoints={waypoints}
          selection={selection}
          onPinPress={selectFromMap}
          insets={insets}
          onBack={onBack}
        />
      )}
      renderDetails={(contentStyle) => (
        <FlatList
          ref={listRef}
          testID="trip.details"
          data={waypoints}
          renderItem={({ item, index }) => (
            <WaypointTimelineItem
              trip={trip}
              waypoint={item}
              isLast={index === waypoints.length - 1}
              isSelected={item.id === selection.waypointId}
              onSelect={selectFromDetails}
            />
          )}
          initialNumToRender={4}
          windowSize={7}
          onScrollToIndexFailed={handleScrollFailure}
          contentContainerStyle={contentStyle}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.md },
  footer: { marginTop: SPACE.md },
});
