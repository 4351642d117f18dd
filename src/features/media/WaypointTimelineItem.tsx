import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { Trip } from '../../lib/model/trip';
import { selectTiledNotes } from '../../lib/waypoints/noteTiles';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { NUMBER_DISC_SIZE, NumberDisc } from '../../ui/NumberDisc';
import { PressableSurface } from '../../ui/PressableSurface';
import { getWaypointTitle } from '../waypoints/waypointText';
import { describeNote } from './describeNote';
import { NoteThumbnail } from './NoteThumbnail';
import { useWaypointDetails } from './useWaypointDetails';

const TILE_SIZE = 72;
const TILE_GAP = 6;

interface WaypointTimelineItemProps {
  trip: Trip;
  waypoint: WaypointEntry;
  isLast: boolean;
  isSelected: boolean;
  onSelect: (waypointId: string) => void;
}

function TextTile({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.textTile]}>
      <Icon name="format-quote-open" size={20} color="primary" />
      <AppText variant="caption" numberOfLines={3} maxFontSizeMultiplier={1.4} style={styles.excerpt}>
        {text}
      </AppText>
    </View>
  );
}

function NoteTiles({ tripId, notes }: { tripId: string; notes: readonly MediaNote[] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const shownNotes = selectTiledNotes(notes);
  const firstHiddenNote = notes[shownNotes.length];
  const hiddenCount = notes.length - shownNotes.length;
  const openNote = ({ id }: MediaNote): void => navigation.navigate('NoteViewer', { tripId, noteId: id });

  return (
    <View style={styles.tiles}>
      {shownNotes.map((note) => (
        <PressableSurface key={note.id} label={describeNote(note)} onPress={() => openNote(note)}>
          {note.text === null ? (
            <NoteThumbnail note={note} size={TILE_SIZE} />
          ) : (
            <TextTile text={note.text} />
          )}
        </PressableSurface>
      ))}
      {firstHiddenNote && (
        <PressableSurface
          label={translate('playback.timeline.moreNotes', { count: hiddenCount })}
          onPress={() => openNote(firstHiddenNote)}
          style={[styles.tile, styles.overflowTile]}
        >
          <AppText
            variant="figureXs"
            color="primary"
            maxFontSizeMultiplier={1.3}
          >{`+${hiddenCount}`}</AppText>
        </PressableSurface>
      )}
    </View>
  );
}

/** One row of Trip Detail's list. The header selects the waypoint, and a tile opens the viewer. */
export const WaypointTimelineItem = memo(function WaypointTimelineItem({
  trip,
  waypoint,
  isLast,
  isSelected,
  onSelect,
}: WaypointTimelineItemProps): ReactElement {
  const styles = useStyles();
  const { id, number, notes } = waypoint;
  const title = getWaypointTitle(waypoint);
  const details = useWaypointDetails(trip, waypoint);

  return (
    <View style={styles.row} testID="timeline.item">
      {number > 1 && <View style={[styles.connector, styles.connectorAbove]} />}
      {!isLast && <View style={[styles.connector, styles.connectorBelow]} />}
      {isSelected && <View style={styles.selection} />}
      <PressableSurface
        label={
          waypoint.title === ''
            ? `${title}, ${details}`
            : translate('playback.timeline.waypoint', { number, title, details })
        }
        aria-selected={isSelected}
        onPress={() => onSelect(id)}
        style={styles.header}
      >
        <View style={styles.marker}>
          <NumberDisc number={number} variant="waypoint" />
        </View>
        <View style={styles.headerText}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {details}
          </AppText>
        </View>
      </PressableSurface>
      <View style={styles.body}>
        {notes.length > 0 ? (
          <NoteTiles tripId={trip.id} notes={notes} />
        ) : (
          <AppText variant="caption" color="mutedText">
            {translate('playback.timeline.noNotes')}
          </AppText>
        )}
      </View>
    </View>
  );
});

const MARKER_CENTER_Y = CONTROL_HEIGHT.touchTarget / 2;

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: SPACE.sm },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACE.sm,
    right: -SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.waypoint,
    backgroundColor: colors.surface,
  },
  connector: {
    position: 'absolute',
    left: NUMBER_DISC_SIZE / 2 - 1,
    width: 2,
    backgroundColor: colors.border,
  },
  connectorAbove: { top: 0, height: MARKER_CENTER_Y },
  connectorBelow: { top: MARKER_CENTER_Y, bottom: 0 },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  marker: { marginTop: MARKER_CENTER_Y - NUMBER_DISC_SIZE / 2 },
  headerText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
  },
  title: { flexShrink: 1 },
  body: { marginLeft: NUMBER_DISC_SIZE + SPACE.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: { minHeight: TILE_SIZE, borderRadius: RADIUS.thumbnail, backgroundColor: colors.tint },
  textTile: { width: 2 * TILE_SIZE + TILE_GAP, flexDirection: 'row', gap: 2, padding: TILE_GAP },
  excerpt: { flex: 1 },
  overflowTile: { width: TILE_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
