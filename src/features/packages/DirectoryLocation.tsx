import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import type { ExportDirectoryView } from './useExportDirectory';

/** Says where exported files go, or why there is no such directory yet. `children` are the notice's actions. */
export function DirectoryLocation({
  view: { directory, isChoosable, locationText },
  children,
}: {
  view: ExportDirectoryView;
  children?: ReactNode;
}): ReactElement | null {
  switch (directory.status) {
    case 'loading':
      return null;
    case 'unchosen':
      return (
        <Notice
          tone="info"
          icon="folder-plus-outline"
          title={translate('packages.directory.unchosenTitle')}
          message={translate('packages.directory.unchosen')}
        >
          {children}
        </Notice>
      );
    case 'unavailable':
      return (
        <Notice
          tone="fair"
          icon="folder-alert-outline"
          title={translate('packages.directory.unavailableTitle')}
          message={translate(`packages.directory.unavailable.${isChoosable ? 'android' : 'ios'}`)}
        >
          {children}
        </Notice>
      );
    case 'ready':
      return (
        <View style={styles.row}>
          <Icon name="folder-outline" size={20} color="mutedText" />
          <AppText variant="caption" color="mutedText" style={styles.text}>
            {locationText}
          </AppText>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
});
