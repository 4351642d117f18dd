import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { MAX_WAYPOINT_TITLE_LENGTH } from '../../lib/model/waypoint';
import type { TextDraft } from '../../lib/waypoints/textDraft';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import type { PickerChoice } from '../../store/waypoints/pickerCapture';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { AccessNotice } from './AccessNotice';
import { AttachmentTiles } from './AttachmentTiles';
import { NoteList } from './NoteList';
import { DraftRow } from './NoteRow';
import { NotesHeading } from './NotesHeading';
import { PendingAttachments } from './PendingAttachments';
import { TextNoteEditor } from './TextNoteEditor';
import { useAutosavedText } from './useAutosavedText';
import { useCaptureAccess } from './useCaptureAccess';
import type { UnsavedContent } from './useUnsavedContent';
import { useVoiceMemoControl } from './useVoiceMemoControl';
import { useWaypointFailure } from './useWaypointFailure';
import { VoiceMemoPanel } from './VoiceMemoPanel';

/** In dp at the default font size. In a shorter window the voice memo panel needs the title field's space. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 760;

export interface WaypointFormProps {
  trip: Trip;
  waypoint: WaypointEntry;
  /** A prop like `waypoint`, since the sheet's portal delivers props one render after a store's change. */
  unsavedContent: UnsavedContent;
  onClose: () => void;
  onViewNote: (noteId: string) => void;
  onDelete: () => void;
  /** May be called after the form has unmounted. */
  onOutcomes: (outcomes: AttachmentOutcome[]) => void;
}

/** The content of the Waypoint Sheet. The text editor and the voice memo panel take the list's space. */
export function WaypointForm(props: WaypointFormProps): ReactElement {
  const { trip, waypoint, unsavedContent, onClose, onViewNote, onDelete, onOutcomes } = props;
  const { waypoints, services } = useRuntime();
  const ref = { tripId: trip.id, waypointId: waypoint.id };
  const showFailure = useWaypointFailure();
  const access = useCaptureAccess();
  const voice = useVoiceMemoControl(ref, onOutcomes);
  const { drafts, attachments, deletedNotes } = unsavedContent;
  const [title, setTitle] = useAutosavedText(waypoint.title, (text) => waypoints.renameWaypoint(ref, text));
  const [editedDraft, setEditedDraft] = useState<TextDraft | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const isLandscape = useIsLandscape();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_FULL_PANEL_WINDOW_HEIGHT;

  const { notes } = waypoint;
  const newDraft = drafts.find((draft) => ![...notes, ...deletedNotes].some(({ id }) => id === draft.id));
  const isEmpty = notes.length + drafts.length + attachments.length + deletedNotes.length === 0;

  function pickMedia(choice: PickerChoice): void {
    Keyboard.dismiss();
    waypoints.pickMedia(ref, choice).then(onOutcomes, showFailure);
  }

  function writeText(): void {
    setEditedDraft(newDraft ?? { id: services.system.createId(), waypointId: waypoint.id, text: '' });
  }

  function renderActions(): ReactElement {
    const primaryProps = { variant: 'primary', style: styles.primaryAction } as const;
    if (isReordering) {
      return (
        <Button
          label={translate('capture.sheet.finishReorder')}
          onPress={() => setIsReordering(false)}
          {...primaryProps}
        />
      );
    }
    return (
      <>
        {isEmpty && (
          <Button
            label={translate('common.delete')}
            icon="trash-can-outline"
            variant="destructive"
            onPress={onDelete}
          />
        )}
        {notes.length > 1 && trip.status === 'saved' && (
          <Button
            label={translate('capture.sheet.reorder')}
            icon="swap-vertical"
            onPress={() => setIsReordering(true)}
          />
        )}
        <Button label={translate('common.done')} onPress={onClose} {...primaryProps} />
      </>
    );
  }

  if (editedDraft) {
    return (
      <TextNoteEditor tripId={trip.id} initialDraft={editedDraft} onClose={() => setEditedDraft(null)} />
    );
  }

  return (
    <>
      {!(voice.mode && isCompact) && (
        <TextField
          label={translate('capture.sheet.titleLabel')}
          isLabelHidden
          placeholder={translate('capture.sheet.titlePlaceholder')}
          value={title}
          onChangeText={setTitle}
          maxCharacterCount={MAX_WAYPOINT_TITLE_LENGTH}
          returnKeyType="done"
        />
      )}
      <AttachmentTiles
        access={access}
        isCollapsed={voice.mode !== null}
        onOpenCamera={pickMedia}
        voiceHandlers={voice.handlers}
        onWriteText={writeText}
      />
      {voice.mode ? (
        <VoiceMemoPanel mode={voice.mode} control={voice} isCompact={isCompact} />
      ) : (
        <>
          <AccessNotice access={access} />
          <NotesHeading count={notes.length} onOpenLibrary={() => pickMedia('library')} />
          {isEmpty && !isLandscape && (
            <AppText color="mutedText">{translate('capture.sheet.noNotesHint')}</AppText>
          )}
          <PendingAttachments tripId={trip.id} attachments={attachments} />
          {newDraft && <DraftRow tripId={trip.id} draft={newDraft} onOpen={writeText} />}
          <NoteList
            trip={trip}
            waypoint={waypoint}
            unsavedContent={unsavedContent}
            isReordering={isReordering}
            onViewNote={onViewNote}
            onEditText={setEditedDraft}
          />
          <View style={styles.footer}>{renderActions()}</View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, marginTop: SPACE.xs },
  primaryAction: { flexGrow: 1, maxWidth: '100%' },
});
