import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { Notice } from '../../ui/Notice';
import { useAnnouncement } from '../../ui/useAnnouncement';

const NOTICE_DURATION_MS = 4000;

/** Says that broken notes were passed over. */
export function SkipNotice({ skippedCount }: { skippedCount: number }): ReactElement {
  const message = translate('playback.movie.skipped', { count: skippedCount });
  useAnnouncement(message);
  return <Notice tone="fair" icon="debug-step-over" message={message} />;
}

interface FloatingSkipNoticeProps {
  skippedCount: number;
  isPaused: boolean;
  top: number;
}

/** Lies over the start of an item, and stays while the movie is paused. Give it a new key for each item. */
export function FloatingSkipNotice({
  skippedCount,
  isPaused,
  top,
}: FloatingSkipNoticeProps): ReactElement | null {
  const { clock } = useRuntime().services;
  const [hasExpired, setHasExpired] = useState(false);
  useEffect(
    () => (isPaused ? undefined : clock.startTimer(() => setHasExpired(true), NOTICE_DURATION_MS)),
    [clock, isPaused],
  );

  if (hasExpired) return null;
  return (
    <View style={[styles.layer, { top: top + SPACE.sm }]}>
      <View style={styles.notice}>
        <SkipNotice skippedCount={skippedCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    zIndex: 3,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  notice: { width: '100%', maxWidth: 440 },
});
