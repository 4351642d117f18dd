import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import type { Split, SplitRow } from '../../../lib/holeshot/comparison';
import type { Holeshot } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { AppText } from '../../../ui/AppText';
import { Badge } from '../../../ui/Badge';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import {
  describeAcceleration,
  describeRunDistance,
  describeRunTime,
  formatRunTime,
  formatShortSpeedRange,
} from '../holeshotText';
import { LineSwatch } from './LineSwatch';

function Standing({ split }: { split: Split | null }): ReactElement {
  if (!split) return <Badge tone="fair" label={translate('holeshots.list.missed')} />;
  if (split.gapS === 0) return <Badge tone="good" label={translate('holeshots.compare.fastest')} />;
  return (
    <AppText variant="bodyStrong" color="mutedText" maxFontSizeMultiplier={1.4}>
      {translate('holeshots.compare.gap', { gap: formatRunTime(split.gapS) })}
    </AppText>
  );
}

interface ComparedRunCardProps {
  holeshot: Holeshot;
  runIndex: number;
  targetRow: SplitRow;
  keyRow: SplitRow | undefined;
}

export function ComparedRunCard({
  holeshot,
  runIndex,
  targetRow,
  keyRow,
}: ComparedRunCardProps): ReactElement {
  const { formatDate } = useRuntime();
  const unit = useSetting('units');
  const { startedAt, utcOffsetMinutes, isApproximate, notes } = holeshot;
  const targetSplit = targetRow.splits[runIndex] ?? null;
  const details = [
    isApproximate && translate('holeshots.approximate'),
    `${formatDate(startedAt, utcOffsetMinutes, 'dayMonth')}, ${formatDate(startedAt, utcOffsetMinutes, 'time')}`,
    notes.split('\n')[0],
  ];
  const figures = [
    ...(keyRow ? [targetRow, keyRow] : [targetRow]).map(({ speedMps, splits }) => ({
      label: formatShortSpeedRange(speedMps, unit),
      ...describeRunTime(splits[runIndex]?.tS),
    })),
    { label: translate('holeshots.peak'), ...describeAcceleration(holeshot.peakAccelG) },
    { label: translate('holeshots.distance'), ...describeRunDistance(targetSplit?.distanceM, unit) },
  ];

  return (
    <Card testID="holeshots.comparedRun" style={styles.card}>
      <View>
        <View style={styles.header}>
          <LineSwatch runIndex={runIndex} />
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {holeshot.name}
          </AppText>
          <Standing split={targetSplit} />
        </View>
        <AppText variant="caption" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.figures}>
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} variant="figureXs" style={styles.figure} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  figure: { flexGrow: 1, minWidth: '22%' },
});
