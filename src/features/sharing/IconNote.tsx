import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';

export function IconNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color="mutedText" />
      <AppText variant="caption" color="mutedText" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: SPACE.xs },
  text: { flex: 1 },
});
