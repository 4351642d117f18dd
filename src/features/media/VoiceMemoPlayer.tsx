import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { formatClockDuration } from '../../lib/units/formatValues';
import { CONTROL_HEIGHT, RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { formatMediaDuration } from './describeNote';
import { SeekSlider } from './SeekSlider';
import { useNotePlayer } from './useNotePlayer';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 30;

const BUTTONS = {
  paused: { labelKey: 'playback.memo.play', icon: 'play' },
  ended: { labelKey: 'playback.memo.play', icon: 'play' },
  playing: { labelKey: 'playback.memo.pause', icon: 'pause' },
  failed: { labelKey: 'playback.memo.retry', icon: 'microphone-off' },
} as const;

/** A row that plays a voice memo in place. It opens the file only when played. */
export function VoiceMemoPlayer({ note }: { note: MediaNote }): ReactElement {
  const styles = useStyles();
  const player = useNotePlayer(note);
  const status = useStore(player.state, (state) => state.status);
  const { labelKey, icon } = BUTTONS[status];
  const duration = formatMediaDuration(player.durationS);

  function describeProgress(positionS: number): string {
    const isAtRest = status === 'ended' || (status === 'paused' && positionS === 0);
    const time = isAtRest ? duration : `${formatClockDuration(positionS)} / ${duration}`;
    return `${translate('playback.kind.audio')} · ${time}`;
  }

  return (
    <View style={styles.row}>
      <PressableSurface
        label={translate(labelKey)}
        onPress={status === 'playing' ? player.pause : player.play}
        style={styles.button}
      >
        <Icon name={icon} size={32} color={status === 'failed' ? 'mutedText' : 'primary'} />
      </PressableSurface>
      {status === 'failed' ? (
        <View role="alert" style={styles.failure}>
          <AppText variant="bodyStrong">{translate('playback.memo.unavailable')}</AppText>
          <AppText variant="caption" color="mutedText">
            {translate('playback.unavailable.message')}
          </AppText>
        </View>
      ) : (
        <SeekSlider player={player} style={styles.slider}>
          {(playedFraction, positionS) => (
            <>
              <Waveform
                levels={note.waveform ?? []}
                height={WAVEFORM_HEIGHT}
                playedFraction={playedFraction}
              />
              <AppText variant="caption" color="mutedText" style={styles.time}>
                {describeProgress(positionS)}
              </AppText>
            </>
          )}
        </SeekSlider>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  button: {
    width: CONTROL_HEIGHT.mainAction,
    height: CONTROL_HEIGHT.mainAction,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.tint,
  },
  slider: { gap: SPACE.xs },
  time: { fontVariant: ['tabular-nums'] },
  failure: { flex: 1 },
}));
