import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACE } from '../theme/metrics';
import type { FigureVariant } from '../theme/textStyles';
import { AppText } from './AppText';

interface FigureProps {
  label?: string;
  value: string;
  unit?: string;
  variant?: FigureVariant;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Identifies the value's text. */
  testID?: string;
}

/** An uppercase label over heavy tabular digits and a muted unit, read aloud as one phrase. */
export function Figure({
  label,
  value,
  unit,
  variant = 'figureSm',
  isCentered,
  style,
  testID,
}: FigureProps): ReactElement {
  const isLarge = variant === 'figureLg' || variant === 'figureXl';
  return (
    <View accessible style={[isCentered && styles.centered, style]}>
      {label !== undefined && (
        <AppText variant="label" color="mutedText" isCentered={isCentered} maxFontSizeMultiplier={1.4}>
          {label}
        </AppText>
      )}
      <View style={styles.valueRow}>
        <AppText variant={variant} testID={testID}>
          {value}
        </AppText>
        {unit !== undefined && (
          <AppText
            variant={isLarge ? 'heading' : 'unit'}
            color="mutedText"
            maxFontSizeMultiplier={isLarge ? 1 : 1.3}
          >
            {unit}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
