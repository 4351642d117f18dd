import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/IconButton';
import { RenameSheet } from '../../ui/NameForm';
import { describeTripPeriod } from './tripText';

/** A longer name is set in smaller type, so that it leaves room for the figures. */
const MAX_TITLE_LENGTH = 20;

export function TripHeading({ trip }: { trip: Trip }): ReactElement {
  const { trips, formatDate } = useRuntime();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          variant={trip.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {trip.name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="mutedText" style={styles.period}>
            {describeTripPeriod(trip, formatDate)}
          </AppText>
          {trip.origin === 'received' && <Badge tone="info" label={translate('trips.received')} />}
        </View>
      </View>
      <IconButton
        label={translate('common.rename')}
        icon="pencil-outline"
        onPress={() => setIsRenaming(true)}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        initialName={trip.name}
        onSave={(name) => trips.renameTrip(trip.id, name)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
  },
  period: { flexShrink: 1 },
});
