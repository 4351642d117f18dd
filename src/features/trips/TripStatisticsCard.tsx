import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { describeDistance, describeDuration, describeSpeed, type Measurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { SPACE } from '../../theme/metrics';
import type { FigureVariant } from '../../theme/textStyles';
import { Card, Divider } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { useIsNarrow } from '../../ui/windowSizeHooks';

type StatisticName = 'distance' | 'duration' | 'maxSpeed' | 'avgSpeed' | 'movingTime' | 'maxAccel';

export function TripStatisticsCard({ trip }: { trip: Trip }): ReactElement {
  const unit = useSetting('units');
  const isNarrow = useIsNarrow();

  function renderFigure(name: StatisticName, measurement: Measurement, variant: FigureVariant): ReactElement {
    return (
      <Figure
        label={translate(`trips.statistics.${name}`)}
        {...measurement}
        variant={variant}
        testID={`trip.${name}`}
        style={styles.figure}
      />
    );
  }

  const [mainVariant, detailVariant] = isNarrow
    ? (['figureSm', 'figureXs'] as const)
    : (['figureMd', 'figureSm'] as const);
  const maxAccel = { value: trip.maxAccelG.toFixed(2), unit: translate('common.unit.g') };

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {renderFigure('distance', describeDistance(trip.distanceM, unit), mainVariant)}
        {renderFigure('duration', describeDuration(trip.durationS), mainVariant)}
        {renderFigure('maxSpeed', describeSpeed(trip.maxSpeedMps, unit), mainVariant)}
      </View>
      <Divider />
      <View style={styles.row}>
        {renderFigure('avgSpeed', describeSpeed(trip.avgSpeedMps, unit), detailVariant)}
        {renderFigure('movingTime', describeDuration(trip.movingTimeS), detailVariant)}
        {renderFigure('maxAccel', maxAccel, detailVariant)}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  // A figure that is wider than its column pushes the last one onto a new line.
  figure: { minWidth: '33%', paddingRight: SPACE.xs },
});
