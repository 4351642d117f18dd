import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import { logError } from '../../../lib/async/logError';
import type { Holeshot } from '../../../lib/model/holeshot';
import type { HoleshotDetails } from '../../../store/holeshots/holeshotLibrary';
import { useFailureToast } from '../../../ui/useFailureToast';

interface ResultForm extends HoleshotDetails {
  nameError: string | null;
  isSaving: boolean;
  changeDetails(changes: Partial<HoleshotDetails>): void;
  saveResult(): void;
}

/** The name and notes of an unsaved result. Each change is stored, so Back or a kill loses no text. */
export function useResultForm(holeshot: Holeshot): ResultForm {
  const { holeshots } = useRuntime();
  const navigation = useNavigation();
  const showFailure = useFailureToast();
  const [details, setDetails] = useState<HoleshotDetails>({ name: holeshot.name, notes: holeshot.notes });
  const [isSaving, setIsSaving] = useState(false);
  const hasName = details.name.trim() !== '';

  return {
    ...details,
    nameError: hasName ? null : translate('common.nameRequired'),
    isSaving,
    changeDetails(changes) {
      const { name, notes } = { ...details, ...changes };
      setDetails({ name, notes });
      // A failure here is reported by Save, which writes the same text.
      holeshots.updateDetails(holeshot.id, { name: name.trim() || holeshot.name, notes }).catch(logError);
    },
    saveResult() {
      setIsSaving(true);
      holeshots.saveResult(holeshot.id, { name: details.name.trim(), notes: details.notes.trim() }).then(
        () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Holeshots' })),
        (error: unknown) => {
          setIsSaving(false);
          showFailure(error);
        },
      );
    },
  };
}
