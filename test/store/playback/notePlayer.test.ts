import { launchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { SIMULATED_LOAD_TIME_MS } from '../../../dev/standIns/playback/simulatedMediaPlayers';
import { buildMemoFields, buildVideoFields, storeTripWithNotes } from '../../support/noteRecords';

async function createPlayers() {
  const app = await launchHeadlessApp();
  const { notes } = await storeTripWithNotes(app, [{ notes: [buildMemoFields(10), buildVideoFields(10)] }]);
  const [memo, video] = notes.map(app.runtime.playback.createNotePlayer);
  return { ...app, ...app.services, memo: memo!, video: video!, memoPath: notes[0]!.filePath! };
}

/** The memo has played for 2 s. */
async function startMemo() {
  const context = await createPlayers();
  context.memo.play();
  context.clock.advanceTime(SIMULATED_LOAD_TIME_MS + 2000);
  return { ...context, nativePlayer: context.mediaPlayers.listPlayers()[0]! };
}

afterEach(() => jest.restoreAllMocks());

test('a note holds no native player until it is played', async () => {
  const { mediaPlayers } = await createPlayers();
  expect(mediaPlayers.listPlayers()).toEqual([]);
});

test('the position follows the native player', async () => {
  const { memo } = await startMemo();
  expect(memo.state.getState()).toMatchObject({ status: 'playing', positionS: 2 });
});

test('starting a video pauses the memo', async () => {
  const { video, clock, mediaPlayers } = await startMemo();
  video.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  expect(mediaPlayers.listPlayers().map((player) => player.isPlaying())).toEqual([false, true]);
});

test('a memo that is still loading does not start after a video did', async () => {
  const { memo, video, clock, mediaPlayers } = await createPlayers();
  memo.play();
  video.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  expect(mediaPlayers.listPlayers().map((player) => player.isPlaying())).toEqual([false, true]);
});

test('pauseAll pauses the memo', async () => {
  const { runtime, nativePlayer } = await startMemo();
  runtime.playback.pauseAll();
  expect(nativePlayer.isPlaying()).toBe(false);
});

test.each(['background', 'inactive'] as const)('the memo pauses when the app is %s', async (visibility) => {
  const { memo, lifecycle } = await startMemo();
  lifecycle.setVisibility(visibility);
  expect(memo.state.getState().status).toBe('paused');
});

test('a seek before the file is open applies when it is', async () => {
  const { memo, clock, mediaPlayers } = await createPlayers();
  memo.seekTo(7);
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  expect(mediaPlayers.listPlayers()[0]!.getPositionS()).toBe(7);
});

test('a seek stays within the note', async () => {
  const { memo, nativePlayer } = await startMemo();
  memo.seekTo(-3);
  expect(nativePlayer.getPositionS()).toBe(0);
});

test('a memo ends at its full length', async () => {
  const { memo, clock } = await startMemo();
  clock.advanceTime(9000);
  expect(memo.state.getState()).toMatchObject({ status: 'ended', positionS: 10 });
});

test('playing an ended memo starts it over', async () => {
  const { memo, clock, nativePlayer } = await startMemo();
  clock.advanceTime(9000);
  memo.play();
  clock.advanceTime(1000);
  expect(nativePlayer.getPositionS()).toBe(1);
});

test('a stop by the system shows as a pause', async () => {
  const { memo, clock, nativePlayer } = await startMemo();
  nativePlayer.setPlayingFromSystem(false);
  clock.advanceTime(300);
  expect(memo.state.getState().status).toBe('paused');
});

test('a momentary stop is no pause', async () => {
  const { memo, clock, nativePlayer } = await startMemo();
  nativePlayer.setPlayingFromSystem(false);
  clock.advanceTime(100);
  nativePlayer.setPlayingFromSystem(true);
  clock.advanceTime(1000);
  expect(memo.state.getState().status).toBe('playing');
});

test('the system cannot resume a paused memo', async () => {
  const { memo, nativePlayer } = await startMemo();
  memo.pause();
  nativePlayer.setPlayingFromSystem(true);
  expect(nativePlayer.isPlaying()).toBe(false);
});

test('a memo stays paused while a call holds the audio session', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { memo, clock, mediaPlayers } = await createPlayers();
  mediaPlayers.setAudioSessionBusy(true);
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  expect(memo.state.getState().status).toBe('paused');
});

test('a missing file fails and leaves no native player', async () => {
  const { memo, memoPath, files, clock, mediaPlayers } = await createPlayers();
  await files.remove(memoPath);
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  expect([memo.state.getState().status, mediaPlayers.listPlayers()]).toEqual(['failed', []]);
});

test('a failed memo plays once its file is back', async () => {
  const { memo, memoPath, files, clock } = await createPlayers();
  await files.remove(memoPath);
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS);
  await files.appendText(memoPath, 'media');
  memo.play();
  clock.advanceTime(SIMULATED_LOAD_TIME_MS + 1000);
  expect(memo.state.getState()).toMatchObject({ status: 'playing', positionS: 1 });
});

test('release frees the native player', async () => {
  const { memo, mediaPlayers } = await startMemo();
  memo.release();
  expect(mediaPlayers.listPlayers()).toEqual([]);
});
