import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Notice } from '../../ui/Notice';
import { RetryPanel } from '../../ui/RetryViews';
import { LoadingPanel, StatusPanel } from '../../ui/StatusPanel';
import { useDeleteWaypoint } from './useDeleteWaypoint';
import { WaypointCard } from './WaypointCard';

interface WaypointListProps {
  trip: Trip;
  onOpen: (ref: WaypointRef) => void;
}

/** The editable waypoints of an own trip, with the list's loading, failed and empty states. */
export function WaypointList({ trip, onOpen }: WaypointListProps): ReactElement {
  const { status, waypoints, unreadableCount, retry } = useTripWaypoints(trip.id);
  const deleteWaypoint = useDeleteWaypoint();

  function renderPlaceholder(): ReactElement {
    switch (status) {
      case 'loading':
        return <LoadingPanel />;
      case 'failed':
        return (
          <RetryPanel
            title={translate('capture.edit.loadFailedTitle')}
            message={translate('capture.edit.loadFailedMessage')}
            onRetry={retry}
          />
        );
      case 'ready':
        return (
          <StatusPanel
            illustration="map-marker-plus-outline"
            title={translate('capture.edit.emptyTitle')}
            message={translate('capture.edit.emptyMessage')}
          />
        );
    }
  }

  const hasHeader = waypoints.length > 1 || unreadableCount > 0;
  const header = (
    <View style={styles.header}>
      {unreadableCount > 0 && (
        <Notice
          tone="fair"
          icon="alert-outline"
          message={translate('capture.edit.unreadable', { count: unreadableCount })}
        />
      )}
      {waypoints.length > 1 && <AppText color="mutedText">{translate('capture.edit.intro')}</AppText>}
    </View>
  );

  return (
    <FlatList
      data={waypoints}
      renderItem={({ item }) => (
        <WaypointCard
          trip={trip}
          waypoint={item}
          waypointCount={waypoints.length}
          onOpen={onOpen}
          onDelete={deleteWaypoint}
        />
      )}
      ListHeaderComponent={hasHeader ? header : null}
      ListEmptyComponent={renderPlaceholder()}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
  header: { gap: SPACE.md },
});
