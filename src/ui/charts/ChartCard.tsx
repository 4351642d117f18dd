import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface ChartCardProps {
  title: string;
  /** The value at the cursor, such as "38.6 kn". */
  value?: string;
  /** Follows `value` in muted type, such as "at 2:47 PM". */
  detail?: string;
  children: ReactNode;
}

export function ChartCard({ title, value, detail, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="label" color="mutedText" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <View style={styles.readout}>
          {value !== undefined && (
            <AppText variant="figureXs" maxFontSizeMultiplier={1.3}>
              {value}
            </AppText>
          )}
          {detail !== undefined && (
            <AppText variant="unit" color="mutedText" maxFontSizeMultiplier={1.3}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md, gap: SPACE.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: SPACE.xl,
  },
  readout: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.xs },
});
