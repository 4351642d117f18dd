import { randomUUID } from 'node:crypto';

import {
  addTextNote,
  launchWithWaypoint,
  listFiles,
  listNotes,
  pickMedia,
  readContent,
  relaunch,
  silenceErrorLog,
  type WaypointApp,
} from '../../support/waypointApp';

silenceErrorLog();

const listTexts = async (app: WaypointApp) => (await listNotes(app)).map(({ text }) => text);
const listDraftTexts = async (app: WaypointApp) => (await readContent(app)).drafts.map(({ text }) => text);

function saveDraft({ runtime, ref }: WaypointApp, text: string, id: string = randomUUID()) {
  return runtime.waypoints.saveDraft(ref.tripId, { id, waypointId: ref.waypointId, text });
}

function saveText({ runtime, ref }: WaypointApp, text: string, id: string) {
  return runtime.waypoints.saveTextNote(ref.tripId, { id, waypointId: ref.waypointId, text });
}

async function launchWithDeletedPhoto() {
  const app = await launchWithWaypoint();
  await pickMedia(app, 'photo', [{ kind: 'photo' }]);
  const [photo] = await listNotes(app);
  await app.runtime.waypoints.deleteNote(app.ref, photo!.id);
  return { app, photo: photo! };
}

describe('text', () => {
  test('2,000 emoji fit in a note', async () => {
    const app = await launchWithWaypoint();
    const text = '👨‍👩‍👧'.repeat(2000);
    await addTextNote(app, text);
    expect(await listTexts(await relaunch(app))).toEqual([text]);
  });

  test.each([
    ['2,001 characters', 'a'.repeat(2001)],
    ['blank text', ' \n'],
  ])('a note of %s is refused', async (_name, text) => {
    const app = await launchWithWaypoint();
    await expect(addTextNote(app, text)).rejects.toThrow();
    expect(app.runtime.waypoints.countNotes(app.ref.tripId)).toBe(0);
  });

  test('an edited note keeps its position', async () => {
    const app = await launchWithWaypoint();
    const id = await addTextNote(app, 'A');
    await addTextNote(app, 'B');
    await saveText(app, 'A, edited', id);
    expect(await listTexts(await relaunch(app))).toEqual(['A, edited', 'B']);
  });

  test('a failed edit keeps the earlier text', async () => {
    const app = await launchWithWaypoint();
    const id = await addTextNote(app, 'A');
    app.services.faults.setPlan((writeIndex) => (writeIndex === 0 ? 'reject' : null));
    await expect(saveText(app, 'B', id)).rejects.toThrow('injected');
    expect(await listTexts(await relaunch(app))).toEqual(['A']);
  });

  test('a move survives a relaunch', async () => {
    const app = await launchWithWaypoint();
    const id = await addTextNote(app, 'A');
    await addTextNote(app, 'B');
    await addTextNote(app, 'C');
    await app.runtime.waypoints.moveNote(app.ref, id, 'down');
    expect(await listTexts(await relaunch(app))).toEqual(['B', 'A', 'C']);
  });
});

describe('drafts', () => {
  test('a draft survives a kill and is not a note', async () => {
    const app = await launchWithWaypoint();
    await saveDraft(app, 'Half a thou');
    const relaunchedApp = await relaunch(app);
    expect([await listDraftTexts(relaunchedApp), await listTexts(relaunchedApp)]).toEqual([
      ['Half a thou'],
      [],
    ]);
  });

  test('a draft whose write fails stays in memory', async () => {
    const app = await launchWithWaypoint();
    app.services.faults.setPlan(() => 'reject');
    await expect(saveDraft(app, 'Unwritten')).rejects.toThrow('injected');
    expect(await listDraftTexts(app)).toEqual(['Unwritten']);
  });

  test('an emptied draft is removed', async () => {
    const app = await launchWithWaypoint();
    const id = randomUUID();
    await saveDraft(app, 'A', id);
    await saveDraft(app, ' ', id);
    expect(await listDraftTexts(await relaunch(app))).toEqual([]);
  });

  test('a kill between saving a note and removing its draft shows no draft', async () => {
    const app = await launchWithWaypoint();
    const id = randomUUID();
    await saveDraft(app, 'Done ', id);
    app.services.faults.setPlan((_index, key) => (key.includes('/drafts/') ? 'kill' : null));
    await saveText(app, 'Done ', id);
    const relaunchedApp = await relaunch(app);
    expect([await listDraftTexts(relaunchedApp), await listTexts(relaunchedApp)]).toEqual([[], ['Done']]);
  });

  test('an autosave that arrives after Save leaves no draft', async () => {
    const app = await launchWithWaypoint();
    const id = await addTextNote(app, 'Done');
    await saveDraft(app, 'Done', id);
    expect(await listDraftTexts(app)).toEqual([]);
  });
});

describe('deletion', () => {
  test('a deleted note leaves the list and the count at once', async () => {
    const { app } = await launchWithDeletedPhoto();
    expect([await listNotes(app), app.runtime.waypoints.countNotes(app.ref.tripId)]).toEqual([[], 0]);
  });

  test('Undo restores the note with its files for good', async () => {
    const { app, photo } = await launchWithDeletedPhoto();
    await app.runtime.waypoints.restoreNote(app.ref.tripId, photo.id);
    await app.runtime.waypoints.commitDeletions(app.ref.tripId);
    const relaunchedApp = await relaunch(app);
    expect(await listNotes(relaunchedApp)).toEqual([photo]);
    expect(listFiles(relaunchedApp)).toEqual([photo.thumbnailPath, photo.filePath]);
  });

  test('Undo returns the note ahead of one added meanwhile', async () => {
    const { app, photo } = await launchWithDeletedPhoto();
    await addTextNote(app, 'Later');
    await app.runtime.waypoints.restoreNote(app.ref.tripId, photo.id);
    expect((await listNotes(app)).map(({ kind }) => kind)).toEqual(['photo', 'text']);
  });

  test('committing removes the file and the thumbnail', async () => {
    const { app } = await launchWithDeletedPhoto();
    await app.runtime.waypoints.commitDeletions(app.ref.tripId);
    expect(listFiles(app)).toEqual([]);
  });

  test('a committed deletion cannot be undone', async () => {
    const { app, photo } = await launchWithDeletedPhoto();
    await app.runtime.waypoints.commitDeletions(app.ref.tripId);
    await expect(app.runtime.waypoints.restoreNote(app.ref.tripId, photo.id)).rejects.toMatchObject({
      code: 'deleted',
    });
  });

  test('a kill during the Undo window completes the deletion', async () => {
    const { app } = await launchWithDeletedPhoto();
    expect(listFiles(await relaunch(app))).toEqual([]);
  });

  test('a file that no record names is never deleted', async () => {
    const { app } = await launchWithDeletedPhoto();
    const strayPath = `documents/media/${app.ref.tripId}/copied-from-a-computer.jpg` as const;
    await app.services.files.appendText(strayPath, 'picture');
    await app.runtime.waypoints.deleteWaypoint(app.ref);
    const relaunchedApp = await relaunch(app);
    await relaunchedApp.runtime.waypoints.recoverCaptures();
    expect(listFiles(relaunchedApp)).toEqual([strayPath]);
  });
});
