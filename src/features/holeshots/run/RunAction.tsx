import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import type { RunState } from '../../../store/holeshots/runState';
import { CONTROL_HEIGHT, SPACE } from '../../../theme/metrics';
import { useTheme } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';

function AnalysisProgress(): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.progress}>
      <ActivityIndicator color={colors.primary} />
      <AppText variant="section" maxFontSizeMultiplier={1.3}>
        {translate('holeshots.run.analyzing')}
      </AppText>
    </View>
  );
}

export function RunAction({ phase, onArm }: { phase: RunState['phase']; onArm: () => void }): ReactElement {
  const { startRun, stopRun } = useRuntime().holeshots;

  // Each phase has its own key, so that a press that began on Go cannot end on Stop.
  if (phase === 'running') {
    return (
      <Button
        key="stop"
        label={translate('holeshots.run.stop')}
        icon="stop"
        variant="destructive"
        size="large"
        onPress={stopRun}
      />
    );
  }
  if (phase === 'finishing' || phase === 'finished') return <AnalysisProgress />;
  if (phase === 'abandoned') {
    return (
      <Button
        key="arm"
        label={translate('holeshots.run.armAgain')}
        icon="refresh"
        variant="primary"
        size="large"
        onPress={onArm}
      />
    );
  }
  return (
    <Button
      key="go"
      label={translate('holeshots.run.go')}
      icon="flag-checkered"
      variant="primary"
      size="large"
      isDisabled={phase !== 'ready'}
      onPress={startRun}
    />
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT.mainAction,
  },
});
