import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useCardStyles().divider} />;
}

/** Also styles a pressable card. */
export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
}));
