import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import type { Holeshot } from '../../../lib/model/holeshot';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { useFailureToast } from '../../../ui/useFailureToast';
import { NotesField } from './NotesField';

interface NotesSheetProps {
  holeshot: Holeshot;
  isOpen: boolean;
  onClose: () => void;
}

/** Closing it in any way stores the text. After a failed write, the typed text is there when it next opens. */
export function NotesSheet({ holeshot, isOpen, onClose }: NotesSheetProps): ReactElement {
  const { holeshots } = useRuntime();
  const showFailure = useFailureToast();
  const [notes, setNotes] = useState(holeshot.notes);

  function saveAndClose(): void {
    if (notes.trim() !== holeshot.notes)
      holeshots.updateDetails(holeshot.id, { notes: notes.trim() }).catch(showFailure);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={saveAndClose} title={translate('holeshots.result.notes')}>
      <NotesField value={notes} onChangeText={setNotes} isLabelHidden />
      <Button label={translate('common.done')} variant="primary" onPress={saveAndClose} />
    </Sheet>
  );
}
