import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { CONTROL_HEIGHT, SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { RetryNotice } from '../../ui/RetryViews';
import { SectionHeading } from '../../ui/SectionHeading';
import { LoadingPanel } from '../../ui/StatusPanel';
import { UnreadableNotice } from './UnreadableNotice';

/** The heading of the waypoint timeline, with its loading, failed and empty states. */
export function TimelineHeading({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { status, waypoints, unreadableCount, retry } = useTripWaypoints(trip.id);

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.title}>
          <SectionHeading title={translate('trips.waypoints.title')} />
        </View>
        {trip.origin === 'own' && (
          <Button
            label={translate('trips.waypoints.edit')}
            variant="link"
            size="compact"
            onPress={() => navigation.navigate('EditWaypoints', { tripId: trip.id })}
          />
        )}
      </View>
      {status === 'loading' && <LoadingPanel />}
      {status === 'failed' && (
        <RetryNotice
          title={translate('trips.waypoints.failed')}
          message={translate('trips.loadFailedHint')}
          onRetry={retry}
        />
      )}
      {unreadableCount > 0 && <UnreadableNotice subject="waypoints" count={unreadableCount} />}
      {status === 'ready' && waypoints.length === 0 && (
        <Notice
          tone="info"
          icon="map-marker-outline"
          message={translate(`trips.waypoints.empty.${trip.origin}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, marginTop: -SPACE.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT.touchTarget,
  },
  title: { flexGrow: 1 },
});
