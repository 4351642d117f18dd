import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import appIcon from '../../../assets/brand/about.png';
import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { RADIUS, SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';

export function AppIdentity(): ReactElement {
  const { appVersion } = useRuntime().services.system;
  return (
    <View style={styles.row}>
      <Image source={appIcon} style={styles.icon} />
      <View style={styles.text}>
        <AppText variant="title">{translate('settings.about.appName')}</AppText>
        <AppText color="mutedText">{translate('settings.about.version', { version: appVersion })}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.sm },
  icon: { width: 80, height: 80, borderRadius: RADIUS.card },
  text: { flex: 1 },
});
