import { useState, type ReactElement, type ReactNode } from 'react';

import { translate } from '../i18n/translate';
import { logError } from '../lib/async/logError';
import { MAX_NAME_LENGTH } from '../lib/model/fields';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameFormProps {
  initialName: string;
  saveLabel?: string;
  /** Receives the trimmed name. If it rejects, the form shows an error and keeps the text. */
  onSave: (name: string) => Promise<void>;
  /** Further actions, shown below the save button. */
  children?: ReactNode;
}

export function NameForm({ initialName, saveLabel, onSave, children }: NameFormProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  function submitName(): void {
    if (isSaving) return;
    if (name.trim() === '') return setError(translate('common.nameRequired'));
    setIsSaving(true);
    onSave(name.trim())
      .catch((saveError: unknown) => {
        logError(saveError);
        setError(translate('common.saveFailed'));
      })
      .finally(() => setIsSaving(false));
  }

  return (
    <>
      <TextField
        label={translate('common.name')}
        value={name}
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        maxCharacterCount={MAX_NAME_LENGTH}
        error={error}
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitName}
      />
      <Button
        label={saveLabel ?? translate('common.save')}
        variant="primary"
        isBusy={isSaving}
        onPress={submitName}
      />
      {children}
    </>
  );
}

interface RenameSheetProps extends Pick<NameFormProps, 'initialName' | 'onSave'> {
  isOpen: boolean;
  onClose: () => void;
}

export function RenameSheet({ isOpen, onClose, initialName, onSave }: RenameSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={translate('common.rename')}>
      <NameForm initialName={initialName} onSave={(name) => onSave(name).then(onClose)} />
    </Sheet>
  );
}
