import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { clampValue } from '../../lib/math/clamp';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { getPitchDirection, getRollDirection } from './attitudeText';
import { BoatDrawing } from './boat/BoatDrawing';
import { BoatView } from './BoatView';
import { useAttitudeAngle } from './useAttitudeAngle';

/** Fixed, so that a changing figure never resizes the canvas. */
const READOUT_WIDTH = 132;
const MAX_READOUT_SCALE = 1.3;

const AXES = {
  rollDeg: { labelKey: 'dashboard.attitude.roll', getDirection: getRollDirection },
  pitchDeg: { labelKey: 'dashboard.attitude.pitch', getDirection: getPitchDirection },
} as const;

function AngleFigure({ axis }: { axis: keyof typeof AXES }): ReactElement {
  const { labelKey, getDirection } = AXES[axis];
  const angleDeg = useAttitudeAngle(axis);
  return (
    <Figure
      testID={`gauges.${axis}`}
      label={translate(labelKey)}
      value={angleDeg === null ? translate('common.noValue') : `${Math.abs(angleDeg)}°`}
      unit={angleDeg === null ? undefined : translate(`dashboard.attitude.${getDirection(angleDeg)}`)}
    />
  );
}

function CalibrateButton(): ReactElement {
  const { motion } = useRuntime();
  const showToast = useToast();
  const showFailure = useFailureToast('settings.saveFailed');
  const hasAttitude = useStore(motion.state, ({ attitude }) => attitude !== null);
  const showSuccess = (): void =>
    showToast({ kind: 'success', message: translate('dashboard.attitude.calibrated') });
  return (
    <Button
      label={translate('dashboard.attitude.calibrate')}
      size="compact"
      isDisabled={!hasAttitude}
      onPress={() => void motion.calibrateLevel().then(showSuccess, showFailure)}
      style={styles.calibrateButton}
    />
  );
}

function CalibrationTag(): ReactElement | null {
  const isLevelEstimated = useStore(useRuntime().motion.state, (state) => state.isLevelEstimated);
  return isLevelEstimated ? (
    <Badge tone="fair" label={translate('dashboard.attitude.notCalibrated')} />
  ) : null;
}

export function AttitudeCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const isAvailable = useStore(useRuntime().motion.state, (state) => state.isAvailable);
  const { fontScale } = useWindowDimensions();
  const readoutStyle = [
    styles.readout,
    { width: READOUT_WIDTH * clampValue(fontScale, 1, MAX_READOUT_SCALE) },
  ];

  if (!isAvailable) {
    return (
      <Card style={[styles.card, style]}>
        <View aria-hidden style={styles.boat}>
          <View style={StyleSheet.absoluteFill}>
            <BoatDrawing rollDeg={0} pitchDeg={0} />
          </View>
        </View>
        <View style={readoutStyle}>
          <AppText variant="bodyStrong">{translate('dashboard.attitude.noSensorTitle')}</AppText>
          <AppText variant="caption" color="mutedText">
            {translate('dashboard.attitude.noSensorMessage')}
          </AppText>
        </View>
      </Card>
    );
  }

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.boat}>
        <BoatView />
        <CalibrationTag />
      </View>
      <View style={readoutStyle}>
        <AngleFigure axis="rollDeg" />
        <AngleFigure axis="pitchDeg" />
        <CalibrateButton />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: SPACE.sm, paddingRight: SPACE.md, gap: SPACE.sm },
  boat: { flex: 1, minHeight: 140, alignItems: 'flex-start' },
  readout: { justifyContent: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  calibrateButton: { paddingHorizontal: SPACE.xs },
});
