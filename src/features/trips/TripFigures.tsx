import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { describeDistance, describeDuration, describeSpeed } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';

type TripTotals = Pick<Trip, 'distanceM' | 'durationS' | 'maxSpeedMps'>;

/** Distance, duration and max speed on one line, which wraps when it does not fit. */
export function TripFigures({ trip }: { trip: TripTotals }): ReactElement {
  const speedUnit = useSetting('units');
  const maxSpeed = describeSpeed(trip.maxSpeedMps, speedUnit);
  const figures = [
    describeDistance(trip.distanceM, speedUnit),
    describeDuration(trip.durationS),
    { value: maxSpeed.value, unit: translate('trips.maxSpeedUnit', { unit: maxSpeed.unit }) },
  ];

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
