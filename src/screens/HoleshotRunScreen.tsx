import type { ReactElement } from 'react';

import { ArmedRun } from '../features/holeshots/run/ArmedRun';
import { RunBlocker, useRunBlocker } from '../features/holeshots/run/RunBlocker';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';

export function HoleshotRunScreen({ navigation }: RouteProps<'HoleshotRun'>): ReactElement {
  const blocker = useRunBlocker();
  if (!blocker) return <ArmedRun />;
  return (
    <ScreenLayout title={translate('holeshots.run.title')} onBack={navigation.goBack}>
      <RunBlocker blocker={blocker} />
    </ScreenLayout>
  );
}
