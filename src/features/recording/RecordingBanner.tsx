import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSetting } from '../../hooks/useSetting';
import { describeDistance, joinMeasurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { TONES } from '../../ui/tones';
import { useElapsedTime, useRecording } from './useRecording';
import { useStatusAppearance } from './useStatusAppearance';

const MAX_FONT_SCALE = 1.3;

function BannerFigures(): ReactElement {
  const unit = useSetting('units');
  const elapsedTime = useElapsedTime();
  const distance = useRecording(({ statistics }) =>
    joinMeasurement(describeDistance(statistics.distanceM, unit)),
  );
  return (
    <AppText variant="figureXs" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {elapsedTime} · {distance}
    </AppText>
  );
}

/** The way back to Trip Recording from any tab. */
export function RecordingBanner(): ReactElement | null {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const appearance = useStatusAppearance();
  if (!appearance) return null;

  const { label, tone, icon } = appearance;
  const { content, fill } = TONES[tone];
  return (
    <PressableSurface
      testID="recording.banner"
      label={translate('recording.openTrip', { status: label })}
      onPress={() => navigation.navigate('TripRecording')}
      style={[
        styles.banner,
        {
          backgroundColor: colors[fill],
          paddingLeft: insets.left + SPACE.lg,
          paddingRight: insets.right + SPACE.md,
        },
      ]}
    >
      <Icon name={icon} size={icon === 'circle' ? 13 : 20} color={content} />
      <AppText
        variant="bodyStrong"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {isFocused && <BannerFigures />}
      <Icon name="chevron-up" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  label: { flex: 1 },
});
