import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { translate } from '../../i18n/translate';
import { clampValue } from '../../lib/math/clamp';
import type { MediaNote } from '../../lib/model/mediaNote';
import { formatClockDuration } from '../../lib/units/formatValues';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { formatMediaDuration } from './describeNote';
import { Waveform } from './Waveform';

interface VoiceMemoDisplayProps {
  note: MediaNote;
  player: NotePlayer;
  /** False where a scrubber shows the time. */
  hasTime?: boolean;
}

/** A memo's large waveform, which fills as it plays, and its time. */
export function VoiceMemoDisplay({ note, player, hasTime = true }: VoiceMemoDisplayProps): ReactElement {
  const { height } = useWindowDimensions();
  const positionS = useStore(player.state, (state) => state.positionS);
  const duration = formatMediaDuration(player.durationS);
  const position = positionS < player.durationS ? formatClockDuration(positionS) : duration;

  return (
    <View style={styles.display}>
      <View style={styles.header}>
        <Icon name="microphone" color="primary" />
        <AppText variant="section" maxFontSizeMultiplier={1.3} style={styles.title}>
          {translate('playback.kind.audio')}
        </AppText>
        {hasTime && (
          <AppText variant="figureXs" color="mutedText" maxFontSizeMultiplier={1.3}>
            {`${position} / ${duration}`}
          </AppText>
        )}
      </View>
      <Waveform
        levels={note.waveform ?? []}
        height={clampValue(height * 0.22, 64, 140)}
        playedFraction={player.durationS > 0 ? positionS / player.durationS : 0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  display: { gap: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
