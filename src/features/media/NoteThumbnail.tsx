import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { hasPicture } from '../../lib/waypoints/noteKinds';
import { listTilePicturePaths } from '../../lib/waypoints/noteTiles';
import { RADIUS } from '../../theme/metrics';
import { createThemedStyles, ThemeProvider } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { formatMediaDuration } from './describeNote';
import { MEDIA_THEME, SCRIM_COLOR } from './mediaTheme';
import { useFileUri } from './useFileUri';

interface NoteThumbnailProps {
  note: MediaNote;
  size: number;
}

function TileCaption({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="tab" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {text}
    </AppText>
  );
}

function PictureTile({ note, size }: NoteThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failureCount, setFailureCount] = useState(0);
  const uri = useFileUri(listTilePicturePaths(note)[failureCount] ?? null);

  if (uri === null && failureCount > 0) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.tile, styles.missingTile]}>
        <Icon name={note.kind === 'video' ? 'video-off-outline' : 'image-off-outline'} color="mutedText" />
        <TileCaption text={translate('playback.unavailable.thumbnail')} />
      </View>
    );
  }
  return (
    <>
      {uri !== null && (
        <Image
          key={uri}
          source={{ uri }}
          contentFit="cover"
          cachePolicy="memory"
          onError={() => setFailureCount(failureCount + 1)}
          style={StyleSheet.absoluteFill}
          testID="noteThumbnail.image"
        />
      )}
      {note.kind === 'video' && (
        <ThemeProvider value={MEDIA_THEME}>
          <View style={[styles.playDisc, { width: size * 0.46, height: size * 0.46 }]}>
            <Icon name="play" size={size * 0.34} />
          </View>
        </ThemeProvider>
      )}
    </>
  );
}

/** A square tile for any kind of note. Decorative: the control that holds it carries the label. */
export function NoteThumbnail({ note, size }: NoteThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      {hasPicture(note) && <PictureTile key={note.id} note={note} size={size} />}
      {note.kind === 'text' && <Icon name="format-quote-open" size={size * 0.5} color="primary" />}
      {note.kind === 'audio' && (
        <>
          <Icon name="waveform" size={size * 0.5} color="primary" />
          <TileCaption text={formatMediaDuration(note.durationS ?? 0)} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.thumbnail,
    backgroundColor: colors.tint,
  },
  missingTile: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
  playDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: SCRIM_COLOR,
  },
}));
