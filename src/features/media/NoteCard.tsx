import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACE } from '../../theme/metrics';
import { CardBackdrop } from './CardBackdrop';

/** The heights of the bars that lie over a card. */
export interface CardClearance {
  top: number;
  bottom: number;
}

/** Fills its parent and centres a note that has no picture, clear of the bars and the notch. */
export function NoteCard({
  clearance,
  children,
}: {
  clearance: CardClearance;
  children: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  const bounds = { ...clearance, left: insets.left + SPACE.xl, right: insets.right + SPACE.xl };
  return (
    <View style={StyleSheet.absoluteFill}>
      <CardBackdrop />
      <View style={[styles.bounds, bounds]}>
        <View style={styles.column}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { position: 'absolute', alignItems: 'center' },
  column: { flex: 1, justifyContent: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
