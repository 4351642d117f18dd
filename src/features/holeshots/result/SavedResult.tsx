import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import type { Holeshot } from '../../../lib/model/holeshot';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { IconButton } from '../../../ui/IconButton';
import { RenameSheet } from '../../../ui/NameForm';
import { ScreenLayout } from '../../../ui/ScreenLayout';
import { ExportButton } from '../../packages/ExportButton';
import { useRemoveHoleshot } from '../useRemoveHoleshot';
import { NotesCard } from './NotesCard';
import { NotesSheet } from './NotesSheet';
import { ResultAnalysis } from './ResultAnalysis';

export function SavedResult({ holeshot }: { holeshot: Holeshot }): ReactElement {
  const { holeshots } = useRuntime();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'rename' | 'notes' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id, name } = holeshot;
  const deleteRun = useRemoveHoleshot(holeshot, 'delete', navigation.goBack);

  return (
    <ScreenLayout
      title={name}
      onBack={navigation.goBack}
      headerAction={
        <IconButton
          label={translate('common.rename')}
          icon="pencil-outline"
          onPress={() => setOpenSheet('rename')}
        />
      }
    >
      <ResultAnalysis holeshot={holeshot} isSaved>
        <NotesCard holeshot={holeshot} onEdit={() => setOpenSheet('notes')} />
      </ResultAnalysis>
      <ButtonRow>
        <ExportButton subject={{ type: 'holeshot', id }} />
        <Button
          label={translate('common.delete')}
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => void deleteRun()}
        />
      </ButtonRow>
      <RenameSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        initialName={name}
        onSave={(newName) => holeshots.updateDetails(id, { name: newName })}
      />
      <NotesSheet holeshot={holeshot} isOpen={openSheet === 'notes'} onClose={closeSheet} />
    </ScreenLayout>
  );
}
