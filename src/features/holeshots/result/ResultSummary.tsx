import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import { describeSpeed } from '../../../i18n/measurements';
import { translate } from '../../../i18n/translate';
import { findKeyMilestoneSpeed } from '../../../lib/holeshot/target';
import type { Holeshot, Milestone } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { Badge } from '../../../ui/Badge';
import { Card, Divider } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import {
  describeAcceleration,
  describeRunDistance,
  describeRunTime,
  formatSpeedRange,
} from '../holeshotText';
import { BestRunBadge } from './BestRunBadge';

interface ResultSummaryProps {
  holeshot: Holeshot;
  isSaved: boolean;
  milestones: readonly Milestone[];
}

export function ResultSummary({ holeshot, isSaved, milestones }: ResultSummaryProps): ReactElement {
  const unit = useSetting('units');
  const { endReason, targetSpeedMps, durationS } = holeshot;
  const hasReachedTarget = endReason === 'target';
  const keySpeedMps = hasReachedTarget ? findKeyMilestoneSpeed(targetSpeedMps, unit) : null;
  const keyMilestone = milestones.find(({ speedMps }) => speedMps === keySpeedMps);

  return (
    <Card>
      <View style={styles.headline}>
        <Figure
          testID="holeshots.resultFigure"
          label={translate(`holeshots.result.endReason.${endReason}`, {
            range: formatSpeedRange(targetSpeedMps, unit),
          })}
          {...(hasReachedTarget ? describeRunTime(durationS) : describeSpeed(holeshot.maxSpeedMps, unit))}
          variant="figureXl"
          isCentered
        />
        {hasReachedTarget ? (
          <BestRunBadge holeshot={holeshot} isSaved={isSaved} />
        ) : (
          <Badge tone="fair" icon="speedometer" label={translate(`holeshots.result.missed.${endReason}`)} />
        )}
      </View>
      <Divider />
      <View style={styles.figures}>
        {!hasReachedTarget && (
          <Figure label={translate('holeshots.time')} {...describeRunTime(durationS)} isCentered />
        )}
        {keySpeedMps !== null && (
          <Figure
            label={formatSpeedRange(keySpeedMps, unit)}
            {...describeRunTime(keyMilestone?.tS)}
            isCentered
          />
        )}
        <Figure
          testID="holeshots.peak"
          label={translate('holeshots.peak')}
          {...describeAcceleration(holeshot.peakAccelG)}
          isCentered
        />
        <Figure
          testID="holeshots.distance"
          label={translate('holeshots.distance')}
          {...describeRunDistance(holeshot.distanceM, unit)}
          isCentered
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', gap: SPACE.sm },
});
