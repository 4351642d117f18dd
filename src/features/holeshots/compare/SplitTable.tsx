import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import type { Split, SplitRow } from '../../../lib/holeshot/comparison';
import type { SpeedUnit } from '../../../lib/units/speed';
import { SPACE } from '../../../theme/metrics';
import { AppText } from '../../../ui/AppText';
import { Divider } from '../../../ui/Card';
import { ChartCard } from '../../../ui/charts/ChartCard';
import {
  describeRunTime,
  formatMilestonesTitle,
  formatRunTime,
  formatShortSpeedRange,
  formatSpeedRange,
} from '../holeshotText';
import { LineSwatch } from './LineSwatch';

function SplitCell({ split }: { split: Split | null }): ReactElement {
  return (
    <View style={styles.cell}>
      <AppText
        variant="figureXs"
        color={split?.gapS === 0 ? 'text' : 'mutedText'}
        maxFontSizeMultiplier={1.3}
      >
        {describeRunTime(split?.tS).value}
      </AppText>
      {split && split.gapS > 0 && (
        <AppText variant="unit" color="mutedText" maxFontSizeMultiplier={1.3}>
          {translate('holeshots.compare.gap', { gap: describeRunTime(split.gapS).value })}
        </AppText>
      )}
    </View>
  );
}

function summarizeRow({ speedMps, splits }: SplitRow, names: readonly string[], unit: SpeedUnit): string {
  const times = splits.map(
    (split, index) =>
      `${names[index]} ${split ? formatRunTime(split.tS) : translate('holeshots.list.missed')}`,
  );
  return `${formatSpeedRange(speedMps, unit)}: ${times.join(', ')}`;
}

/** Shows where each run gains or loses: out of the hole, or on the way to the target. */
export function SplitTable({
  rows,
  names,
}: {
  rows: readonly SplitRow[];
  names: readonly string[];
}): ReactElement {
  const unit = useSetting('units');
  return (
    <ChartCard title={formatMilestonesTitle(unit)}>
      <View style={[styles.row, styles.swatchRow]}>
        <View style={styles.speed} />
        {names.map((_name, index) => (
          <View key={index} style={styles.cell}>
            <LineSwatch runIndex={index} />
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <Fragment key={row.speedMps}>
          <Divider />
          <View accessible aria-label={summarizeRow(row, names, unit)} style={styles.row}>
            <AppText
              variant="captionStrong"
              color="mutedText"
              maxFontSizeMultiplier={1.3}
              style={styles.speed}
            >
              {formatShortSpeedRange(row.speedMps, unit)}
            </AppText>
            {row.splits.map((split, index) => (
              <SplitCell key={index} split={split} />
            ))}
          </View>
        </Fragment>
      ))}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  swatchRow: { paddingVertical: SPACE.xs },
  speed: { width: '22%' },
  cell: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.xs },
});
