import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onFill' : 'text';
        return (
          <PressableSurface
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <AppText variant="bodyStrong" color={color} isCentered maxFontSizeMultiplier={1.4}>
              {option.label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACE.xs,
    backgroundColor: colors.tint,
    borderRadius: RADIUS.control,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.thumbnail,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
