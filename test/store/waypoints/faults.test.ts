import fc from 'fast-check';

import type { Fault } from '../../../dev/standIns/faultInjector';
import type { MediaNote } from '../../../src/lib/model/mediaNote';
import { deleteTrip } from '../../../src/store/workflows/deleteTrip';
import { FAULTS } from '../../support/faults';
import {
  addTextNote,
  launchWithWaypoint,
  listNotes,
  pickMedia,
  readContent,
  recordVoiceMemo,
  relaunch,
  silenceErrorLog,
  type WaypointApp,
} from '../../support/waypointApp';

silenceErrorLog();

const SEED = 20270109;

const ignoreError = () => {};

async function relaunchAndRecover(killedApp: WaypointApp) {
  const app = await relaunch(killedApp);
  return { app, outcomes: await app.runtime.waypoints.recoverCaptures() };
}

/** Storage must hold exactly what the app shows: no half note, no stray record or file, nothing pending. */
async function expectSettledStorage(app: WaypointApp) {
  const { tripId } = app.ref;
  const waypoints = await app.runtime.waypoints.loadWaypoints(tripId);
  const notes = await listNotes(app);
  const expectedKeys = [
    'settings/current',
    ...(app.runtime.trips.findTrip(tripId) ? [`trips/${tripId}`] : []),
    ...waypoints.map(({ id }) => `trips/${tripId}/waypoints/${id}`),
    ...notes.map(({ id }) => `trips/${tripId}/notes/${id}`),
  ];
  const expectedFiles = notes
    .flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
    .filter(Boolean);
  expect([...app.services.disk.valuesByKey.keys()].sort()).toEqual(expectedKeys.sort());
  expect((await app.services.files.listFiles('documents/media')).sort()).toEqual(expectedFiles.sort());
}

/** The waypoint has a photo, a video and a text note. */
async function launchWithNotes() {
  const app = await launchWithWaypoint();
  await pickMedia(app, 'library', [{ kind: 'photo' }, { kind: 'video' }]);
  await addTextNote(app, 'Glassy water');
  return { app, savedNotes: await listNotes(app) };
}

type Operation = (app: WaypointApp, savedNotes: MediaNote[]) => Promise<unknown>;

/** Runs `operation` once for each of its writes, with `fault` at that write, and relaunches after each run. */
async function* injectAtEachWrite(operation: Operation, fault: Fault) {
  for (let faultIndex = 0; ; faultIndex++) {
    const { app: faultyApp, savedNotes } = await launchWithNotes();
    faultyApp.services.faults.setPlan((writeIndex) => (writeIndex === faultIndex ? fault : null));
    const isResolved = await operation(faultyApp, savedNotes).then(
      () => true,
      () => false,
    );
    const hasFaulted = faultyApp.services.faults.getWriteCount() > faultIndex;
    const { app, outcomes } = await relaunchAndRecover(faultyApp);
    await expectSettledStorage(app);
    yield { faultIndex, savedNotes, notes: await listNotes(app), isResolved, outcomes };
    if (!hasFaulted) return;
  }
}

describe.each(FAULTS)('%s at each write', (fault) => {
  test.each<[string, Operation]>([
    ['a photo', (app) => pickMedia(app, 'photo', [{ kind: 'photo' }])],
    ['a video', (app) => pickMedia(app, 'video', [{ kind: 'video' }])],
  ])('of attaching %s: it is saved once, or the user is told', async (_name, attach) => {
    for await (const { savedNotes, notes, isResolved, outcomes } of injectAtEachWrite(attach, fault)) {
      const isUserTold = !isResolved || outcomes.some(({ failure }) => failure === 'lost');
      expect(notes.slice(0, 3)).toEqual(savedNotes);
      expect(notes).toHaveLength(isUserTold ? 3 : 4);
    }
  });

  test('of attaching a voice memo: it is saved once or reported, unless no write took effect', async () => {
    for await (const { faultIndex, savedNotes, notes, outcomes } of injectAtEachWrite(
      (app) => recordVoiceMemo(app, 1000),
      fault,
    )) {
      const isReportedLost = outcomes.some(({ failure }) => failure === 'lost');
      expect(notes.slice(0, 3)).toEqual(savedNotes);
      expect(notes).toHaveLength(isReportedLost || (fault === 'kill' && faultIndex === 0) ? 3 : 4);
    }
  });

  test('of saving a text note: it exists exactly when the save succeeded', async () => {
    for await (const { notes, isResolved } of injectAtEachWrite((app) => addTextNote(app, 'New'), fault)) {
      expect(notes).toHaveLength(isResolved ? 4 : 3);
    }
  });

  test('of deleting a note: it is whole or gone, and the others stay', async () => {
    const deleteNote: Operation = async ({ runtime, ref }, [photo]) => {
      await runtime.waypoints.deleteNote(ref, photo!.id);
      await runtime.waypoints.commitDeletions(ref.tripId);
    };
    for await (const { savedNotes, notes, isResolved } of injectAtEachWrite(deleteNote, fault)) {
      expect(isResolved ? [savedNotes.slice(1)] : [savedNotes, savedNotes.slice(1)]).toContainEqual(notes);
    }
  });

  test('of deleting a note and undoing it: it is back whenever Undo succeeded', async () => {
    const deleteAndUndo: Operation = async ({ runtime, ref }, [photo]) => {
      await runtime.waypoints.deleteNote(ref, photo!.id);
      await runtime.waypoints.restoreNote(ref.tripId, photo!.id);
    };
    for await (const { savedNotes, notes, isResolved } of injectAtEachWrite(deleteAndUndo, fault)) {
      expect(isResolved ? [savedNotes] : [savedNotes, savedNotes.slice(1)]).toContainEqual(notes);
    }
  });

  test.each<[string, Operation]>([
    ['a waypoint', ({ runtime, ref }) => runtime.waypoints.deleteWaypoint(ref)],
    ['a trip', ({ runtime, ref }) => deleteTrip(runtime, ref.tripId)],
  ])('of deleting %s: all of its notes stay or all go', async (_name, deleteOwner) => {
    for await (const { savedNotes, notes, isResolved } of injectAtEachWrite(deleteOwner, fault)) {
      expect(isResolved ? [[]] : [savedNotes, []]).toContainEqual(notes);
    }
  });

  test('of moving a note: the order is the old one or the new one', async () => {
    const moveNote: Operation = ({ runtime, ref }, [photo]) =>
      runtime.waypoints.moveNote(ref, photo!.id, 'down');
    for await (const { notes } of injectAtEachWrite(moveNote, fault)) {
      expect(['photo video text', 'video photo text']).toContain(notes.map(({ kind }) => kind).join(' '));
    }
  });
});

test('no seeded sequence of edits and faults loses a note that was shown', async () => {
  const steps = {
    photo: (app) => pickMedia(app, 'photo', [{ kind: 'photo' }]),
    selection: (app) => pickMedia(app, 'library', [{ kind: 'video' }, { kind: 'photo' }]),
    text: (app) => addTextNote(app, 'Text'),
    recover: ({ runtime }) => runtime.waypoints.recoverCaptures(),
    commit: ({ runtime, ref }) => runtime.waypoints.commitDeletions(ref.tripId),
    async retry(app) {
      const ids = (await readContent(app)).attachments.map(({ id }) => id);
      await app.runtime.waypoints.saveAttachments(app.ref.tripId, ids);
    },
    async discard(app) {
      const [attachment] = (await readContent(app)).attachments;
      if (attachment) await app.runtime.waypoints.discardAttachment(app.ref.tripId, attachment.id);
    },
    async delete(app, deletedIds) {
      const note = (await listNotes(app)).at(-1);
      if (!note) return;
      deletedIds.add(note.id);
      await app.runtime.waypoints.deleteNote(app.ref, note.id);
    },
    async undo(app, deletedIds) {
      const [note] = (await readContent(app)).deletedNotes;
      if (!note) return;
      await app.runtime.waypoints.restoreNote(app.ref.tripId, note.id);
      deletedIds.delete(note.id);
    },
  } satisfies Record<string, (app: WaypointApp, deletedIds: Set<string>) => Promise<unknown>>;

  const stepArbitrary = fc.record({
    name: fc.constantFrom(...(Object.keys(steps) as (keyof typeof steps)[])),
    faults: fc.array(fc.option(fc.constantFrom(...FAULTS, 'reject'), { freq: 2 }), { maxLength: 3 }),
    firstFaultIndex: fc.nat(12),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (sequence) => {
      let app = await launchWithWaypoint();
      const shownIds = new Set<string>();
      const deletedIds = new Set<string>();
      for (const { name, faults, firstFaultIndex } of sequence) {
        const faultOffset = name === 'photo' || name === 'selection' ? firstFaultIndex : firstFaultIndex % 3;
        app.services.faults.setPlan((writeIndex) => faults[writeIndex - faultOffset] ?? null);
        await steps[name](app, deletedIds).catch(ignoreError);
        (await listNotes(app)).forEach(({ id }) => shownIds.add(id));
        if (faults.includes('kill')) app = await relaunch(app);
      }
      ({ app } = await relaunchAndRecover(app));
      const keptIds = [...shownIds].filter((id) => !deletedIds.has(id));
      expect((await listNotes(app)).map(({ id }) => id)).toEqual(expect.arrayContaining(keptIds));
      await expectSettledStorage(app);
    }),
    { seed: SEED, numRuns: 400 },
  );
});
