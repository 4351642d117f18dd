import type { ReactElement } from 'react';

import { RunComparison } from '../features/holeshots/compare/RunComparison';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';

export function HoleshotCompareScreen({ navigation, route }: RouteProps<'HoleshotCompare'>): ReactElement {
  const { holeshotIds } = route.params;
  return (
    <ScreenLayout
      title={translate('holeshots.compare.title', { count: holeshotIds.length })}
      onBack={navigation.goBack}
    >
      <RunComparison holeshotIds={holeshotIds} />
    </ScreenLayout>
  );
}
