import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { translate } from '../../i18n/translate';
import { convertSettingToTarget, convertTargetToSetting, getTargetRange } from '../../lib/holeshot/target';
import { SPACE } from '../../theme/metrics';
import { Figure } from '../../ui/Figure';
import { IconButton } from '../../ui/IconButton';
import { ControlRow } from '../../ui/ListRow';

const REPEAT_INTERVAL_MS = 110;

export function HoleshotTargetRow(): ReactElement {
  const unit = useSetting('units');
  const target = convertSettingToTarget(useSetting('defaultTargetKmh'), unit);
  const updateSettings = useUpdateSettings();
  const [heldStep, setHeldStep] = useState<number | null>(null);
  const { fontScale } = useWindowDimensions();
  const { min, max } = getTargetRange(unit);

  const canStep = (step: number): boolean => target + step >= min && target + step <= max;
  const stepTarget = (step: number): void =>
    updateSettings({ defaultTargetKmh: convertTargetToSetting(target + step, unit) });

  // Each step renders again, which schedules the next one for as long as the button is held.
  useEffect(() => {
    if (heldStep === null) return;
    const repeatStep = (): void => (canStep(heldStep) ? stepTarget(heldStep) : setHeldStep(null));
    const timerId = setTimeout(repeatStep, REPEAT_INTERVAL_MS);
    return () => clearTimeout(timerId);
  });

  const getStepProps = (step: number) => ({
    isDisabled: !canStep(step),
    onPress: () => stepTarget(step),
    onLongPress: () => setHeldStep(step),
    onPressOut: () => setHeldStep(null),
  });

  return (
    <ControlRow icon="timer-outline" title={translate('holeshots.target.title')}>
      <View style={styles.stepper}>
        <IconButton label={translate('holeshots.target.decrease')} icon="minus" {...getStepProps(-1)} />
        <Figure
          testID="holeshots.target"
          value={String(target)}
          unit={translate(`common.speedUnit.${unit}`)}
          variant="figureXs"
          isCentered
          style={[styles.value, { paddingHorizontal: SPACE.xs * fontScale }]}
        />
        <IconButton label={translate('holeshots.target.increase')} icon="plus" {...getStepProps(1)} />
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 64 },
});
