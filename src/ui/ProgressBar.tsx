import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clampValue } from '../lib/math/clamp';
import { RADIUS } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

/** `fraction` is in [0, 1]. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 10,
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
