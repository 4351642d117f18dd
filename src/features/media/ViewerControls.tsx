import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { useIsLandscape, useIsShortWindow } from '../../ui/windowSizeHooks';
import { Filmstrip } from './Filmstrip';

interface ViewerControlsProps {
  notes: readonly MediaNote[];
  noteIndex: number;
  caption: ReactElement;
  /** The control of the current note, if it has one. */
  noteControl: ReactNode;
  onSelect: (noteIndex: number) => void;
}

/** The content of the viewer's bottom bar. Its buttons are the alternative to swiping. */
export function ViewerControls({
  notes,
  noteIndex,
  caption,
  noteControl,
  onSelect,
}: ViewerControlsProps): ReactElement {
  const isLandscape = useIsLandscape();
  const isCompact = useIsShortWindow();
  return (
    <View style={styles.controls}>
      {!isLandscape && noteControl}
      <View style={styles.row}>
        {caption}
        {isLandscape && noteControl && <View style={styles.inlineControl}>{noteControl}</View>}
        <IconButton
          label={translate('playback.previous')}
          icon="chevron-left"
          isDisabled={noteIndex === 0}
          onPress={() => onSelect(noteIndex - 1)}
        />
        <IconButton
          label={translate('playback.next')}
          icon="chevron-right"
          isDisabled={noteIndex === notes.length - 1}
          onPress={() => onSelect(noteIndex + 1)}
        />
      </View>
      {!isLandscape && !isCompact && notes.length > 1 && (
        <Filmstrip notes={notes} selectedIndex={noteIndex} onSelect={onSelect} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, pointerEvents: 'box-none' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, pointerEvents: 'box-none' },
  inlineControl: { flex: 1.5, marginRight: SPACE.md },
});
