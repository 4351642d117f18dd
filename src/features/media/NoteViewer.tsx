import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { isTimedNote } from '../../lib/movie/movieItems';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Sheet } from '../../ui/Sheet';
import { getWaypointTitle } from '../waypoints/waypointText';
import { MediaEdge } from './MediaEdge';
import { MediaScreen } from './MediaScreen';
import { MediaTitleBar } from './MediaTitleBar';
import type { TripMedia } from './TripMediaLoader';
import { useBarClearance } from './useBarClearance';
import { useNotePlayer } from './useNotePlayer';
import { ViewerPage } from './ViewerPage';
import { ViewerTransport } from './ViewerTransport';
import { WaypointCaption } from './WaypointCaption';

/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM = 5;
/** A downward pull of this many dp closes the viewer. */
const CLOSE_DISTANCE = 120;

interface NotePage {
  note: MediaNote;
  waypoint: WaypointEntry;
}

interface NotePagerProps extends TripMedia {
  pages: NotePage[];
  page: NotePage;
  onSelect: (noteId: string) => void;
}

function NotePager({ trip, waypoints, pages, page, onSelect }: NotePagerProps): ReactElement {
  const { goBack } = useNavigation();
  const { note, waypoint } = page;
  const pageIndex = pages.indexOf(page);
  const galleryRef = useRef<GalleryRefType>(null);
  const player = useNotePlayer(note);
  const { clearance, measureTopBar, measureBottomBar } = useBarClearance();
  const [isImmersive, setIsImmersive] = useState(false);
  const [isOverflowingById, setIsOverflowingById] = useState<Record<string, boolean>>({});
  const [isReading, setIsReading] = useState(false);
  const isTimed = isTimedNote(note);
  const hasPicture = note.kind === 'photo' || note.kind === 'video';

  useEffect(() => {
    if (isTimed) player.play();
  }, [isTimed, player]);

  const selectPage = useCallback(
    (index: number) => {
      const selectedPage = pages[index];
      if (selectedPage) onSelect(selectedPage.note.id);
    },
    [pages, onSelect],
  );

  function stepPage(step: 1 | -1): void {
    galleryRef.current?.setIndex(pageIndex + step);
    selectPage(pageIndex + step);
  }

  const toggleBars = useCallback(() => setIsImmersive((wasImmersive) => !wasImmersive), []);

  const closeOnPull = useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      if (released && translateY > CLOSE_DISTANCE) scheduleOnRN(goBack);
    },
    [goBack],
  );

  const renderPage = useCallback(
    (renderedPage: NotePage) => (
      <ViewerPage
        note={renderedPage.note}
        clearance={clearance}
        activePlayer={renderedPage.note.id === note.id ? player : null}
        onTextOverflow={(noteId, isOverflowing) =>
          setIsOverflowingById((previous) => ({ ...previous, [noteId]: isOverflowing }))
        }
      />
    ),
    [clearance, note.id, player],
  );

  return (
    <>
      <MediaScreen>
        <View style={styles.gallery}>
          <Gallery
            ref={galleryRef}
            data={pages}
            renderItem={renderPage}
            keyExtractor={(keyedPage) => keyedPage.note.id}
            initialIndex={pageIndex}
            windowSize={MOUNTED_PAGE_COUNT}
            gap={SPACE.lg}
            maxScale={MAX_ZOOM}
            zoomEnabled={note.kind === 'photo'}
            tapOnEdgeToItem={false}
            onIndexChange={selectPage}
            onTap={toggleBars}
            onVerticalPull={closeOnPull}
          />
        </View>
        {!(isImmersive && hasPicture) && (
          <>
            <MediaEdge edge="top" hasScrim={hasPicture} onLayout={measureTopBar}>
              <MediaTitleBar
                title={translate('playback.notePosition', { number: pageIndex + 1, total: pages.length })}
              />
            </MediaEdge>
            <MediaEdge
              edge="bottom"
              hasScrim={hasPicture}
              onLayout={measureBottomBar}
              style={styles.bottomBar}
            >
              {isTimed && <ViewerTransport player={player} />}
              {isOverflowingById[note.id] && (
                <Button
                  label={translate('playback.viewer.readAll')}
                  icon="text-long"
                  size="compact"
                  onPress={() => setIsReading(true)}
                />
              )}
              <View style={styles.captionRow}>
                <WaypointCaption trip={trip} waypoint={waypoint} waypointCount={waypoints.length} />
                <IconButton
                  label={translate('playback.previous')}
                  icon="chevron-left"
                  isDisabled={pageIndex === 0}
                  onPress={() => stepPage(-1)}
                />
                <IconButton
                  label={translate('playback.next')}
                  icon="chevron-right"
                  isDisabled={pageIndex === pages.length - 1}
                  onPress={() => stepPage(1)}
                />
              </View>
            </MediaEdge>
          </>
        )}
      </MediaScreen>
      <Sheet isOpen={isReading} title={getWaypointTitle(waypoint)} onClose={() => setIsReading(false)}>
        <AppText selectable>{note.text}</AppText>
      </Sheet>
    </>
  );
}

interface NoteViewerProps extends TripMedia {
  noteId: string;
  onSelect: (noteId: string) => void;
}

/** Pages through every note of the trip, in the order of the movie. */
export function NoteViewer({ noteId, ...props }: NoteViewerProps): ReactElement | null {
  const pages = useMemo(
    () => props.waypoints.flatMap((waypoint) => waypoint.notes.map((note) => ({ note, waypoint }))),
    [props.waypoints],
  );
  const page = pages.find(({ note }) => note.id === noteId);
  // The gallery keeps its own index, which goes stale when Undo or a late attachment inserts a note.
  return page ? <NotePager key={pages.length} pages={pages} page={page} {...props} /> : null;
}

const styles = StyleSheet.create({
  gallery: { position: 'absolute', inset: 0, zIndex: 0 },
  bottomBar: { gap: SPACE.md },
  captionRow: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.sm, pointerEvents: 'box-none' },
});
