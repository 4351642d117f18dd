import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { getPitchDirection, getRollDirection } from './attitudeText';
import { getSeaColors } from './boat/materials';
import { BoatView } from './BoatView';
import { useAttitudeAngle } from './useAttitudeAngle';
import { useFigureScale } from './gaugeSizes';

const MIN_PICTURE_HEIGHT = { portrait: 96, landscape: 48 };

/** `width` holds the longest figure, so that the row keeps its layout as the readings change. */
const AXES = {
  rollDeg: { labelKey: 'dashboard.attitude.roll', getDirection: getRollDirection, width: 68 },
  pitchDeg: { labelKey: 'dashboard.attitude.pitch', getDirection: getPitchDirection, width: 100 },
} as const;

function AngleFigure({ axis }: { axis: keyof typeof AXES }): ReactElement {
  const { labelKey, getDirection, width } = AXES[axis];
  const angleDeg = useAttitudeAngle(axis);
  const figureScale = useFigureScale();
  return (
    <Figure
      testID={`gauges.${axis}`}
      style={{ flexGrow: 1, flexBasis: width * figureScale }}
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
  if (!isLevelEstimated) return null;
  return (
    <View style={styles.tag}>
      <Badge tone="fair" label={translate('dashboard.attitude.notCalibrated')} />
    </View>
  );
}

function MissingSensorNote(): ReactElement {
  return (
    <View style={styles.note}>
      <AppText variant="bodyStrong">{translate('dashboard.attitude.noSensorTitle')}</AppText>
      <AppText variant="caption" color="mutedText">
        {translate('dashboard.attitude.noSensorMessage')}
      </AppText>
    </View>
  );
}

export function AttitudeCard({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const isAvailable = useStore(useRuntime().motion.state, (state) => state.isAvailable);
  const { sky } = getSeaColors(useTheme().isDark);
  const minHeight = MIN_PICTURE_HEIGHT[useIsLandscape() ? 'landscape' : 'portrait'];
  return (
    <Card style={[styles.card, style]}>
      <View style={[styles.picture, { minHeight, backgroundColor: sky }]}>
        <BoatView />
        <CalibrationTag />
      </View>
      {isAvailable ? (
        <View style={styles.readout}>
          <AngleFigure axis="rollDeg" />
          <AngleFigure axis="pitchDeg" />
          <CalibrateButton />
        </View>
      ) : (
        <MissingSensorNote />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  picture: { flexGrow: 1 },
  tag: { position: 'absolute', top: SPACE.sm, left: SPACE.sm },
  readout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  calibrateButton: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  note: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
