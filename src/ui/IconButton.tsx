import type { ReactElement } from 'react';

import { CONTROL_HEIGHT, RADIUS } from '../theme/metrics';
import type { ColorRole } from '../theme/palettes';
import { createThemedStyles } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  onLongPress?: () => void;
  onPressOut?: () => void;
  variant?: 'framed' | 'plain';
  color?: ColorRole;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({ icon, variant = 'framed', color, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface style={[styles.button, variant === 'framed' && styles.frame]} {...props}>
      <Icon name={icon} color={color} />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: CONTROL_HEIGHT.touchTarget,
    height: CONTROL_HEIGHT.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  frame: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
}));
