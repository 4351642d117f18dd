import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { RADIUS } from '../../theme/metrics';
import { Notice } from '../../ui/Notice';
import { RetryNotice } from '../../ui/RetryViews';
import { LocationAccessNotice } from '../gauges/LocationAccessNotice';
import { useLiveReading, useLocationAccess } from '../gauges/useGps';
import { useRecording } from './useRecording';

/** Takes only the height of its notice, so that the map stays in reach, and scrolls on a small screen. */
function NoticeArea({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.area}>
      <ScrollView bounces={false} style={styles.scroll}>
        {children}
      </ScrollView>
    </View>
  );
}

/** The most urgent reason why the route is not growing or not safe, if there is one. */
export function RecordingNotice(): ReactElement | null {
  const { recording } = useRuntime();
  const isFailing = useRecording(({ writeStatus }) => writeStatus === 'failing');
  const isRouteEmpty = useRecording(({ statistics }) => statistics.pointCount === 0);
  const hasAccess = useLocationAccess() === 'granted';
  const hasFix = useLiveReading(() => true) !== null;

  if (isFailing) {
    return (
      <NoticeArea>
        <RetryNotice
          title={translate('recording.writeFailure.title')}
          message={translate('recording.writeFailure.message')}
          onRetry={() => void recording.flushPoints()}
        />
      </NoticeArea>
    );
  }
  if (!hasAccess) {
    return (
      <NoticeArea>
        <LocationAccessNotice />
      </NoticeArea>
    );
  }
  if (hasFix || !isRouteEmpty) return null;
  return (
    <NoticeArea>
      <Notice
        tone="fair"
        icon="satellite-variant"
        title={translate('recording.waitingForFix.title')}
        message={translate('recording.waitingForFix.message')}
      />
    </NoticeArea>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, maxWidth: 420, pointerEvents: 'box-none' },
  scroll: { flexGrow: 0, borderRadius: RADIUS.card },
});
