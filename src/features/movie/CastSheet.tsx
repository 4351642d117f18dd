import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate, type MessageKey } from '../../i18n/translate';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useNativeViews } from '../../ui/nativeViews';
import { Sheet } from '../../ui/Sheet';
import { StepList } from '../../ui/StepList';

const STEP_KEYS: Record<'ios' | 'android', MessageKey[]> = {
  ios: [
    'playback.cast.ios.openControlCentre',
    'playback.cast.ios.chooseTelevision',
    'playback.cast.turnPhone',
  ],
  android: [
    'playback.cast.android.openQuickSettings',
    'playback.cast.android.chooseTelevision',
    'playback.cast.turnPhone',
  ],
};

function AirPlayCard(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { CastButton } = useNativeViews();
  return (
    <Card style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{translate('playback.cast.ios.airPlay')}</AppText>
        <AppText variant="caption" color="mutedText">
          {translate('playback.cast.ios.airPlayHint')}
        </AppText>
      </View>
      <View style={styles.pickerFrame}>
        <CastButton
          label={translate('playback.cast.ios.airPlay')}
          color={colors.primary}
          activeColor={colors.good}
          size={CONTROL_HEIGHT.button}
        />
      </View>
    </Card>
  );
}

/** The steps for mirroring the screen. Android shows them only when its cast settings do not open. */
export function CastSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }): ReactElement {
  const { platform } = useRuntime().services.system;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate('playback.cast.title')}>
      <AppText color="mutedText">{translate(`playback.cast.${platform}.intro`)}</AppText>
      <StepList steps={STEP_KEYS[platform].map((stepKey) => translate(stepKey))} />
      {platform === 'ios' && <AirPlayCard />}
      <Button label={translate('common.done')} variant="primary" onPress={onClose} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  pickerFrame: { borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS.control },
}));
