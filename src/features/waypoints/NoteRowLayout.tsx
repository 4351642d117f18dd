import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';

export const NOTE_TILE_SIZE = CONTROL_HEIGHT.mainAction;

/** Stands in for the thumbnail of something that is not a note, or not yet. */
export function OutlineTile({ children }: { children: ReactNode }): ReactElement {
  return <View style={useNoteRowStyles().outlineTile}>{children}</View>;
}

export function NoteRowText({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <View style={useNoteRowStyles().text}>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="mutedText" numberOfLines={2}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

export const useNoteRowStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1 },
  outlineTile: {
    width: NOTE_TILE_SIZE,
    height: NOTE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.thumbnail,
  },
}));
