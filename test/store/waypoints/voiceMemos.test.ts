import {
  advanceInSteps,
  launchWithWaypoint,
  listFiles,
  listNotes,
  pickMedia,
  recordVoiceMemo,
  silenceErrorLog,
} from '../../support/waypointApp';

silenceErrorLog();

async function startRecording(durationMs: number) {
  const app = await launchWithWaypoint();
  const outcomes = app.runtime.waypoints.recordVoiceMemo(app.ref);
  await advanceInSteps(app, durationMs);
  return { app, outcomes };
}

test('stopping saves the memo with its duration', async () => {
  const app = await launchWithWaypoint();
  await recordVoiceMemo(app, 3000);
  const [note] = await listNotes(app);
  expect(note).toMatchObject({ kind: 'audio', durationS: 3, thumbnailPath: null });
  expect(listFiles(app)).toEqual([`documents/media/${app.ref.tripId}/${note!.id}.m4a`]);
});

test('the waveform follows the input level', async () => {
  const { app, outcomes } = await startRecording(400);
  app.services.voiceRecorder.setLevelDb(-160);
  await advanceInSteps(app, 300);
  app.runtime.waypoints.stopVoiceMemo();
  await outcomes;
  expect((await listNotes(app))[0]!.waveform).toEqual([0.6, 0.6, 0.6, 0.6, 0, 0, 0, 0]);
});

test('the state shows the live duration and level', async () => {
  const { app } = await startRecording(1200);
  const { status, durationS, recentLevels } = app.runtime.waypoints.voiceState.getState();
  expect([status, durationS, recentLevels.at(-1)]).toEqual(['recording', 1.2, 0.6]);
});

test.each([100, 500])('a memo of %d ms is dropped with its file', async (durationMs) => {
  const app = await launchWithWaypoint();
  expect([await recordVoiceMemo(app, durationMs), listFiles(app)]).toEqual([[], []]);
});

test('a release while the recorder is starting frees the microphone', async () => {
  const { runtime, services, ref } = await launchWithWaypoint();
  const { startRecording: startDeviceRecording } = services.voiceRecorder;
  jest.spyOn(services.voiceRecorder, 'startRecording').mockImplementation((maxDurationS) => {
    runtime.waypoints.stopVoiceMemo();
    return startDeviceRecording(maxDurationS);
  });
  expect(await runtime.waypoints.recordVoiceMemo(ref)).toEqual([]);
  expect(services.voiceRecorder.isMicrophoneInUse()).toBe(false);
});

test('a memo saves itself at 5:00', async () => {
  const { app, outcomes } = await startRecording(300_000);
  await outcomes;
  const [note] = await listNotes(app);
  expect([note!.durationS, note!.waveform!.length]).toEqual([300, 128]);
});

test('a call saves what was recorded', async () => {
  const { app, outcomes } = await startRecording(2000);
  app.services.voiceRecorder.setCallActive(true);
  await advanceInSteps(app, 100);
  await outcomes;
  expect(await listNotes(app)).toMatchObject([{ durationS: 2 }]);
});

test('backgrounding saves what was recorded, without a timer', async () => {
  const { app, outcomes } = await startRecording(2000);
  app.services.lifecycle.setVisibility('background');
  await outcomes;
  expect(await listNotes(app)).toMatchObject([{ durationS: 2 }]);
});

test('Control Center does not end the recording', async () => {
  const { app } = await startRecording(2000);
  app.services.lifecycle.setVisibility('inactive');
  await advanceInSteps(app, 1000);
  expect(app.runtime.waypoints.voiceState.getState()).toMatchObject({ status: 'recording', durationS: 3 });
});

test('the screen stays awake for the length of the recording', async () => {
  const { app, outcomes } = await startRecording(1000);
  expect([...app.services.systemLog.awakeTags]).toEqual(['voiceMemo']);
  app.runtime.waypoints.stopVoiceMemo();
  await outcomes;
  expect([...app.services.systemLog.awakeTags]).toEqual([]);
});

test('recording pauses whatever is playing', async () => {
  const app = await launchWithWaypoint();
  await recordVoiceMemo(app, 1000);
  const player = app.runtime.playback.createNotePlayer((await listNotes(app))[0]!);
  player.play();
  await advanceInSteps(app, 300);
  await recordVoiceMemo(app, 100);
  expect(player.state.getState().status).toBe('paused');
});

test('a memo is saved while photos are still being encoded', async () => {
  const app = await launchWithWaypoint();
  jest.spyOn(app.services.mediaEncoder, 'encodePhoto').mockReturnValue(new Promise(() => {}));
  void pickMedia(app, 'library', [{ kind: 'photo' }]);
  expect(await recordVoiceMemo(app, 1000)).toEqual([{ ...app.ref, failure: null }]);
});

test('a denied microphone is reported', async () => {
  const app = await launchWithWaypoint();
  app.services.captureAccess.setAccess('microphone', 'denied');
  await expect(recordVoiceMemo(app, 1000)).rejects.toMatchObject({ code: 'microphoneDenied' });
});

test('a microphone held by a call is reported, and works after the call', async () => {
  const app = await launchWithWaypoint();
  app.services.voiceRecorder.setCallActive(true);
  await expect(recordVoiceMemo(app, 1000)).rejects.toMatchObject({ code: 'microphoneFailed' });
  app.services.voiceRecorder.setCallActive(false);
  expect(await recordVoiceMemo(app, 1000)).toMatchObject([{ failure: null }]);
});

test('a full phone does not start the recorder', async () => {
  const app = await launchWithWaypoint();
  app.services.files.setAvailableBytes(0);
  await expect(recordVoiceMemo(app, 1000)).rejects.toMatchObject({ code: 'storageFull' });
});
