import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

interface PlayPauseButtonProps {
  isPlaying: boolean;
  size: number;
  onPlay: () => void;
  onPause: () => void;
}

export function PlayPauseButton({ isPlaying, size, onPlay, onPause }: PlayPauseButtonProps): ReactElement {
  return (
    <PressableSurface
      label={translate(isPlaying ? 'playback.pause' : 'playback.play')}
      onPress={isPlaying ? onPause : onPlay}
      style={[useStyles().button, { width: size, height: size }]}
    >
      <Icon name={isPlaying ? 'pause' : 'play'} size={size * 0.56} color="onFill" />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
