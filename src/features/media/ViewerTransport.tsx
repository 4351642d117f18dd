import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatClockDuration } from '../../lib/units/formatValues';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { formatMediaDuration } from './describeNote';
import { PlayPauseButton } from './PlayPauseButton';
import { SeekSlider } from './SeekSlider';

const THUMB_SIZE = 18;

function ElapsedTime({ player }: { player: NotePlayer }): ReactElement {
  const text = useStore(player.state, ({ status, positionS }) =>
    status === 'ended' ? formatMediaDuration(positionS) : formatClockDuration(positionS),
  );
  return <TimeLabel text={text} />;
}

function TimeLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText aria-hidden variant="captionStrong" maxFontSizeMultiplier={1.3} style={useStyles().time}>
      {text}
    </AppText>
  );
}

/** Play, pause and scrubbing for the viewer's video or voice memo. */
export function ViewerTransport({ player }: { player: NotePlayer }): ReactElement | null {
  const styles = useStyles();
  const status = useStore(player.state, (state) => state.status);
  if (status === 'failed') return null;

  return (
    <View style={styles.row}>
      <PlayPauseButton
        isPlaying={status === 'playing'}
        size={48}
        onPlay={player.play}
        onPause={player.pause}
      />
      <ElapsedTime player={player} />
      <SeekSlider player={player}>
        {(playedFraction) => (
          <>
            <View style={styles.track}>
              <View style={[styles.fill, { width: `${playedFraction * 100}%` }]} />
            </View>
            <View style={[styles.thumb, { left: `${playedFraction * 100}%` }]} />
          </>
        )}
      </SeekSlider>
      <TimeLabel text={formatMediaDuration(player.durationS)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  time: { fontVariant: ['tabular-nums'] },
  track: { height: 5, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  fill: { height: '100%', backgroundColor: colors.text },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
