import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { describeTripFigures, type TripTotals } from './tripText';

/** Distance, duration and max speed on one line, which wraps when it does not fit. */
export function TripFigures({ trip }: { trip: TripTotals }): ReactElement {
  const figures = describeTripFigures(trip, useSetting('units'));

  return (
    <View style={styles.row}>
      {figures.map(({ value, unit }) => (
        <View key={unit} style={styles.figure}>
          <AppText variant="figureXs">{value}</AppText>
          <AppText variant="unit" color="mutedText">
            {unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    maxWidth: 320,
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});
