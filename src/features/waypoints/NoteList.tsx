import { Fragment, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import type { Trip } from '../../lib/model/trip';
import { sortByOrder } from '../../lib/waypoints/ordering';
import type { TextDraft } from '../../lib/waypoints/textDraft';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { IconButton } from '../../ui/IconButton';
import { describeNote } from '../media/describeNote';
import { MoveButtons } from './MoveButtons';
import { DeletedNoteRow, DraftRow, NoteRow } from './NoteRow';
import type { UnsavedContent } from './useUnsavedContent';
import { useWaypointFailure } from './useWaypointFailure';

interface NoteListProps {
  trip: Trip;
  waypoint: WaypointEntry;
  unsavedContent: UnsavedContent;
  /** Rows then have move buttons in place of the delete button. */
  isReordering: boolean;
  onViewNote: (noteId: string) => void;
  onEditText: (draft: TextDraft) => void;
}

export function NoteList({
  trip,
  waypoint,
  unsavedContent,
  isReordering,
  onViewNote,
  onEditText,
}: NoteListProps): ReactElement {
  const { deleteNote, moveNote } = useRuntime().waypoints;
  const { drafts, deletedNotes } = unsavedContent;
  const showFailure = useWaypointFailure();
  const { notes } = waypoint;
  const ref = { tripId: trip.id, waypointId: waypoint.id };

  function deleteAndAnnounce({ id, kind }: MediaNote): void {
    const announcement = translate('capture.note.deleted', { kind: translate(`playback.kind.${kind}`) });
    deleteNote(ref, id).then(() => AccessibilityInfo.announceForAccessibility(announcement), showFailure);
  }

  function renderNote(note: MediaNote): ReactElement {
    const { id, waypointId, text } = note;
    const position = notes.indexOf(note) + 1;
    if (position === 0) return <DeletedNoteRow key={id} tripId={trip.id} note={note} />;

    const name = describeNote(note);
    const draft = drafts.find((item) => item.id === id);
    const openNote = (): void =>
      text === null ? onViewNote(id) : onEditText(draft ?? { id, waypointId, text });
    return (
      <Fragment key={id}>
        <NoteRow
          trip={trip}
          note={note}
          hasDraft={draft !== undefined}
          isNarrow={isReordering}
          onOpen={openNote}
        >
          {isReordering ? (
            <MoveButtons
              name={name}
              position={position}
              total={notes.length}
              onMove={(direction) => moveNote(ref, id, direction)}
            />
          ) : (
            <IconButton
              label={translate('capture.note.delete', { name })}
              icon="trash-can-outline"
              variant="plain"
              color="mutedText"
              onPress={() => deleteAndAnnounce(note)}
            />
          )}
        </NoteRow>
        {draft && !isReordering && <DraftRow tripId={trip.id} draft={draft} onOpen={openNote} />}
      </Fragment>
    );
  }

  return <>{(isReordering ? notes : sortByOrder([...notes, ...deletedNotes])).map(renderNote)}</>;
}
