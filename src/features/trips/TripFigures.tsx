import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { SPACE } from '../../theme/metrics';
import { Figure } from '../../ui/Figure';
import { describeTripFigures, type TripTotals } from './tripText';

/** Distance, duration and max speed on one line, which wraps when it does not fit. */
export function TripFigures({ trip }: { trip: TripTotals }): ReactElement {
  const figures = describeTripFigures(trip, useSetting('units'));

  return (
    <View style={styles.row}>
      {figures.map(({ value, unit }) => (
        <Figure key={unit} variant="figureXs" value={value} unit={unit} />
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
});
