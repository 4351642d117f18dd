import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { useFileUri } from './useFileUri';

interface PhotoDisplayProps {
  note: MediaNote;
  /** Decodes every pixel instead of the view's size, so that the photo stays sharp when enlarged. */
  isZoomable?: boolean;
  onLoad: (aspectRatio: number) => void;
  onError: () => void;
}

/** Fills its parent with a photo, uncropped. The thumbnail shows until the photo is decoded. */
export function PhotoDisplay({ note, isZoomable, onLoad, onError }: PhotoDisplayProps): ReactElement {
  const uri = useFileUri(note.filePath);
  const thumbnailUri = useFileUri(note.thumbnailPath);
  return (
    <View accessible role="img" aria-label={translate('playback.kind.photo')} style={styles.photo}>
      <Image
        source={uri}
        placeholder={thumbnailUri}
        contentFit="contain"
        placeholderContentFit="contain"
        // The file is local, so a disk cache would only outlive a deleted note.
        cachePolicy="none"
        allowDownscaling={!isZoomable}
        onLoad={({ source }) => onLoad(source.width / source.height)}
        onError={onError}
        style={StyleSheet.absoluteFill}
        testID="photo.image"
      />
    </View>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1, pointerEvents: 'none' } });
