import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { Trip } from '../../lib/model/trip';
import type { TextDraft } from '../../lib/waypoints/textDraft';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { PressableSurface } from '../../ui/PressableSurface';
import { useConfirm } from '../../ui/SheetHost';
import { bindUnits } from '../media/bindUnits';
import { describeNote, formatMediaDuration } from '../media/describeNote';
import { NoteThumbnail } from '../media/NoteThumbnail';
import { VoiceMemoPlayer } from '../media/VoiceMemoPlayer';
import { NOTE_TILE_SIZE, NoteRowText, OutlineTile, useNoteRowStyles } from './NoteRowLayout';
import { useWaypointFailure } from './useWaypointFailure';

interface NoteRowProps {
  trip: Trip;
  note: MediaNote;
  hasDraft: boolean;
  /** The row then has no room for a voice memo's player. */
  isNarrow: boolean;
  onOpen: () => void;
  /** The row's buttons. */
  children: ReactNode;
}

export function NoteRow({ trip, note, hasDraft, isNarrow, onOpen, children }: NoteRowProps): ReactElement {
  const styles = useNoteRowStyles();
  const { formatDate } = useRuntime();
  const isText = note.kind === 'text';

  /** A note that joined the trip on another day shows its date. */
  function formatCreationTime(): string {
    const formatDay = (instant: string): string => formatDate(instant, trip.utcOffsetMinutes, 'dayMonth');
    const day = formatDay(note.createdAt);
    return day === formatDay(trip.startedAt)
      ? formatDate(note.createdAt, trip.utcOffsetMinutes, 'time')
      : day;
  }

  function formatCaption(): string {
    if (isText) return translate(hasDraft ? 'capture.note.unsavedChanges' : 'capture.note.editableText');
    const detail = note.durationS === null ? formatCreationTime() : formatMediaDuration(note.durationS);
    return bindUnits(`${detail} · ${formatFileSize(note.sizeBytes)}`);
  }

  return (
    <View style={styles.row} testID="note.row">
      {note.kind === 'audio' && !isNarrow ? (
        <VoiceMemoPlayer note={note} />
      ) : (
        <PressableSurface
          label={translate(isText ? 'capture.note.edit' : 'capture.note.view', { name: describeNote(note) })}
          onPress={onOpen}
          style={styles.content}
        >
          <NoteThumbnail note={note} size={NOTE_TILE_SIZE} />
          <NoteRowText
            title={note.text ?? translate(`playback.kind.${note.kind}`)}
            caption={formatCaption()}
          />
        </PressableSurface>
      )}
      {children}
    </View>
  );
}

/** Takes the deleted note's row, so that a second tap lands on Undo and not on another note's button. */
export function DeletedNoteRow({ tripId, note }: { tripId: string; note: MediaNote }): ReactElement {
  const styles = useNoteRowStyles();
  const { restoreNote } = useRuntime().waypoints;
  const showFailure = useWaypointFailure();
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <OutlineTile>
          <Icon name="trash-can-outline" color="mutedText" />
        </OutlineTile>
        <NoteRowText
          title={translate('capture.note.deleted', { kind: translate(`playback.kind.${note.kind}`) })}
        />
      </View>
      <Button
        label={translate('common.undo')}
        icon="undo"
        size="compact"
        onPress={() => void restoreNote(tripId, note.id).catch(showFailure)}
      />
    </View>
  );
}

interface DraftRowProps {
  tripId: string;
  draft: TextDraft;
  onOpen: () => void;
}

export function DraftRow({ tripId, draft, onOpen }: DraftRowProps): ReactElement {
  const styles = useNoteRowStyles();
  const { discardDraft } = useRuntime().waypoints;
  const requestConfirmation = useConfirm();
  const showFailure = useWaypointFailure();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: translate('capture.text.discardTitle'),
      message: translate('capture.text.discardMessage'),
      confirmLabel: translate('capture.attachment.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardDraft(tripId, draft.id);
  }

  return (
    <View style={styles.row}>
      <PressableSurface
        label={translate('capture.text.continueDraft')}
        onPress={onOpen}
        style={styles.content}
      >
        <OutlineTile>
          <Icon name="pencil-outline" color="primary" />
        </OutlineTile>
        <NoteRowText title={draft.text.trim()} caption={translate('capture.text.draft')} />
      </PressableSurface>
      <IconButton
        label={translate('capture.text.discardDraft')}
        icon="trash-can-outline"
        variant="plain"
        color="mutedText"
        onPress={() => void confirmDiscard().catch(showFailure)}
      />
    </View>
  );
}
