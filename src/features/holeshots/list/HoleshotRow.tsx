import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { describeSpeed } from '../../../i18n/measurements';
import { translate } from '../../../i18n/translate';
import type { Holeshot } from '../../../lib/model/holeshot';
import type { HoleshotRecord } from '../../../storage/holeshotRepository';
import { SPACE } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { Badge } from '../../../ui/Badge';
import { useCardStyles } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { Icon } from '../../../ui/Icon';
import { PressableSurface } from '../../../ui/PressableSurface';
import { SwipeToDelete } from '../../../ui/SwipeToDelete';
import { useIsNarrow } from '../../../ui/windowSizeHooks';
import { describeRunTime, formatRunTime, formatSpeedRange, summarizeHoleshot } from '../holeshotText';
import { useRemoveHoleshot } from '../useRemoveHoleshot';
import { Sparkline } from './Sparkline';

const SPARKLINE_SIZE = 72;
/** Runs to one target share a time axis this much longer than the best, so a faster run draws steeper. */
const TIME_AXIS_RATIO = 1.35;

interface HoleshotRowProps {
  record: HoleshotRecord;
  /** The fastest saved run to the same target. */
  bestRun: Holeshot | undefined;
  /** Null outside compare mode. */
  isSelected: boolean | null;
  isDisabled: boolean;
  onPress: (holeshotId: string) => void;
}

export const HoleshotRow = memo(function HoleshotRow(props: HoleshotRowProps): ReactElement {
  const { record, bestRun, isSelected, isDisabled, onPress } = props;
  const { holeshot, sparklineMps } = record;
  const styles = useStyles();
  const unit = useSetting('units');
  const time = useRuntime().formatDate(holeshot.startedAt, holeshot.utcOffsetMinutes, 'time');
  // On a narrow screen, the check mark takes the sparkline's room.
  const hasSparkline = !useIsNarrow() || isSelected === null;
  const hasReachedTarget = holeshot.endReason === 'target';
  const timeAxisS = bestRun ? bestRun.durationS * TIME_AXIS_RATIO : holeshot.durationS;
  const bestLabel = holeshot === bestRun && translate('holeshots.list.best');
  const approximateLabel = holeshot.isApproximate && translate('holeshots.approximate');
  const deleteRun = useRemoveHoleshot(holeshot, 'delete');

  return (
    <SwipeToDelete onDelete={deleteRun}>
      <PressableSurface
        testID="holeshots.row"
        accessibilityActions={[{ name: 'delete', label: translate('common.delete') }]}
        onAccessibilityAction={() => void deleteRun()}
        role={isSelected === null ? 'button' : 'checkbox'}
        aria-checked={isSelected ?? undefined}
        label={[holeshot.name, summarizeHoleshot(holeshot, unit), bestLabel, approximateLabel, time]
          .filter(Boolean)
          .join(', ')}
        isDisabled={isDisabled}
        onPress={() => onPress(holeshot.id)}
        style={[useCardStyles().card, styles.row, isSelected && styles.selectedRow]}
      >
        {hasSparkline && (
          <Sparkline
            speedsMps={sparklineMps}
            targetSpeedMps={holeshot.targetSpeedMps}
            lengthFraction={Math.min(1, holeshot.durationS / timeAxisS)}
            width={SPARKLINE_SIZE}
            height={SPARKLINE_SIZE}
          />
        )}
        <View style={styles.content}>
          <View style={styles.titleRow}>
            <AppText variant="section" numberOfLines={2} style={styles.content}>
              {holeshot.name}
            </AppText>
            {bestLabel && <Badge tone="good" label={bestLabel} />}
            {!hasReachedTarget && <Badge tone="fair" label={translate('holeshots.list.missed')} />}
          </View>
          <AppText variant="caption" color="mutedText" numberOfLines={1}>
            {[time, approximateLabel, holeshot.notes.split('\n')[0]].filter(Boolean).join(' · ')}
          </AppText>
          <View style={styles.figureRow}>
            <Figure
              {...(hasReachedTarget
                ? describeRunTime(holeshot.durationS)
                : describeSpeed(holeshot.maxSpeedMps, unit))}
            />
            <AppText variant="unit" color="mutedText" maxFontSizeMultiplier={1.3}>
              {hasReachedTarget
                ? formatSpeedRange(holeshot.targetSpeedMps, unit)
                : translate('holeshots.list.inTime', { time: formatRunTime(holeshot.durationS) })}
            </AppText>
          </View>
        </View>
        {isSelected !== null && (
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? 'primary' : 'outline'}
            size={28}
          />
        )}
      </PressableSurface>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.md },
  selectedRow: { borderColor: colors.primary, borderWidth: 2, padding: SPACE.md - 1 },
  content: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
}));
