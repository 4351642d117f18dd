import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { findBestRun } from '../../../lib/holeshot/comparison';
import { findKeyMilestoneSpeed } from '../../../lib/holeshot/target';
import type { RunState } from '../../../store/holeshots/runState';
import { SPACE } from '../../../theme/metrics';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { describeRunTime, formatSpeedRange } from '../holeshotText';
import { useSavedHoleshots, useTargetSpeedMps } from '../useHoleshots';

export function RunMilestones({ runState }: { runState: RunState }): ReactElement {
  const unit = useSetting('units');
  const targetSpeedMps = useTargetSpeedMps();
  const bestRun = findBestRun(useSavedHoleshots(), targetSpeedMps);
  const milestones = 'milestones' in runState ? runState.milestones : [];
  const speedsMps = [findKeyMilestoneSpeed(targetSpeedMps, unit), targetSpeedMps].filter(
    (speed) => speed !== null,
  );

  return (
    <Card style={styles.card}>
      {speedsMps.map((speedMps) => (
        <Figure
          key={speedMps}
          testID="holeshots.liveMilestone"
          label={formatSpeedRange(speedMps, unit)}
          {...describeRunTime(milestones.find((milestone) => milestone.speedMps === speedMps)?.tS)}
          style={styles.figure}
        />
      ))}
      <Figure
        testID="holeshots.bestTime"
        label={translate('holeshots.run.yourBest')}
        {...describeRunTime(bestRun?.durationS)}
        style={styles.figure}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACE.sm, gap: SPACE.sm },
  figure: { flex: 1 },
});
