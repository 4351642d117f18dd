import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { HoleshotList } from '../features/holeshots/list/HoleshotList';
import { ListActions } from '../features/holeshots/list/ListActions';
import { useCompareSelection } from '../features/holeshots/list/useCompareSelection';
import { translate } from '../i18n/translate';
import { MAX_CONTENT_WIDTH } from '../theme/metrics';
import { Button } from '../ui/Button';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useIsLandscape } from '../ui/windowSizeHooks';

/** In landscape the actions join the header, if they fit, since a footer would hide most of the list. */
const MIN_HEADER_ACTIONS_WIDTH = 600;

export function HoleshotsScreen(): ReactElement {
  const navigation = useNavigation();
  const selection = useCompareSelection();
  const { width, fontScale } = useWindowDimensions();
  const hasHeaderActions =
    useIsLandscape() && Math.min(width, MAX_CONTENT_WIDTH) / fontScale >= MIN_HEADER_ACTIONS_WIDTH;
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
          {hasHeaderActions && actions}
        </>
      }
      isScrollable={false}
      footer={!hasHeaderActions && actions}
    >
      <HoleshotList selection={selection} />
    </ScreenLayout>
  );
}
