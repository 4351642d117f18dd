import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useNoteCount } from '../../hooks/useNoteCount';
import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { useIsNarrow } from '../../ui/windowSizeHooks';
import { RouteThumbnail } from './RouteThumbnail';
import { TripFigures } from './TripFigures';
import { describeTripDate } from './tripText';

const THUMBNAIL_SIZE = { regular: 84, narrow: 64 };

export function TripSummaryCard({ trip }: { trip: Trip }): ReactElement {
  const { formatDate } = useRuntime();
  const noteCount = useNoteCount(trip.id);
  const isNarrow = useIsNarrow();
  const receivedTag = trip.origin === 'received' && <Badge tone="info" label={translate('trips.received')} />;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <RouteThumbnail tripId={trip.id} size={THUMBNAIL_SIZE[isNarrow ? 'narrow' : 'regular']} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="section" numberOfLines={2} style={styles.name}>
              {trip.name}
            </AppText>
            {!isNarrow && receivedTag}
          </View>
          <AppText variant="caption" color="mutedText">
            {describeTripDate(trip, noteCount, formatDate)}
          </AppText>
          {isNarrow ? (
            <View style={styles.tagRow}>{receivedTag}</View>
          ) : (
            <View style={styles.figures}>
              <TripFigures trip={trip} />
            </View>
          )}
        </View>
      </View>
      {isNarrow && <TripFigures trip={trip} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  name: { flex: 1 },
  tagRow: { flexDirection: 'row' },
  figures: { marginTop: SPACE.xs },
});
