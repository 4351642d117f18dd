import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { useIsLandscape } from '../../ui/windowSizeHooks';

/** Two panes, stacked when upright and side by side in landscape. */
export function PanePair({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const isLandscape = useIsLandscape();
  const paneStyle = [styles.stack, isLandscape && styles.column];
  return (
    <View style={[styles.stack, isLandscape && styles.row]}>
      <View style={paneStyle}>{first}</View>
      <View style={paneStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
