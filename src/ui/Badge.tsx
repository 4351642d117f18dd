import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** `circle` is drawn as a status dot. Without an icon the badge is a small tag. */
  icon?: IconName;
  testID?: string;
}

export function Badge({ label, tone, icon, testID }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View testID={testID} style={[styles.badge, !icon && styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={icon === 'circle' ? 11 : 17} color={content} />}
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
  tag: { paddingHorizontal: SPACE.sm, paddingVertical: 2 },
  label: { flexShrink: 1 },
});
