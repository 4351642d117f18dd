import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { translate } from '../../i18n/translate';
import type { MediaNote } from '../../lib/model/mediaNote';
import { hasPicture, isTimedNote } from '../../lib/waypoints/noteKinds';
import type { WaypointEntry } from '../../lib/waypoints/waypointEntry';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { getWaypointTitle } from '../waypoints/waypointText';
import { MediaEdge } from './MediaEdge';
import { MediaScreen } from './MediaScreen';
import { MediaTitleBar } from './MediaTitleBar';
import type { TripMedia } from './TripMediaLoader';
import { useBarClearance } from './useBarClearance';
import { useCloseScreen } from './useCloseScreen';
import { useNotePlayer } from './useNotePlayer';
import { ViewerControls } from './ViewerControls';
import { ViewerPage } from './ViewerPage';
import { ViewerTransport } from './ViewerTransport';
import { WaypointCaption } from './WaypointCaption';

/** The current page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM = 5;
/** Downward pulls, in dp, that close the viewer. Under reduced motion the gallery reports no release. */
const CLOSE_DISTANCE = { released: 100, held: 220 };

interface NoteViewerProps extends TripMedia {
  noteId: string;
  onSelect: (noteId: string) => void;
}

interface NotePagerProps extends Omit<NoteViewerProps, 'noteId'> {
  notes: MediaNote[];
  note: MediaNote;
  waypoint: WaypointEntry;
}

function NotePager({ trip, waypoints, notes, note, waypoint, onSelect }: NotePagerProps): ReactElement {
  const closeScreen = useCloseScreen();
  const galleryRef = useRef<GalleryRefType>(null);
  const player = useNotePlayer(note);
  const { clearance, measureTopBar, measureBottomBar } = useBarClearance();
  const [isImmersive, setIsImmersive] = useState(false);
  const [isOverflowingById, setIsOverflowingById] = useState<Record<string, boolean>>({});
  const [isReading, setIsReading] = useState(false);
  const noteIndex = notes.indexOf(note);
  const isTimed = isTimedNote(note);
  const isOverflowing = isOverflowingById[note.id] === true;
  const isPicture = hasPicture(note);

  useEffect(() => {
    if (isTimed) player.play();
  }, [isTimed, player]);

  function handleIndexChange(index: number): void {
    const selectedNote = notes[index];
    if (selectedNote) onSelect(selectedNote.id);
  }

  function jumpToNote(index: number): void {
    galleryRef.current?.setIndex(index);
    handleIndexChange(index);
  }

  function handleTap(): void {
    if (isPicture) setIsImmersive(!isImmersive);
    else if (isOverflowing) setIsReading(true);
  }

  // Runs on every frame of a pull, and while the page springs back.
  function closeOnPull({ translateY, released }: VerticalPullOptions): void {
    'worklet';
    if (translateY > (released ? CLOSE_DISTANCE.released : CLOSE_DISTANCE.held)) scheduleOnRN(closeScreen);
  }

  const renderPage = useCallback(
    (pageNote: MediaNote) => (
      <ViewerPage
        note={pageNote}
        clearance={clearance}
        activePlayer={pageNote.id === note.id ? player : null}
        onTextMeasured={(isTooTall) =>
          setIsOverflowingById((previous) => ({ ...previous, [pageNote.id]: isTooTall }))
        }
      />
    ),
    [clearance, note.id, player],
  );

  const readAllButton = isOverflowing && (
    <Button
      label={translate('playback.viewer.readAll')}
      icon="text-long"
      size="compact"
      onPress={() => setIsReading(true)}
    />
  );

  return (
    <>
      <MediaScreen>
        <View style={styles.gallery}>
          <Gallery
            ref={galleryRef}
            data={notes}
            renderItem={renderPage}
            keyExtractor={({ id }) => id}
            initialIndex={noteIndex}
            windowSize={MOUNTED_PAGE_COUNT}
            gap={SPACE.lg}
            maxScale={MAX_ZOOM}
            zoomEnabled={note.kind === 'photo'}
            tapOnEdgeToItem={false}
            onIndexChange={handleIndexChange}
            onTap={handleTap}
            onVerticalPull={closeOnPull}
          />
        </View>
        {!(isImmersive && isPicture) && (
          <>
            <MediaEdge edge="top" hasScrim={isPicture} onLayout={measureTopBar}>
              <MediaTitleBar
                title={translate('playback.notePosition', { number: noteIndex + 1, total: notes.length })}
              />
            </MediaEdge>
            <MediaEdge edge="bottom" hasScrim={isPicture} onLayout={measureBottomBar}>
              <ViewerControls
                notes={notes}
                noteIndex={noteIndex}
                caption={<WaypointCaption trip={trip} waypoint={waypoint} waypointCount={waypoints.length} />}
                noteControl={isTimed ? <ViewerTransport player={player} /> : readAllButton}
                onSelect={jumpToNote}
              />
            </MediaEdge>
          </>
        )}
      </MediaScreen>
      <Sheet
        isOpen={isReading}
        title={getWaypointTitle(waypoint)}
        onClose={() => setIsReading(false)}
        testID="viewer.textSheet"
      >
        <AppText selectable>{note.text}</AppText>
      </Sheet>
    </>
  );
}

/** Pages through every note of the trip, in the order of the movie. */
export function NoteViewer({ noteId, ...props }: NoteViewerProps): ReactElement | null {
  const notes = useMemo(() => props.waypoints.flatMap((entry) => entry.notes), [props.waypoints]);
  const note = notes.find(({ id }) => id === noteId);
  const waypoint = props.waypoints.find(({ id }) => id === note?.waypointId);
  if (!note || !waypoint) return null;
  // The gallery keeps its own index, which goes stale when Undo or a late attachment inserts a note.
  return <NotePager key={notes.length} notes={notes} note={note} waypoint={waypoint} {...props} />;
}

const styles = StyleSheet.create({ gallery: { position: 'absolute', inset: 0, zIndex: 0 } });
