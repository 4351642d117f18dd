import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { GaugeStrip } from './GaugeStrip';
import { TripTotals } from './TripTotals';
import { useRecording } from './useRecording';
import { useRecordingFailureToast } from './useRecordingFailureToast';
import type { RecordingLayout } from './useRecordingLayout';

interface RecordingDockProps {
  layout: RecordingLayout;
  isStopping: boolean;
  onAddWaypoint: () => void;
  onStop: () => void;
}

function usePauseToggle(): { isPaused: boolean; isBusy: boolean; togglePause(): void } {
  const { recording } = useRuntime();
  const showFailure = useRecordingFailureToast();
  const isPaused = useRecording(({ status }) => status !== 'recording');
  const [isBusy, setIsBusy] = useState(false);
  return {
    isPaused,
    isBusy,
    togglePause() {
      setIsBusy(true);
      (isPaused ? recording.resumeTrip() : recording.pauseTrip())
        .catch(showFailure)
        .finally(() => setIsBusy(false));
    },
  };
}

/** The gauges, the trip's totals and the controls. The figures scroll when large text needs it. */
export function RecordingDock({
  layout,
  isStopping,
  onAddWaypoint,
  onStop,
}: RecordingDockProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isPaused, isBusy, togglePause } = usePauseToggle();
  const { sideDockWidth, isCompact } = layout;
  const gap = isCompact ? SPACE.sm : SPACE.md;
  const buttonSize = isCompact ? 'compact' : 'regular';
  const placement =
    sideDockWidth === null
      ? styles.belowMap
      : [
          styles.besideMap,
          { width: sideDockWidth + insets.right, paddingTop: insets.top, paddingRight: insets.right },
        ];

  return (
    <View style={[styles.dock, placement, { paddingBottom: Math.max(insets.bottom, SPACE.md) }]}>
      <ScrollView bounces={false} contentContainerStyle={[styles.column, styles.figures, { gap }]}>
        <GaugeStrip layout={layout} />
        <View style={styles.divider} />
        <TripTotals variant={isCompact ? 'figureSm' : 'figureMd'} />
      </ScrollView>
      <View style={[styles.column, { gap }]}>
        <Button
          label={translate('recording.addWaypoint')}
          icon="map-marker-plus-outline"
          variant={isPaused ? 'secondary' : 'primary'}
          size={isCompact ? 'regular' : 'large'}
          onPress={onAddWaypoint}
        />
        <View style={[styles.buttonRow, { gap }]}>
          <Button
            label={translate(isPaused ? 'recording.resume' : 'recording.pause')}
            icon={isPaused ? 'play' : 'pause'}
            variant={isPaused ? 'primary' : 'secondary'}
            size={buttonSize}
            isBusy={isBusy}
            onPress={togglePause}
            style={styles.rowButton}
          />
          <Button
            label={translate('recording.stop')}
            icon="stop"
            variant="destructive"
            size={buttonSize}
            isBusy={isStopping}
            onPress={onStop}
            style={styles.rowButton}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: { backgroundColor: colors.surface, borderColor: colors.border, borderTopLeftRadius: RADIUS.sheet },
  // The dock overlaps the map, which shows behind its rounded corners.
  belowMap: { marginTop: -RADIUS.sheet, maxHeight: '65%', borderTopRightRadius: RADIUS.sheet },
  besideMap: { marginLeft: -RADIUS.sheet, borderBottomLeftRadius: RADIUS.sheet },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.lg },
  figures: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACE.md },
  divider: { height: 1, backgroundColor: colors.border },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1, minWidth: '48%' },
}));
