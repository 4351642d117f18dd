import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorRole } from '../theme/palettes';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../theme/textStyles';
import { useTheme } from '../theme/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
