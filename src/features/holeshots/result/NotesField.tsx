import type { ComponentProps, ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { MAX_HOLESHOT_NOTES_LENGTH } from '../../../lib/model/holeshot';
import { TextField } from '../../../ui/TextField';

type NotesFieldProps = Omit<ComponentProps<typeof TextField>, 'label'>;

export function NotesField(props: NotesFieldProps): ReactElement {
  return (
    <TextField
      label={translate('holeshots.result.notes')}
      placeholder={translate('holeshots.result.notesPlaceholder')}
      maxCharacterCount={MAX_HOLESHOT_NOTES_LENGTH}
      multiline
      {...props}
    />
  );
}
