import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import type { HeadlessOptions } from '../../dev/standIns/createHeadlessServices';
import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  storeTripWithNotes,
  type WaypointFields,
} from '../support/noteRecords';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const TWO_CARDS = [{ notes: [{ text: 'First card' }, { text: 'Second card' }] }];
const IMAGE_LOAD = { nativeEvent: { source: { width: 4, height: 3 } } };

function setWindowSize(width: number, height: number) {
  act(() => Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } }));
}

async function openMovie(waypointFields: WaypointFields[], options?: HeadlessOptions) {
  const app = await launchNativeApp(options);
  const { trip, notes } = await storeTripWithNotes(app, waypointFields);
  await renderApp(app, 'MoviePlayer', { tripId: trip.id });
  await screen.findByRole('progressbar');
  const advanceTime = (durationMs: number) => act(async () => app.services.clock.advanceTime(durationMs));
  return { ...app.services, notes, advanceTime };
}

const getCurrentItem = () => within(screen.getByTestId('movie.currentItem'));

beforeEach(() => {
  setWindowSize(390, 844);
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(false);
});

test('the caption gives the waypoint, its local time and its speed', async () => {
  await openMovie([{ notes: [] }, { title: 'Flat-out run', notes: [{ text: 'Calm' }] }]);
  expect(screen.getByTestId('waypointCaption')).toHaveTextContent(
    /^Waypoint 2 of 2Flat-out run2:41\spm · 36.0 kn$/,
  );
});

test('a photo gives way to the next note after 4 s', async () => {
  const { advanceTime } = await openMovie([{ notes: [buildPhotoFields(), { text: 'Calm' }] }]);
  fireEvent(screen.getByTestId('photo.image'), 'load', IMAGE_LOAD);
  await advanceTime(4000);
  expect(getCurrentItem().getByText('Calm')).toBeOnTheScreen();
});

test('the next photo is mounted before its turn', async () => {
  await openMovie([{ notes: [{ text: 'Calm' }, buildPhotoFields()] }]);
  const standbyItem = within(screen.getByTestId('movie.standbyItem', { includeHiddenElements: true }));
  expect(standbyItem.getByTestId('photo.image', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a video shows on the video surface', async () => {
  await openMovie([{ notes: [buildVideoFields()] }]);
  expect(getCurrentItem().getByTestId('videoSurface')).toBeOnTheScreen();
});

test('a voice memo shows how far it has played', async () => {
  const { advanceTime } = await openMovie([{ notes: [buildMemoFields(18)] }]);
  await advanceTime(5500);
  expect(getCurrentItem().getByText('0:05 / 0:18')).toBeOnTheScreen();
});

test('Pause holds the current card', async () => {
  const { advanceTime } = await openMovie(TWO_CARDS);
  await pressButton('Pause');
  await advanceTime(10_000);
  expect(getCurrentItem().getByText('First card')).toBeOnTheScreen();
});

test('Next shows the next card', async () => {
  await openMovie(TWO_CARDS);
  await pressButton('Next note');
  expect(getCurrentItem().getByText('Second card')).toBeOnTheScreen();
});

test('Previous shows the card before', async () => {
  const { advanceTime } = await openMovie(TWO_CARDS);
  await advanceTime(4000);
  await pressButton('Previous note');
  expect(getCurrentItem().getByText('First card')).toBeOnTheScreen();
});

test('the end card gives the figures of the trip', async () => {
  const { advanceTime } = await openMovie(TWO_CARDS);
  await advanceTime(8000);
  expect(screen.getByTestId('movie.endCard')).toHaveTextContent(
    /1 waypoint · 2 notesDistance18.4NMDuration1:12hMax speed41.2kn/,
  );
});

test('Replay starts over', async () => {
  const { advanceTime } = await openMovie(TWO_CARDS);
  await advanceTime(8000);
  await pressButton('Replay');
  expect(getCurrentItem().getByText('First card')).toBeOnTheScreen();
});

test('a broken photo is skipped with a notice', async () => {
  await openMovie([{ notes: [buildPhotoFields(), { text: 'Calm' }] }]);
  fireEvent(screen.getByTestId('photo.image'), 'error', { nativeEvent: { error: 'no file' } });
  expect(screen.getByText('Skipped a note whose file is missing or damaged.')).toBeOnTheScreen();
});

test('the end card tells of a broken last note', async () => {
  const { files, notes, advanceTime } = await openMovie([{ notes: [{ text: 'Calm' }, buildVideoFields()] }]);
  await files.remove(notes[1]!.filePath!);
  await advanceTime(4000);
  expect(screen.getByTestId('movie.endCard')).toHaveTextContent(/Skipped a note/);
});

test('the screen stays awake until the movie ends', async () => {
  const { systemLog, advanceTime } = await openMovie(TWO_CARDS);
  const wasAwake = systemLog.awakeTags.has('movie');
  await advanceTime(8000);
  expect([wasAwake, systemLog.awakeTags.has('movie')]).toEqual([true, false]);
});

test('Close releases the players', async () => {
  const { mediaPlayers } = await openMovie([{ notes: [buildVideoFields()] }]);
  await pressButton('Close');
  expect(mediaPlayers.listPlayers()).toEqual([]);
});

test('a trip without notes says what to do', async () => {
  const app = await launchNativeApp();
  const { trip } = await storeTripWithNotes(app, [{ notes: [] }]);
  await renderApp(app, 'MoviePlayer', { tripId: trip.id });
  expect(await screen.findByText('Add media notes to waypoints first.')).toBeOnTheScreen();
});

test('Retry plays the movie after a failed read', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const app = await launchNativeApp();
  const { trip } = await storeTripWithNotes(app, TWO_CARDS);
  const getValues = jest
    .spyOn(app.services.keyValueStore, 'getValues')
    .mockRejectedValue(new Error('read failed'));
  await renderApp(app, 'MoviePlayer', { tripId: trip.id });
  await screen.findByText('The notes could not be opened');
  getValues.mockRestore();
  warn.mockRestore();
  await pressButton('Retry');
  expect(await screen.findByText('First card')).toBeOnTheScreen();
});

describe('controls', () => {
  const findPauseButton = () => screen.queryByRole('button', { name: 'Pause' });

  test('they stay while the phone is upright', async () => {
    const { advanceTime } = await openMovie(TWO_CARDS);
    await advanceTime(3000);
    expect(findPauseButton()).toBeOnTheScreen();
  });

  test('they hide after 3 s in landscape, and the caption stays', async () => {
    setWindowSize(844, 390);
    const { advanceTime } = await openMovie(TWO_CARDS);
    await advanceTime(3000);
    expect(screen.queryAllByRole('button')).toEqual([]);
    expect(screen.getByTestId('waypointCaption')).toBeOnTheScreen();
  });

  test('a tap brings them back', async () => {
    setWindowSize(844, 390);
    const { advanceTime } = await openMovie(TWO_CARDS);
    await advanceTime(3000);
    await userEvent.press(screen.getByTestId('movie.stage'));
    expect(findPauseButton()).toBeOnTheScreen();
  });

  test('they never hide from a screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
    setWindowSize(844, 390);
    const { advanceTime } = await openMovie(TWO_CARDS);
    await advanceTime(3000);
    expect(findPauseButton()).toBeOnTheScreen();
  });

  test('turning the phone keeps the video playing', async () => {
    const { mediaPlayers, advanceTime } = await openMovie([{ notes: [buildVideoFields()] }]);
    await advanceTime(1200);
    setWindowSize(844, 390);
    await advanceTime(1000);
    expect(mediaPlayers.listPlayers().map((player) => player.getPositionS())).toEqual([2]);
  });
});

describe('casting', () => {
  test('it pauses the movie', async () => {
    await openMovie(TWO_CARDS);
    await pressButton('Play on a TV');
    expect(screen.getByLabelText('Play', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('iOS shows the AirPlay picker and the steps for Screen Mirroring', async () => {
    await openMovie(TWO_CARDS, { platform: 'ios' });
    await pressButton('Play on a TV');
    expect(screen.getByRole('button', { name: 'AirPlay' })).toBeOnTheScreen();
    expect(screen.getByText('Open Control Centre and tap Screen Mirroring.')).toBeOnTheScreen();
  });

  test('Android opens its cast settings', async () => {
    const { casting } = await openMovie(TWO_CARDS, { platform: 'android' });
    await pressButton('Play on a TV');
    expect(casting.getOpenCount()).toBe(1);
  });

  test('Android without cast settings shows its own steps and no AirPlay', async () => {
    const { casting } = await openMovie(TWO_CARDS, { platform: 'android' });
    casting.removeCastSettings();
    await pressButton('Play on a TV');
    expect(await screen.findByText(/tap Screen Cast or Smart View/)).toBeOnTheScreen();
    expect(screen.queryByText(/AirPlay/)).toBeNull();
  });
});
