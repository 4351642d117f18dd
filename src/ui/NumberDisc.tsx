import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';

export const NUMBER_DISC_SIZE = 30;

const VARIANTS = {
  waypoint: { fill: 'waypoint', content: 'onFill' },
  step: { fill: 'tint', content: 'primary' },
} as const;

/** The number of a waypoint, or of a step in a guide. */
export function NumberDisc({
  number,
  variant,
}: {
  number: number;
  variant: keyof typeof VARIANTS;
}): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];
  return (
    <View style={[styles.disc, { backgroundColor: colors[fill] }]}>
      <AppText variant="captionStrong" color={content} maxFontSizeMultiplier={1.1}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: NUMBER_DISC_SIZE,
    height: NUMBER_DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
