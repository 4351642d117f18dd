import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT } from '../theme/metrics';

interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'disabled'> {
  label: string;
  isDisabled?: boolean;
  /** Defaults to `isDisabled`. */
  isFaded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a minimum touch target and pressed feedback. */
export function PressableSurface({
  label,
  isDisabled = false,
  isFaded = isDisabled,
  style,
  ...props
}: PressableSurfaceProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, isFaded && styles.faded]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minHeight: CONTROL_HEIGHT.touchTarget, minWidth: CONTROL_HEIGHT.touchTarget },
  pressed: { opacity: 0.7 },
  faded: { opacity: 0.45 },
});
