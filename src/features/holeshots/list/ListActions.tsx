import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { useIsLandscape, useIsNarrow } from '../../../ui/windowSizeHooks';
import { StartHoleshotButton } from '../StartHoleshotButton';
import { useSavedRecords } from '../useHoleshots';
import type { CompareSelection } from './useCompareSelection';

export function ListActions({ selection }: { selection: CompareSelection }): ReactElement {
  const { selectedIds, startSelection, endSelection } = selection;
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const isLandscape = useIsLandscape();
  const size = isNarrow || isLandscape ? 'compact' : 'regular';
  const canCompare = useSavedRecords().length > 1;

  if (!selectedIds) {
    return (
      <ButtonRow>
        {canCompare && (
          <Button
            label={translate('holeshots.compare.action')}
            icon="chart-multiple"
            size={size}
            onPress={startSelection}
          />
        )}
        <StartHoleshotButton variant="primary" size={size} />
      </ButtonRow>
    );
  }

  const count = selectedIds.length;
  return (
    <ButtonRow>
      <Button label={translate('common.cancel')} size={size} onPress={endSelection} />
      <Button
        label={
          count > 1
            ? translate('holeshots.compare.title', { count })
            : translate('holeshots.compare.selectTitle')
        }
        variant="primary"
        size={size}
        isDisabled={count < 2}
        onPress={() => navigation.navigate('HoleshotCompare', { holeshotIds: selectedIds })}
      />
    </ButtonRow>
  );
}
