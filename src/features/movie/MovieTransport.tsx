import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { CONTROL_HEIGHT, SPACE } from '../../theme/metrics';
import { Icon, type IconName } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';
import { PlayPauseButton } from '../media/PlayPauseButton';
import { useIsShortWindow } from '../../ui/windowSizeHooks';

export type TransportCommand = 'play' | 'pause' | 'previous' | 'next';

interface MovieTransportProps {
  isPaused: boolean;
  onCommand: (command: TransportCommand) => void;
}

export function MovieTransport({ isPaused, onCommand }: MovieTransportProps): ReactElement {
  const isCompact = useIsShortWindow();
  const renderSkipButton = (command: 'previous' | 'next', icon: IconName): ReactElement => (
    <PressableSurface
      label={translate(`playback.${command}`)}
      onPress={() => onCommand(command)}
      style={styles.skip}
    >
      <Icon name={icon} size={38} />
    </PressableSurface>
  );

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {renderSkipButton('previous', 'skip-previous')}
      <PlayPauseButton
        isPlaying={!isPaused}
        size={isCompact ? CONTROL_HEIGHT.button : 72}
        onPlay={() => onCommand('play')}
        onPause={() => onCommand('pause')}
      />
      {renderSkipButton('next', 'skip-next')}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xl,
    marginTop: SPACE.sm,
  },
  compactRow: { gap: SPACE.sm },
  skip: {
    width: CONTROL_HEIGHT.button,
    height: CONTROL_HEIGHT.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
