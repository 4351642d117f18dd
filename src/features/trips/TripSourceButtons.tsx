import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { useIsNarrow } from '../../ui/windowSizeHooks';

/** Receive and Import. In a narrow header they show only their icons. */
export function TripSourceButtons({ placement }: { placement: 'header' | 'content' }): ReactElement {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const actions = [
    { label: translate('trips.receive'), icon: 'dialpad', onPress: () => navigation.navigate('ReceiveTrip') },
    {
      label: translate('trips.import'),
      icon: 'tray-arrow-down',
      onPress: () => navigation.navigate('ImportExport'),
    },
  ] as const;

  if (placement === 'content') {
    return (
      <ButtonRow>
        {actions.map((action) => (
          <Button key={action.icon} {...action} />
        ))}
      </ButtonRow>
    );
  }
  return (
    <View style={styles.row}>
      {actions.map((action) =>
        isNarrow ? (
          <IconButton key={action.icon} {...action} />
        ) : (
          <Button key={action.icon} size="compact" {...action} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.sm } });
