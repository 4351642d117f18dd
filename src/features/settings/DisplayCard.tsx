import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useSetting } from '../../hooks/useSetting';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { translate } from '../../i18n/translate';
import { SPEED_UNITS } from '../../lib/units/speed';
import { SPACE } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { SegmentedControl } from '../../ui/SegmentedControl';

export function DisplayCard(): ReactElement {
  const updateSettings = useUpdateSettings();
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={translate('settings.units')}
        options={SPEED_UNITS.map((value) => ({ value, label: translate(`common.speedUnitName.${value}`) }))}
        value={useSetting('units')}
        onChange={(units) => updateSettings({ units })}
      />
      <SegmentedControl
        label={translate('settings.theme')}
        options={[
          { value: 'contrast-light', label: translate('settings.light'), icon: 'white-balance-sunny' },
          { value: 'contrast-dark', label: translate('settings.dark'), icon: 'weather-night' },
        ]}
        value={useSetting('theme')}
        onChange={(theme) => updateSettings({ theme })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACE.sm, gap: SPACE.sm } });
