import type { ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { NoteThumbnail } from '../media/NoteThumbnail';

const TILE_SIZE = 48;
const MAX_TILE_COUNT = 5;
/** Aligns the tiles with the text of the row above, past its icon. */
const INDENT = 24 + SPACE.md;

/** Decorative: the row above it counts the notes. */
export function NoteStrip({ notes }: { notes: readonly MediaNote[] }): ReactElement {
  const styles = useStyles();
  const shownNotes = notes.length > MAX_TILE_COUNT ? notes.slice(0, MAX_TILE_COUNT - 1) : notes;
  const hiddenCount = notes.length - shownNotes.length;
  return (
    <View aria-hidden style={styles.row}>
      {shownNotes.map((note) => (
        <NoteThumbnail key={note.id} note={note} size={TILE_SIZE} />
      ))}
      {hiddenCount > 0 && (
        <View style={styles.countTile}>
          <AppText variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
            {translate('sharing.share.moreNotes', { count: hiddenCount })}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.xs,
    paddingLeft: INDENT,
    paddingBottom: SPACE.md,
  },
  countTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.tint,
  },
}));
