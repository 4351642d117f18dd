import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { CONTROL_HEIGHT, SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { NumberDisc } from '../../ui/NumberDisc';
import { PressableSurface } from '../../ui/PressableSurface';
import { bindUnits } from '../media/bindUnits';
import { NoteThumbnail } from '../media/NoteThumbnail';
import { useWaypointDetails } from '../media/useWaypointDetails';
import { MoveButtons } from './MoveButtons';
import { getWaypointTitle } from './waypointText';

const THUMBNAIL_SIZE = CONTROL_HEIGHT.touchTarget;
const MAX_THUMBNAIL_COUNT = 6;

interface WaypointCardProps {
  trip: Trip;
  waypoint: WaypointEntry;
  waypointCount: number;
  onOpen: (ref: WaypointRef) => void;
  onDelete: (ref: WaypointRef) => void;
}

export const WaypointCard = memo(function WaypointCard(props: WaypointCardProps): ReactElement {
  const { trip, waypoint, waypointCount, onOpen, onDelete } = props;
  const { state, moveWaypoint } = useRuntime().waypoints;
  const { id, number, notes } = waypoint;
  const ref = { tripId: trip.id, waypointId: id };
  const name = getWaypointTitle(waypoint);
  const details = useWaypointDetails(trip, waypoint);
  const hasFailure = useStore(state, ({ contentByTripId }) =>
    contentByTripId[trip.id]?.attachments.some(({ waypointId, failure }) => waypointId === id && failure),
  );
  const caption =
    notes.length === 0 ? details : `${details} · ${translate('common.noteCount', { count: notes.length })}`;

  return (
    <Card style={styles.card} testID="waypoint.card">
      <PressableSurface
        label={translate('capture.note.edit', { name })}
        accessibilityHint={caption}
        onPress={() => onOpen(ref)}
        style={styles.header}
      >
        <NumberDisc number={number} variant="waypoint" />
        <View style={styles.titles}>
          <AppText variant="section">{name}</AppText>
          <AppText variant="caption" color="mutedText">
            {bindUnits(caption)}
          </AppText>
          {hasFailure && (
            <AppText variant="captionStrong" color="poor">
              {translate('capture.edit.needsAttention')}
            </AppText>
          )}
        </View>
        <View style={styles.editIcon}>
          <Icon name="pencil-outline" color="primary" />
        </View>
      </PressableSurface>
      <View style={styles.footer}>
        <Pressable aria-hidden accessible={false} onPress={() => onOpen(ref)} style={styles.thumbnails}>
          {notes.slice(0, MAX_THUMBNAIL_COUNT).map((note) => (
            <NoteThumbnail key={note.id} note={note} size={THUMBNAIL_SIZE} />
          ))}
          {notes.length === 0 && (
            <AppText variant="caption" color="mutedText" maxFontSizeMultiplier={1} style={styles.emptyText}>
              {translate('capture.sheet.noNotes')}
            </AppText>
          )}
        </Pressable>
        <MoveButtons
          name={name}
          position={number}
          total={waypointCount}
          onMove={(direction) => moveWaypoint(ref, direction)}
        />
        <IconButton
          label={translate('capture.note.delete', { name })}
          icon="trash-can-outline"
          color="poor"
          onPress={() => onDelete(ref)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: SPACE.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  titles: { flex: 1 },
  editIcon: { paddingRight: SPACE.md },
  footer: { flexDirection: 'row', gap: SPACE.xs },
  // Thumbnails that do not fit wrap onto a second row, which is clipped.
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: SPACE.xs,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
  },
  emptyText: { lineHeight: THUMBNAIL_SIZE },
});
