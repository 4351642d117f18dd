import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { formatClockDuration } from '../../lib/units/formatValues';
import { MAX_VOICE_MEMO_DURATION_S } from '../../lib/waypoints/voiceMemo';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Badge } from '../../ui/Badge';
import { Icon, type IconName } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { Waveform } from '../media/Waveform';
import { HoldSurface } from './HoldSurface';
import type { VoiceMemoControl, VoicePanelMode } from './useVoiceMemoControl';

const BUTTON_SIZE = 104;
const HALO_SIZE = 128;
/** The badge counts down from this long before the limit. */
const COUNTDOWN_DURATION_S = 15;

interface VoiceMemoPanelProps {
  mode: VoicePanelMode;
  control: VoiceMemoControl;
  isCompact: boolean;
}

const isActiveMode = (mode: VoicePanelMode): boolean => mode === 'holding' || mode === 'locked';

function StatusBadge({ mode }: { mode: VoicePanelMode }): ReactElement {
  const { voiceState } = useRuntime().waypoints;
  const status = useStore(voiceState, (state) => state.status);
  const remainingS = useStore(voiceState, (state) => Math.ceil(MAX_VOICE_MEMO_DURATION_S - state.durationS));

  if (!isActiveMode(mode))
    return <Badge tone="info" icon="microphone" label={translate('capture.voice.ready')} />;
  if (status !== 'recording') {
    const label = translate(status === 'starting' ? 'capture.voice.starting' : 'capture.voice.stopping');
    return <Badge tone="info" icon="circle" label={label} />;
  }
  if (remainingS <= COUNTDOWN_DURATION_S) {
    const label = translate('capture.voice.remaining', { seconds: remainingS });
    return <Badge tone="fair" icon="timer-sand" label={label} />;
  }
  return mode === 'locked' ? (
    <Badge tone="poor" icon="lock" label={translate('capture.voice.locked')} />
  ) : (
    <Badge tone="poor" icon="circle" label={translate('capture.voice.recording')} />
  );
}

function Timer(): ReactElement {
  const styles = useStyles();
  const elapsed = useStore(useRuntime().waypoints.voiceState, ({ durationS }) =>
    formatClockDuration(durationS),
  );
  const limit = formatClockDuration(MAX_VOICE_MEMO_DURATION_S);
  return (
    <View
      accessible
      role="timer"
      aria-label={translate('capture.voice.timer', { elapsed, limit })}
      style={styles.timer}
    >
      <AppText variant="figureLg" testID="voiceMemo.elapsed">
        {elapsed}
      </AppText>
      <AppText variant="section" color="mutedText" maxFontSizeMultiplier={1.3}>{`/ ${limit}`}</AppText>
    </View>
  );
}

/** The newest level enters on the right. */
function LiveWaveform({ height }: { height: number }): ReactElement {
  const { recentLevels, status } = useStore(useRuntime().waypoints.voiceState);
  return <Waveform levels={recentLevels} height={height} playedFraction={status === 'idle' ? 0 : 1} />;
}

/** Swells with the input level. */
function Halo({ isActive }: { isActive: boolean }): ReactElement {
  const styles = useStyles();
  const level = useStore(useRuntime().waypoints.voiceState, ({ recentLevels }) => recentLevels.at(-1) ?? 0);
  const scale = useReducedMotion() ? 1 : 0.94 + level * 0.14;
  return <View style={[styles.halo, isActive && styles.activeHalo, { transform: [{ scale }] }]} />;
}

interface SideActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function SideAction({ label, icon, onPress }: SideActionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface label={label} onPress={onPress} style={styles.sideAction}>
      <View style={styles.sideIcon}>
        <Icon name={icon} />
      </View>
      <AppText variant="tab" color="mutedText" isCentered maxFontSizeMultiplier={1.1}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

/** The row keeps its height in every mode, so that the button stays under the finger. */
function ControlRow({ mode, control }: Omit<VoiceMemoPanelProps, 'isCompact'>): ReactElement {
  const styles = useStyles();
  const isActive = isActiveMode(mode);

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {!isActive && (
          <SideAction label={translate('common.cancel')} icon="close" onPress={control.closePanel} />
        )}
      </View>
      <View style={styles.buttonFrame}>
        <Halo isActive={isActive} />
        <HoldSurface
          label={translate(isActive ? 'capture.voice.stop' : 'capture.voice.record')}
          handlers={control.handlers}
          style={[styles.button, isActive && styles.activeButton]}
          testID="voiceMemo.button"
        >
          <Icon name={mode === 'locked' ? 'stop' : 'microphone'} size={52} color="onFill" />
        </HoldSurface>
      </View>
      <View style={styles.side}>
        {!isActive && (
          <SideAction
            label={translate('capture.voice.handsFree')}
            icon="lock-outline"
            onPress={control.handlers.onActivate}
          />
        )}
        {mode === 'holding' && (
          <View style={styles.lockCue}>
            <Icon name="lock-open-outline" size={20} color="mutedText" />
            <Icon name="chevron-up" size={20} color="mutedText" />
          </View>
        )}
      </View>
    </View>
  );
}

export function VoiceMemoPanel({ mode, control, isCompact }: VoiceMemoPanelProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const hint = translate(`capture.voice.hint.${mode}`);
  const gap = isCompact ? SPACE.sm : SPACE.lg;
  const groupStyle = [styles.group, isLandscape && styles.column, { gap }];

  useEffect(() => {
    if (mode === 'tooShort') AccessibilityInfo.announceForAccessibility(hint);
  }, [mode, hint]);

  return (
    <View style={[styles.panel, isLandscape && styles.columns, { gap }]}>
      <View style={groupStyle}>
        <StatusBadge mode={mode} />
        <Timer />
        <LiveWaveform height={isCompact ? 44 : 68} />
      </View>
      <View style={groupStyle}>
        <ControlRow mode={mode} control={control} />
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          color={mode === 'tooShort' ? 'fair' : 'mutedText'}
          isCentered
        >
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.background,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  group: { alignItems: 'center' },
  timer: { flexDirection: 'row', alignItems: 'baseline', gap: SPACE.sm },
  buttonFrame: { width: HALO_SIZE, height: HALO_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
  activeHalo: { backgroundColor: colors.poorTint },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  activeButton: { backgroundColor: colors.poor },
  controls: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'center' },
  // The padding balances the label, so that the icon is level with the record button.
  sideAction: { alignItems: 'center', gap: SPACE.xs, paddingTop: 20 },
  sideIcon: {
    padding: SPACE.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  lockCue: { padding: SPACE.sm, borderRadius: RADIUS.pill, backgroundColor: colors.tint },
}));
