import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { SPACE } from '../../../theme/metrics';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { summarizeHoleshot } from '../holeshotText';
import { useHoleshotRecord } from '../useHoleshots';

/** What the list does not show: an unsaved result, and runs that cannot be read. */
export function HoleshotNotices(): ReactElement | null {
  const navigation = useNavigation();
  const unit = useSetting('units');
  const unsavedRecord = useHoleshotRecord();
  const unreadableCount = useStore(useRuntime().holeshots.state, (state) => state.unreadableCount);
  if (!unsavedRecord && unreadableCount === 0) return null;

  return (
    <View style={styles.notices}>
      {unsavedRecord && (
        <Notice
          tone="fair"
          icon="content-save-alert-outline"
          title={translate('holeshots.unsaved.title')}
          message={translate('holeshots.unsaved.message', {
            summary: summarizeHoleshot(unsavedRecord.holeshot, unit),
          })}
        >
          <Button
            label={translate('holeshots.unsaved.review')}
            size="compact"
            onPress={() => navigation.navigate('HoleshotResult')}
          />
        </Notice>
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="fair"
          icon="alert-outline"
          message={translate('holeshots.list.unreadable', { count: unreadableCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.md } });
