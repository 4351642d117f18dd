import { launchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { SIMULATED_LOAD_TIME_MS } from '../../../dev/standIns/playback/simulatedMediaPlayers';
import { buildMovieItems } from '../../../src/lib/movie/movieItems';
import {
  buildMemoFields,
  buildPhotoFields,
  buildVideoFields,
  storeTripWithNotes,
  type NoteFields,
} from '../../support/noteRecords';

const TEXT = { text: 'Calm' };

async function createMovie(noteFields: NoteFields[]) {
  const app = await launchHeadlessApp();
  const { waypoints, notes } = await storeTripWithNotes(app, [{ notes: noteFields }]);
  const session = app.runtime.playback.createMovieSession(buildMovieItems(waypoints));
  const listPlayingFlags = () => app.services.mediaPlayers.listPlayers().map((player) => player.isPlaying());
  return { ...app, ...app.services, session, notes, getMovie: session.state.getState, listPlayingFlags };
}

async function openMovie(noteFields: NoteFields[]) {
  const context = await createMovie(noteFields);
  return { ...context, closeSession: context.session.open() };
}

test('each item starts exactly when the one before has run its length', async () => {
  const { session, clock } = await openMovie([TEXT, buildVideoFields(6), buildMemoFields(12), TEXT]);
  const startTimeMs = clock.getTimeMs();
  const startOffsetsMs: number[] = [];
  session.state.subscribe((movie, previous) => {
    if (movie.itemIndex !== previous.itemIndex) startOffsetsMs.push(clock.getTimeMs() - startTimeMs);
  });
  clock.advanceTime(60_000);
  expect(startOffsetsMs).toEqual([4000, 10_000, 22_000, 26_000]);
});

test('a photo shows for 4 s from when it loaded', async () => {
  const { session, clock, getMovie } = await openMovie([buildPhotoFields(), TEXT]);
  clock.advanceTime(500);
  session.dispatch({ type: 'itemLoaded', itemIndex: 0 });
  clock.advanceTime(3999);
  const indexBefore = getMovie().itemIndex;
  clock.advanceTime(1);
  expect([indexBefore, getMovie().itemIndex]).toEqual([0, 1]);
});

test('a resumed card shows for the rest of its 4 s', async () => {
  const { session, clock, getMovie } = await openMovie([TEXT, TEXT]);
  clock.advanceTime(3000);
  session.dispatch({ type: 'pause' });
  clock.advanceTime(30_000);
  session.dispatch({ type: 'play' });
  clock.advanceTime(1500);
  expect(getMovie()).toMatchObject({ itemIndex: 1, runningSinceMs: clock.getTimeMs() - 500 });
});

test('the next video is open but silent', async () => {
  const { clock, getMovie, listPlayingFlags } = await openMovie([TEXT, buildVideoFields()]);
  clock.advanceTime(1000);
  expect([getMovie().loadedIndexes, listPlayingFlags()]).toEqual([[1], [false]]);
});

test('skipping a video silences it', async () => {
  const { session, clock, listPlayingFlags } = await openMovie([buildVideoFields(), buildMemoFields()]);
  clock.advanceTime(1000);
  session.dispatch({ type: 'next' });
  expect(listPlayingFlags()).toEqual([false, true]);
});

test('a video that is returned to plays from its start', async () => {
  const { session, clock, mediaPlayers } = await openMovie([buildVideoFields(), TEXT]);
  clock.advanceTime(5000);
  session.dispatch({ type: 'next' });
  session.dispatch({ type: 'previous' });
  clock.advanceTime(1000);
  expect(mediaPlayers.listPlayers()[0]!.getPositionS()).toBe(1);
});

test('a movie of one video replays', async () => {
  const { session, clock, mediaPlayers } = await openMovie([buildVideoFields(2)]);
  clock.advanceTime(5000);
  session.dispatch({ type: 'replay' });
  clock.advanceTime(1000);
  expect(mediaPlayers.listPlayers()[0]!.getPositionS()).toBe(1);
});

test('a long movie holds three players', async () => {
  const { clock, mediaPlayers } = await openMovie(Array.from({ length: 20 }, () => buildVideoFields(1)));
  clock.advanceTime(10_500);
  expect(mediaPlayers.listPlayers()).toHaveLength(3);
});

test('a file that is shorter than its record says does not pause the movie', async () => {
  const { clock, mediaPlayers, notes, getMovie } = await openMovie([buildMemoFields(10), TEXT]);
  mediaPlayers.describeFile(notes[0]!.filePath!, { durationS: 3 });
  clock.advanceTime(4000);
  expect(getMovie()).toMatchObject({ itemIndex: 1, isPaused: false });
});

test('a corrupt video is skipped without a gap', async () => {
  const { clock, mediaPlayers, notes, getMovie } = await openMovie([
    TEXT,
    buildVideoFields(),
    buildMemoFields(),
  ]);
  mediaPlayers.describeFile(notes[1]!.filePath!, 'corrupt');
  clock.advanceTime(4000);
  expect(getMovie()).toMatchObject({ itemIndex: 2, skippedCount: 1, runningSinceMs: clock.getTimeMs() });
});

test('a movie whose files are all missing reaches the end card', async () => {
  const { clock, files, getMovie } = await openMovie([
    buildVideoFields(),
    buildMemoFields(),
    buildVideoFields(),
  ]);
  await files.remove('documents/media');
  clock.advanceTime(1000);
  expect(getMovie()).toMatchObject({ itemIndex: 3, skippedCount: 3 });
});

test('a video record without a path is skipped', async () => {
  const { getMovie } = await openMovie([{ ...buildVideoFields(), filePath: null }, TEXT]);
  expect(getMovie()).toMatchObject({ itemIndex: 1, skippedCount: 1 });
});

test('a photo that never loads is skipped after 8 s', async () => {
  const { clock, getMovie } = await openMovie([buildPhotoFields(), TEXT]);
  clock.advanceTime(8000);
  expect(getMovie()).toMatchObject({ itemIndex: 1, skippedCount: 1 });
});

test('the movie pauses in the background and stays paused on return', async () => {
  const { clock, lifecycle, getMovie } = await openMovie([TEXT, TEXT]);
  lifecycle.setVisibility('background');
  clock.advanceTime(10_000);
  lifecycle.setVisibility('active');
  expect(getMovie()).toMatchObject({ itemIndex: 0, isPaused: true });
});

test('a movie that opens in the background is paused', async () => {
  const { session, lifecycle, getMovie } = await createMovie([TEXT]);
  lifecycle.setVisibility('background');
  session.open();
  expect(getMovie().isPaused).toBe(true);
});

test('unplugging the headphones pauses the movie', async () => {
  const { clock, mediaPlayers, getMovie } = await openMovie([buildVideoFields()]);
  clock.advanceTime(1000);
  mediaPlayers.listPlayers()[0]!.setPlayingFromSystem(false);
  clock.advanceTime(300);
  expect(getMovie().isPaused).toBe(true);
});

test('opening the movie pauses a memo', async () => {
  const { session, runtime, clock, notes } = await createMovie([TEXT, TEXT, buildMemoFields()]);
  const memo = runtime.playback.createNotePlayer(notes[2]!);
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  session.open();
  expect(memo.state.getState().status).toBe('paused');
});

test('closing the movie releases its players', async () => {
  const { clock, mediaPlayers, closeSession } = await openMovie([buildVideoFields(), buildMemoFields()]);
  clock.advanceTime(1000);
  closeSession();
  clock.advanceTime(60_000);
  expect(mediaPlayers.listPlayers()).toEqual([]);
});
