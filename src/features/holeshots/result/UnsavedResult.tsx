import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../../i18n/translate';
import { MAX_NAME_LENGTH } from '../../../lib/model/fields';
import type { Holeshot } from '../../../lib/model/holeshot';
import { SPACE } from '../../../theme/metrics';
import { Button } from '../../../ui/Button';
import { ScreenLayout } from '../../../ui/ScreenLayout';
import { TextField } from '../../../ui/TextField';
import { useIsLandscape } from '../../../ui/windowSizeHooks';
import { useRemoveHoleshot } from '../useRemoveHoleshot';
import { FormScrollView } from './FormScrollView';
import { NotesField } from './NotesField';
import { PausedTripNotice } from './PausedTripNotice';
import { RecentNames } from './RecentNames';
import { ResultAnalysis } from './ResultAnalysis';
import { useResultForm } from './useResultForm';

export function UnsavedResult({ holeshot }: { holeshot: Holeshot }): ReactElement {
  const navigation = useNavigation();
  const isLandscape = useIsLandscape();
  const size = isLandscape ? 'compact' : 'regular';
  const form = useResultForm(holeshot);
  const discardResult = useRemoveHoleshot(holeshot, 'discard', navigation.goBack);

  const actions = (
    <View style={styles.actions}>
      <Button
        label={translate('holeshots.result.discard')}
        onPress={() => void discardResult()}
        size={size}
        style={styles.discard}
      />
      <Button
        label={translate('common.save')}
        variant="primary"
        isDisabled={form.nameError !== null}
        isBusy={form.isSaving}
        onPress={form.saveResult}
        size={size}
        style={styles.save}
      />
    </View>
  );

  return (
    <ScreenLayout
      title={translate('holeshots.result.title')}
      onBack={navigation.goBack}
      isScrollable={false}
      // In landscape, a footer would leave no room above the keyboard.
      headerAction={isLandscape && actions}
      footer={!isLandscape && actions}
    >
      <FormScrollView>
        <ResultAnalysis holeshot={holeshot} isSaved={false}>
          <PausedTripNotice />
          <TextField
            label={translate('common.name')}
            value={form.name}
            onChangeText={(name) => form.changeDetails({ name })}
            maxCharacterCount={MAX_NAME_LENGTH}
            error={form.nameError}
            selectTextOnFocus
            returnKeyType="done"
          />
          <RecentNames onSelect={(name) => form.changeDetails({ name })} />
        </ResultAnalysis>
        <NotesField value={form.notes} onChangeText={(notes) => form.changeDetails({ notes })} />
      </FormScrollView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACE.sm },
  discard: { flexGrow: 1 },
  save: { flexGrow: 4, minWidth: 140 },
});
