import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';

/** Also tells a screen reader, whose focus was on the progress bar that this replaces. */
export function SuccessBadge({ label }: { label: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <View style={styles.row}>
      <Badge tone="good" icon="check" label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
