import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import type { ColorRole } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANTS = {
  primary: { fill: 'primary', outline: 'primary', content: 'onFill' },
  secondary: { fill: 'surface', outline: 'outline', content: 'text' },
  destructive: { fill: 'surface', outline: 'poor', content: 'poor' },
  link: { fill: null, outline: null, content: 'primary' },
} satisfies Record<string, { fill: ColorRole | null; outline: ColorRole | null; content: ColorRole }>;

/** Not faded, since the label of a disabled button can say what to do first. */
const DISABLED_COLORS = { fill: 'border', outline: 'border', content: 'mutedText' } as const;

const SIZES = {
  compact: { minHeight: CONTROL_HEIGHT.touchTarget, text: 'bodyStrong', iconSize: 20 },
  regular: { minHeight: CONTROL_HEIGHT.button, text: 'section', iconSize: 22 },
  large: { minHeight: CONTROL_HEIGHT.mainAction, text: 'section', iconSize: 26 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces `label` for a screen reader. */
  'aria-label'?: string;
  testID?: string;
}

export function Button({
  label,
  variant = 'secondary',
  size = 'regular',
  icon,
  isDisabled,
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, outline, content } = isDisabled && variant !== 'link' ? DISABLED_COLORS : VARIANTS[variant];
  const { minHeight, text, iconSize } = SIZES[size];
  const frameStyle = fill && [styles.frame, { backgroundColor: colors[fill], borderColor: colors[outline] }];

  return (
    <PressableSurface
      label={label}
      isDisabled={isDisabled || isBusy}
      isFaded={isBusy || (isDisabled && variant === 'link')}
      aria-busy={isBusy}
      style={[styles.button, { minHeight }, frameStyle, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={iconSize} color={content} />}
      <AppText variant={text} color={content} isCentered style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  frame: {
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  label: { flexShrink: 1 },
});
