import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import type { MediaNote } from '../../lib/model/mediaNote';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { PressableSurface } from '../../ui/PressableSurface';
import { describeNote } from './describeNote';
import { NoteThumbnail } from './NoteThumbnail';

const TILE_SIZE = 52;
const RING_WIDTH = 2;
const CELL_WIDTH = TILE_SIZE + 4 * RING_WIDTH;
const EDGE_PADDING = SPACE.lg - 2 * RING_WIDTH;

interface FilmstripProps {
  notes: readonly MediaNote[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Every note of the trip as a thumbnail, scrolled so that the selected one is in the middle. */
export function Filmstrip({ notes, selectedIndex, onSelect }: FilmstripProps): ReactElement {
  const styles = useStyles();
  const listRef = useRef<FlatList<MediaNote>>(null);
  const { width } = useWindowDimensions();
  const offset = Math.max(0, EDGE_PADDING + (selectedIndex + 0.5) * CELL_WIDTH - width / 2);

  useEffect(() => listRef.current?.scrollToOffset({ offset }), [offset]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={notes}
      extraData={selectedIndex}
      getItemLayout={(_, index) => ({ index, length: CELL_WIDTH, offset: EDGE_PADDING + index * CELL_WIDTH })}
      // The first scroll must wait until there is content to scroll.
      onContentSizeChange={() => listRef.current?.scrollToOffset({ offset, animated: false })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <PressableSurface
          label={describeNote(item)}
          aria-selected={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.cell, index === selectedIndex && styles.selectedCell]}
        >
          <NoteThumbnail note={item} size={TILE_SIZE} />
        </PressableSurface>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexGrow: 0, marginHorizontal: -SPACE.lg },
  content: { paddingHorizontal: EDGE_PADDING },
  cell: {
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.control,
    borderColor: 'transparent',
  },
  selectedCell: { borderColor: colors.text },
}));
