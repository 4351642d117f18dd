import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/Badge';
import { useAnnouncement } from '../../ui/useAnnouncement';

/** Also tells a screen reader, whose focus was on the progress bar that this replaces. */
export function SuccessBadge({ label }: { label: string }): ReactElement {
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <Badge tone="good" icon="check" label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
