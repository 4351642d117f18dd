import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HoleshotList } from '../features/holeshots/list/HoleshotList';
import { ListActions } from '../features/holeshots/list/ListActions';
import { useCompareSelection } from '../features/holeshots/list/useCompareSelection';
import { translate } from '../i18n/translate';
import { Button } from '../ui/Button';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useIsLandscape } from '../ui/useIsLandscape';

export function HoleshotsScreen(): ReactElement {
  const navigation = useNavigation();
  const selection = useCompareSelection();
  const isLandscape = useIsLandscape();
  const actions = <ListActions selection={selection} />;
  return (
    <ScreenLayout
      testID="holeshots.list"
      title={translate('common.tabs.Holeshots')}
      headerAction={
        <>
          <Button
            label={translate('holeshots.list.import')}
            icon="tray-arrow-down"
            size="compact"
            onPress={() => navigation.navigate('ImportExport')}
          />
          {isLandscape && actions}
        </>
      }
      isScrollable={false}
      footer={!isLandscape && actions}
    >
      <HoleshotList selection={selection} />
    </ScreenLayout>
  );
}
