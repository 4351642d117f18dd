import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useTrip } from '../../hooks/useTrip';
import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { RetryPanel } from '../../ui/RetryViews';
import { LoadingPanel } from '../../ui/StatusPanel';
import { MediaEdge } from './MediaEdge';
import { MediaScreen } from './MediaScreen';
import { MediaTitleBar } from './MediaTitleBar';

export interface TripMedia {
  trip: Trip;
  waypoints: readonly WaypointEntry[];
}

interface TripMediaLoaderProps {
  tripId: string;
  /** Whether the waypoints hold what the screen is to show. */
  hasContent: (waypoints: readonly WaypointEntry[]) => boolean;
  /** Shows when they do not, or when the trip is gone. */
  emptyPanel: ReactNode;
  children: (media: TripMedia) => ReactElement;
}

/** Renders the loading, failed and empty states of a media screen, each with a Close button. */
export function TripMediaLoader({
  tripId,
  hasContent,
  emptyPanel,
  children,
}: TripMediaLoaderProps): ReactElement {
  const trip = useTrip(tripId);
  const { status, waypoints, retry } = useTripWaypoints(tripId);
  if (trip && hasContent(waypoints)) return children({ trip, waypoints });

  return (
    <MediaScreen>
      <MediaEdge edge="top">
        <MediaTitleBar title={trip?.name} />
      </MediaEdge>
      <ScrollView contentContainerStyle={styles.content}>
        {(!trip || status === 'ready') && emptyPanel}
        {trip && status === 'loading' && <LoadingPanel />}
        {trip && status === 'failed' && (
          <RetryPanel
            title={translate('playback.loadFailed.title')}
            message={translate('playback.loadFailed.message')}
            onRetry={retry}
          />
        )}
      </ScrollView>
      <MediaEdge edge="bottom" />
    </MediaScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
