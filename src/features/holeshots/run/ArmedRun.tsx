import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useScreenAwake } from '../../../hooks/useScreenAwake';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { selectDialScaleMps } from '../../../lib/holeshot/target';
import { SPACE } from '../../../theme/metrics';
import { ScreenLayout } from '../../../ui/ScreenLayout';
import { useIsLandscape } from '../../../ui/windowSizeHooks';
import { GpsBadge } from '../../gauges/GpsBadge';
import { SpeedDial } from '../../gauges/SpeedDial';
import { useLiveSensors } from '../../gauges/useLiveSensors';
import { useTargetSpeedMps } from '../useHoleshots';
import { RunAction } from './RunAction';
import { RunBanner } from './RunBanner';
import { RunMilestones } from './RunMilestones';
import { RunTimer } from './RunTimer';
import { useArmedRun } from './useArmedRun';

/** A shorter window gets a smaller banner and timer, so that the whole run stays in view. */
const MIN_REGULAR_HEIGHT = 740;

export function ArmedRun(): ReactElement {
  const navigation = useNavigation();
  const { runState, armRun } = useArmedRun();
  const isLandscape = useIsLandscape();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const fullScaleMps = selectDialScaleMps(useTargetSpeedMps(), useSetting('units'));
  useLiveSensors();
  useScreenAwake('holeshot', true);

  const banner = <RunBanner runState={runState} isCompact={isCompact} />;
  const dial = <SpeedDial fullScaleMps={fullScaleMps} style={styles.dial} />;
  const timer = <RunTimer runState={runState} isCompact={isCompact} />;
  const milestones = <RunMilestones runState={runState} />;
  const action = <RunAction phase={runState.phase} onArm={armRun} />;

  return (
    <ScreenLayout
      testID="holeshots.run"
      title={translate('holeshots.run.title')}
      onBack={navigation.goBack}
      headerAction={<GpsBadge />}
      isFullWidth={isLandscape}
      footer={!isLandscape && action}
    >
      {isLandscape ? (
        <View style={styles.columns}>
          <View style={styles.column}>{dial}</View>
          <View style={styles.column}>
            {banner}
            {timer}
            {milestones}
            {action}
          </View>
        </View>
      ) : (
        <View style={styles.stack}>
          {banner}
          {dial}
          {timer}
          {milestones}
        </View>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1, gap: SPACE.xs },
  columns: { flexGrow: 1, flexDirection: 'row', gap: SPACE.lg },
  column: { flex: 1, justifyContent: 'center', gap: SPACE.sm },
  dial: { flexGrow: 1, marginTop: SPACE.xs },
});
