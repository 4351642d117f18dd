import { useState, type ReactElement } from 'react';

import { SavedResult } from '../features/holeshots/result/SavedResult';
import { UnsavedResult } from '../features/holeshots/result/UnsavedResult';
import { useHoleshotRecord } from '../features/holeshots/useHoleshots';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { StatusPanel } from '../ui/StatusPanel';

export function HoleshotResultScreen({ navigation, route }: RouteProps<'HoleshotResult'>): ReactElement {
  const currentRecord = useHoleshotRecord(route.params?.holeshotId);
  // Keeps the content in place while the screen slides away after Save, Discard or Delete.
  const [initialRecord] = useState(currentRecord);
  const record = currentRecord ?? initialRecord;

  if (record?.isSaved) return <SavedResult key={record.holeshot.id} holeshot={record.holeshot} />;
  if (record) return <UnsavedResult holeshot={record.holeshot} />;
  return (
    <ScreenLayout title={translate('holeshots.result.title')} onBack={navigation.goBack}>
      <StatusPanel
        illustration="timer-off-outline"
        title={translate('holeshots.result.missingTitle')}
        message={translate('holeshots.result.missingMessage')}
      />
    </ScreenLayout>
  );
}
