import type { ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { translate } from '../../i18n/translate';
import { SwitchRow } from '../../ui/ListRow';

export function KeepAwakeRow(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      icon="cellphone"
      title={translate('settings.keepAwake')}
      hint={translate('settings.keepAwakeHint')}
      isOn={useSetting('keepAwake')}
      onChange={(keepAwake) => updateSettings({ keepAwake })}
    />
  );
}
