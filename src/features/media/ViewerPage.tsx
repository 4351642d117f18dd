import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { useStore } from 'zustand';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { MAX_CARD_LENGTH } from '../../lib/movie/textCards';
import type { NotePlayer } from '../../store/playback/notePlayer';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { NoteCard, type CardClearance } from './NoteCard';
import { PhotoDisplay } from './PhotoDisplay';
import { useNotePlayer } from './useNotePlayer';
import { VideoDisplay } from './VideoDisplay';
import { VoiceMemoDisplay } from './VoiceMemoDisplay';

type FileKind = Exclude<MediaNote['kind'], 'text'>;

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
  /** The note's text is taller than the page. */
  onTextOverflow: (noteId: string, isOverflowing: boolean) => void;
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
          <VoiceMemoDisplay note={note} player={player} />
        </NoteCard>
      )}
    </View>
  );
}

/** The gallery takes every touch, so this scroll view only measures and clips. Read All scrolls. */
function TextPage({ note, clearance, onTextOverflow }: ViewerPageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const text = note.text ?? '';
  const availableHeight = height - clearance.top - clearance.bottom;
  return (
    <View style={{ width, height }}>
      <NoteCard clearance={clearance}>
        <ScrollView
          // A new key measures again when only the available height changes.
          key={availableHeight}
          scrollEnabled={false}
          style={styles.textFrame}
          onContentSizeChange={(_, contentHeight) => onTextOverflow(note.id, contentHeight > availableHeight)}
          testID="viewer.text"
        >
          <Icon name="format-quote-open" size={44} color="primary" />
          <AppText variant={text.length > MAX_CARD_LENGTH ? 'section' : 'title'}>{text}</AppText>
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
});
