import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import type { Milestone } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { ChartCard } from '../../../ui/charts/ChartCard';
import { Figure } from '../../../ui/Figure';
import { describeRunTime, formatMilestonesTitle, formatShortSpeedRange } from '../holeshotText';

export function MilestoneCard({ milestones }: { milestones: readonly Milestone[] }): ReactElement {
  const unit = useSetting('units');
  return (
    <ChartCard title={formatMilestonesTitle(unit)}>
      <View testID="holeshots.milestones" style={styles.grid}>
        {milestones.map(({ speedMps, tS }) => (
          <Figure
            key={speedMps}
            label={formatShortSpeedRange(speedMps, unit)}
            {...describeRunTime(tS)}
            variant="figureXs"
            style={styles.cell}
          />
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  cell: { minWidth: '20%', paddingRight: SPACE.sm },
});
