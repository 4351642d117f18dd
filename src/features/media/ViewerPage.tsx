import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { MAX_CARD_LENGTH } from '../../lib/movie/textCards';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { SPACE } from '../../theme/metrics';
import { FONT_FAMILY, getMaxFontScale, TEXT_STYLES } from '../../theme/textStyles';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { NoteCard, type CardClearance } from './NoteCard';
import { PhotoDisplay } from './PhotoDisplay';
import { QuoteMark } from './QuoteMark';
import { useNotePlayer } from './useNotePlayer';
import { VideoDisplay } from './VideoDisplay';
import { VoiceMemoDisplay } from './VoiceMemoDisplay';

type FileKind = Exclude<MediaNote['kind'], 'text'>;

const QUOTE_MARK_SIZE = 44;
const UNAVAILABLE_ICONS: Record<FileKind, IconName> = {
  photo: 'image-off-outline',
  video: 'video-off-outline',
  audio: 'microphone-off',
};

interface PageProps {
  note: MediaNote;
  clearance: CardClearance;
}

interface ViewerPageProps extends PageProps {
  /** The viewer's player, on the current page only. */
  activePlayer: NotePlayer | null;
  onTextMeasured: (isTallerThanPage: boolean) => void;
}

function UnavailablePage({ kind, clearance }: { kind: FileKind; clearance: CardClearance }): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <View style={{ width, height }}>
      <NoteCard clearance={clearance}>
        <View accessible style={styles.unavailable}>
          <Icon name={UNAVAILABLE_ICONS[kind]} size={48} color="mutedText" />
          <AppText variant="heading" isCentered maxFontSizeMultiplier={1.3}>
            {translate(`playback.unavailable.${kind}`)}
          </AppText>
          <AppText color="mutedText" isCentered maxFontSizeMultiplier={1.3}>
            {translate('playback.unavailable.message')}
          </AppText>
        </View>
      </NoteCard>
    </View>
  );
}

/** Takes the photo's own shape, so that a zoomed photo pans only as far as its edges. */
function PhotoPage({ note, clearance }: PageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);
  const [hasFailed, setHasFailed] = useState(note.filePath === null);
  if (hasFailed) return <UnavailablePage kind="photo" clearance={clearance} />;
  return (
    <View style={fitContainer(aspectRatio, { width, height })}>
      <PhotoDisplay note={note} isZoomable onLoad={setAspectRatio} onError={() => setHasFailed(true)} />
    </View>
  );
}

function TimedPage({ note, clearance, activePlayer }: ViewerPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  // A neighbouring page draws from a player that never opens its file.
  const idlePlayer = useNotePlayer(note);
  const player = activePlayer ?? idlePlayer;
  const hasFailed = useStore(player.state, ({ status }) => status === 'failed');
  const isVideo = note.kind === 'video';
  if (hasFailed) return <UnavailablePage kind={isVideo ? 'video' : 'audio'} clearance={clearance} />;
  return (
    <View style={{ width, height }}>
      {isVideo ? (
        <VideoDisplay note={note} player={player} />
      ) : (
        <NoteCard clearance={clearance}>
          <VoiceMemoDisplay note={note} player={player} hasTime={false} />
        </NoteCard>
      )}
    </View>
  );
}

/** The gallery takes every touch, so this scroll view only measures and clips. Read All scrolls. */
function TextPage({ note, clearance, onTextMeasured }: ViewerPageProps): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const text = note.text ?? '';
  const variant = text.length > MAX_CARD_LENGTH ? 'section' : 'title';
  const lineHeight = TEXT_STYLES[variant].lineHeight * Math.min(fontScale, getMaxFontScale(variant));
  const availableHeight = height - clearance.top - clearance.bottom - QUOTE_MARK_SIZE;
  const maxHeight = Math.max(1, Math.floor(availableHeight / lineHeight)) * lineHeight;
  return (
    <View style={{ width, height }}>
      <NoteCard clearance={clearance}>
        <QuoteMark size={QUOTE_MARK_SIZE} />
        <ScrollView
          // A new key measures again when only the available height changes.
          key={maxHeight}
          scrollEnabled={false}
          style={[styles.textFrame, { maxHeight }]}
          onContentSizeChange={(_, contentHeight) =>
            onTextMeasured(contentHeight > maxHeight + lineHeight / 2)
          }
          testID="viewer.text"
        >
          <AppText variant={variant} style={styles.text}>
            {text}
          </AppText>
        </ScrollView>
      </NoteCard>
    </View>
  );
}

const PAGES = { photo: PhotoPage, video: TimedPage, audio: TimedPage, text: TextPage };

export function ViewerPage(props: ViewerPageProps): ReactElement {
  const Page = PAGES[props.note.kind];
  return (
    <View aria-hidden={props.activePlayer === null}>
      <Page {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  unavailable: { alignItems: 'center', gap: SPACE.sm },
  textFrame: { flexGrow: 0 },
  text: { fontFamily: FONT_FAMILY.semiBold },
});
