import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { CONTROL_HEIGHT, SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { useCloseScreen } from './useCloseScreen';

export function MediaTitleBar({ title, action }: { title?: string; action?: ReactNode }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.bar}>
      <IconButton label={translate('common.close')} icon="close" variant="plain" onPress={closeScreen} />
      {title !== undefined && (
        <AppText
          variant="bodyStrong"
          role="heading"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icons, rather than their touch targets, with the content below.
  bar: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACE.md },
  title: { flex: 1 },
  action: { width: CONTROL_HEIGHT.touchTarget },
});
