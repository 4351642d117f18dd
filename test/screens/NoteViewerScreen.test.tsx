import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  storeTripWithNotes,
  type WaypointFields,
} from '../support/noteRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const SLIDER_WIDTH = 200;

async function openViewer(waypointFields: WaypointFields[], noteIndex = 0) {
  const app = await launchNativeApp();
  const { trip, notes } = await storeTripWithNotes(app, waypointFields);
  await renderApp(app, 'NoteViewer', { tripId: trip.id, noteId: notes[noteIndex]!.id });
  await screen.findByTestId('waypointCaption');
  const advanceTime = (durationMs: number) => act(async () => app.services.clock.advanceTime(durationMs));
  return { ...app.services, notes, advanceTime };
}

/** A video of 40 s has played for 1 s. */
async function openPlayingVideo() {
  const context = await openViewer([{ notes: [buildVideoFields(40), { text: 'Calm' }] }]);
  await context.advanceTime(1200);
  const slider = screen.getByRole('adjustable');
  await act(async () => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } }));
  return { ...context, slider, nativePlayer: context.mediaPlayers.listPlayers()[0]! };
}

test('the viewer opens on the chosen note', async () => {
  await openViewer([{ notes: [{ text: 'First' }] }, { notes: [{ text: 'Second' }, { text: 'Third' }] }], 1);
  expect(screen.getByText('Note 2 of 3')).toBeOnTheScreen();
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('Next crosses into the next waypoint', async () => {
  await openViewer([{ notes: [{ text: 'First' }] }, { title: 'Swim stop', notes: [{ text: 'Second' }] }]);
  await pressButton('Next note');
  expect(screen.getByTestId('waypointCaption')).toHaveTextContent(/Waypoint 2 of 2Swim stop/);
});

test('Previous is disabled on the first note', async () => {
  await openViewer([{ notes: [{ text: 'First' }, { text: 'Second' }] }]);
  expect(screen.getByRole('button', { name: 'Previous note' })).toBeDisabled();
});

test('the filmstrip jumps to a note', async () => {
  await openViewer([{ notes: [{ text: 'First' }, { text: 'Second' }, { text: 'Third' }] }]);
  await pressButton('Text, Third');
  expect(screen.getByText('Note 3 of 3')).toBeOnTheScreen();
});

test('a video plays when it is opened', async () => {
  const { slider } = await openPlayingVideo();
  expect(slider).toHaveAccessibilityValue({ text: '0:01 of 0:40' });
});

test('a neighbouring video is not opened', async () => {
  const { mediaPlayers } = await openViewer([{ notes: [{ text: 'Calm' }, buildVideoFields()] }]);
  expect(mediaPlayers.listPlayers()).toEqual([]);
});

test('leaving a video releases its player', async () => {
  const { mediaPlayers } = await openPlayingVideo();
  await pressButton('Next note');
  expect(mediaPlayers.listPlayers()).toEqual([]);
});

test('a tap on the scrubber seeks', async () => {
  const { nativePlayer } = await openPlayingVideo();
  const tapEvents = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({
    state,
    x: SLIDER_WIDTH * 0.75,
  }));
  act(() => fireGestureHandler(getByGestureTestId('seekSlider.tap'), tapEvents));
  expect(nativePlayer.getPositionS()).toBe(30);
});

test('a drag on the scrubber seeks and plays on', async () => {
  const { nativePlayer } = await openPlayingVideo();
  const dragEvents = [
    { state: State.BEGAN, x: 5 },
    { state: State.ACTIVE, x: 20 },
    { x: 100 },
    { state: State.END, x: 100 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('seekSlider.drag'), dragEvents));
  expect([nativePlayer.getPositionS(), nativePlayer.isPlaying()]).toEqual([20, true]);
});

test('a screen reader steps the scrubber by a tenth', async () => {
  const { slider, nativePlayer } = await openPlayingVideo();
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(nativePlayer.getPositionS()).toBe(5);
});

test('the screen stays awake while a memo plays', async () => {
  const { systemLog } = await openViewer([{ notes: [buildMemoFields(300)] }]);
  const tagCountWhilePlaying = systemLog.awakeTags.size;
  await pressButton('Pause');
  expect([tagCountWhilePlaying, systemLog.awakeTags.size]).toEqual([1, 0]);
});

test('a missing photo shows a placeholder', async () => {
  await openViewer([{ notes: [buildPhotoFields()] }]);
  fireEvent(screen.getByTestId('photo.image'), 'error', { nativeEvent: { error: 'no file' } });
  expect(screen.getByText('This photo can’t be shown')).toBeOnTheScreen();
});

test.each([
  ['video', buildVideoFields()],
  ['voice memo', buildMemoFields()],
])('a corrupt %s shows a placeholder and no scrubber', async (kindName, noteFields) => {
  const { mediaPlayers, advanceTime } = await openViewer([{ notes: [noteFields] }]);
  mediaPlayers.describeFile(noteFields.filePath!, 'corrupt');
  await advanceTime(1000);
  expect(screen.getByText(`This ${kindName} can’t be played`)).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable')).toBeNull();
});

test('text that is taller than the page can be read in a sheet', async () => {
  await openViewer([{ notes: [{ text: 'A long story' }] }]);
  fireEvent(screen.getByTestId('viewer.text'), 'contentSizeChange', 300, 5000);
  await pressButton('Read All');
  expect(screen.getByTestId('viewer.textSheet')).toHaveTextContent(/A long story$/);
});

test('a note that no longer exists says so', async () => {
  const app = await launchNativeApp();
  const { trip } = await storeTripWithNotes(app, [{ notes: [{ text: 'Calm' }] }]);
  await renderApp(app, 'NoteViewer', { tripId: trip.id, noteId: randomUUID() });
  expect(await screen.findByText('This note is no longer in the trip')).toBeOnTheScreen();
});
