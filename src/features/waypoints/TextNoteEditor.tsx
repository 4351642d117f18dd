import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import { MAX_NOTE_TEXT_LENGTH } from '../../lib/model/mediaNote';
import type { TextDraft } from '../../lib/waypoints/textDraft';
import { SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { TextField } from '../../ui/TextField';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { useAutosavedText } from './useAutosavedText';

interface TextNoteEditorProps {
  tripId: string;
  initialDraft: TextDraft;
  onClose: () => void;
}

/** Text that is not saved as a note stays as a draft, however the editor closes. */
export function TextNoteEditor({ tripId, initialDraft, onClose }: TextNoteEditorProps): ReactElement {
  const { saveDraft, saveTextNote } = useRuntime().waypoints;
  const [text, setText] = useAutosavedText(initialDraft.text, (draftText) =>
    saveDraft(tripId, { ...initialDraft, text: draftText }),
  );
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isLandscape = useIsLandscape();
  const isChanged = text.trim() !== '' && text !== initialDraft.text;

  function submitNote(): void {
    if (text.trim() === '') return setError(translate('capture.text.required'));
    setIsSaving(true);
    saveTextNote(tripId, { ...initialDraft, text }).then(onClose, (saveError: unknown) => {
      logError(saveError);
      setError(translate('common.saveFailed'));
      setIsSaving(false);
    });
  }

  const field = (
    <TextField
      label={translate('capture.text.label')}
      isLabelHidden
      placeholder={translate('capture.text.placeholder')}
      value={text}
      onChangeText={(nextText) => {
        setText(nextText);
        setError(null);
      }}
      maxCharacterCount={MAX_NOTE_TEXT_LENGTH}
      error={error}
      multiline
      autoFocus
    />
  );
  const closeButton = (
    <Button label={translate(isChanged ? 'capture.text.keepDraft' : 'common.cancel')} onPress={onClose} />
  );
  const saveButton = (
    <Button label={translate('capture.text.save')} variant="primary" isBusy={isSaving} onPress={submitNote} />
  );

  // In landscape the keyboard leaves one row, so Save goes beside the field. The field keeps its parent,
  // and with it the focus, when the phone turns.
  return (
    <View style={[styles.editor, isLandscape && styles.columns]}>
      <View style={isLandscape && styles.fieldColumn}>{field}</View>
      {isLandscape ? (
        <View style={styles.buttonColumn}>
          {saveButton}
          {closeButton}
        </View>
      ) : (
        <ButtonRow>
          {closeButton}
          {saveButton}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.sm },
  columns: { flexDirection: 'row' },
  fieldColumn: { flex: 3 },
  buttonColumn: { flex: 1, gap: SPACE.sm },
});
