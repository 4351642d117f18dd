import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { READY_SPEED_MPS } from '../../../lib/holeshot/runData';
import type { RunState } from '../../../store/holeshots/runState';
import { RADIUS, SPACE } from '../../../theme/metrics';
import type { ColorRole } from '../../../theme/palettes';
import { useTheme } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { formatRoundSpeed } from '../holeshotText';
import { useTargetSpeedMps } from '../useHoleshots';

const BANNER_COLORS = {
  waitingForGps: { fill: 'fairTint', content: 'fair' },
  waitingForStop: { fill: 'fairTint', content: 'fair' },
  ready: { fill: 'good', content: 'onFill' },
  running: { fill: 'primary', content: 'onFill' },
  target: { fill: 'goodTint', content: 'good' },
  timeout: { fill: 'fairTint', content: 'fair' },
  manual: { fill: 'fairTint', content: 'fair' },
  gpsLost: { fill: 'poorTint', content: 'poor' },
  backgrounded: { fill: 'poorTint', content: 'poor' },
  tooShort: { fill: 'fairTint', content: 'fair' },
} satisfies Record<string, { fill: ColorRole; content: ColorRole }>;

function selectBanner(runState: RunState): keyof typeof BANNER_COLORS {
  if (runState.phase === 'abandoned') return runState.reason;
  if (runState.phase === 'finishing' || runState.phase === 'finished') return runState.endReason;
  return runState.phase === 'idle' ? 'waitingForGps' : runState.phase;
}

export function RunBanner({ runState, isCompact }: { runState: RunState; isCompact: boolean }): ReactElement {
  const { colors } = useTheme();
  const unit = useSetting('units');
  const banner = selectBanner(runState);
  const { fill, content } = BANNER_COLORS[banner];
  const title = translate(`holeshots.run.${banner}.title`);
  const message = translate(`holeshots.run.${banner}.message`, {
    readySpeed: formatRoundSpeed(READY_SPEED_MPS, unit),
    targetSpeed: formatRoundSpeed(useTargetSpeedMps(), unit),
  });

  useAnnouncement(`${title}. ${message}`);

  return (
    <View accessible style={[styles.banner, isCompact && styles.compact, { backgroundColor: colors[fill] }]}>
      <AppText
        testID="holeshots.runStatus"
        variant={isCompact ? 'figureMd' : 'figureLg'}
        color={content}
        isCentered
      >
        {title}
      </AppText>
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={content}
        isCentered
        maxFontSizeMultiplier={1.4}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, padding: SPACE.md, paddingBottom: SPACE.lg },
  compact: { paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
});
