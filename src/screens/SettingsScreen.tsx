import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HoleshotTargetRow } from '../features/holeshots/HoleshotTargetRow';
import { DeleteAllDataRow } from '../features/settings/DeleteAllDataRow';
import { DisplayCard } from '../features/settings/DisplayCard';
import { KeepAwakeRow } from '../features/settings/KeepAwakeRow';
import { translate } from '../i18n/translate';
import { ActionRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SectionHeading } from '../ui/SectionHeading';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout title={translate('common.tabs.Settings')}>
      <SectionHeading title={translate('settings.display')} />
      <DisplayCard />
      <SectionHeading title={translate('settings.recording')} />
      <RowGroup>
        <HoleshotTargetRow />
        <KeepAwakeRow />
      </RowGroup>
      <SectionHeading title={translate('settings.dataAndHelp')} />
      <RowGroup>
        <ActionRow
          icon="swap-vertical"
          title={translate('settings.importExport')}
          hint={translate('settings.importExportHint')}
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ActionRow
          icon="email-outline"
          title={translate('settings.feedback.title')}
          hint={translate('settings.feedback.hint')}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ActionRow
          icon="information-outline"
          title={translate('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
        <DeleteAllDataRow />
      </RowGroup>
    </ScreenLayout>
  );
}
