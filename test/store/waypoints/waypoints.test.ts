import { randomUUID } from 'node:crypto';

import { launchHeadlessApp } from '../../../dev/standIns/headlessApp';
import { computeDistanceM, type Coordinates } from '../../../src/lib/geo/coordinates';
import { getNoteCollection } from '../../../src/storage/tripRecords';
import { driveBoat, START_POSITION } from '../../support/fixes';
import {
  addTextNote,
  launchWithWaypoint,
  listFiles,
  listNotes,
  pickMedia,
  readContent,
  relaunch,
  type WaypointApp,
} from '../../support/waypointApp';

async function launchUnderWay() {
  const app = await launchHeadlessApp();
  const tripId = await app.runtime.recording.startTrip();
  await driveBoat(app, { count: 21 });
  return { app, tripId, waypoints: app.runtime.waypoints };
}

/** The first fix is 10 m from START_POSITION. */
const getDistanceFromStartM = (waypoint: Coordinates) =>
  Math.round(computeDistanceM(START_POSITION, waypoint)) - 10;

async function listTitles({ runtime, ref }: WaypointApp) {
  return (await runtime.waypoints.loadWaypoints(ref.tripId)).map(({ number, title }) => `${number} ${title}`);
}

/** The trip has the waypoints A, B and C, ten minutes apart. */
async function launchWithThreeWaypoints() {
  const app = await launchWithWaypoint();
  const { waypoints } = app.runtime;
  const refs = [app.ref, ...[1, 2].map(() => ({ ...app.ref, waypointId: randomUUID() }))] as const;
  const position = { lat: 0, lon: 0, speedMps: 0, distanceM: 0 };
  await waypoints.insertWaypoint(refs[1]!, { ...position, t: '2027-01-09T03:51:00.000Z' });
  await waypoints.insertWaypoint(refs[2]!, { ...position, t: '2027-01-09T04:01:00.000Z' });
  await Promise.all(refs.map((ref, index) => waypoints.renameWaypoint(ref, 'ABC'[index]!)));
  return { app, refs, position };
}

describe('under way', () => {
  test('a waypoint has the position, time, speed and distance of the tap', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    const tapTime = new Date(app.services.clock.getTimeMs()).toISOString();
    await waypoints.addWaypoint(tripId);
    const [waypoint] = await waypoints.loadWaypoints(tripId);
    expect(waypoint).toMatchObject({ t: tapTime, speedMps: 10, distanceM: expect.closeTo(200, 0) });
    expect(getDistanceFromStartM(waypoint!)).toBe(200);
  });

  test('a photo confirmed 30 s later stays at the position of the tap', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    app.services.mediaPicker.setNextResult(
      Promise.resolve().then(async () => {
        await driveBoat(app, { count: 30 });
        return [{ kind: 'photo' }];
      }),
    );
    await waypoints.addPhotoWaypoint(tripId);
    const [waypoint] = await waypoints.loadWaypoints(tripId);
    expect([getDistanceFromStartM(waypoint!), waypoint!.notes.length]).toEqual([200, 1]);
    expect(app.runtime.recording.state.getState().statistics.distanceM).toBeCloseTo(500, 0);
  });

  test('a waypoint can be added while paused', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    await app.runtime.recording.pauseTrip();
    app.runtime.gps.acquire();
    await driveBoat(app, { count: 10 });
    await waypoints.addWaypoint(tripId);
    expect((await waypoints.loadWaypoints(tripId)).map(getDistanceFromStartM)).toEqual([300]);
  });

  test('without a fix, no waypoint is added', async () => {
    const { runtime } = await launchHeadlessApp();
    const tripId = await runtime.recording.startTrip();
    await expect(runtime.waypoints.addWaypoint(tripId)).rejects.toMatchObject({ code: 'noFix' });
    expect(await runtime.waypoints.loadWaypoints(tripId)).toEqual([]);
  });

  test('cancelling the camera of a photo waypoint leaves storage as it was', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    const valuesBefore = new Map(app.services.disk.valuesByKey);
    expect(await waypoints.addPhotoWaypoint(tripId)).toEqual([]);
    expect(app.services.disk.valuesByKey).toEqual(valuesBefore);
    expect(await waypoints.loadWaypoints(tripId)).toEqual([]);
  });

  test('a denied camera adds no photo waypoint', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    app.services.captureAccess.setAccess('camera', 'denied');
    await expect(waypoints.addPhotoWaypoint(tripId)).rejects.toMatchObject({ code: 'cameraDenied' });
    expect(await waypoints.loadWaypoints(tripId)).toEqual([]);
  });
});

describe('after the trip', () => {
  test('a waypoint added at a time lies on the track at that time', async () => {
    const { app, tripId, waypoints } = await launchUnderWay();
    const lastFixTimeMs = app.services.clock.getTimeMs();
    await app.runtime.recording.saveTrip('East');
    await waypoints.addWaypointAtTime(tripId, lastFixTimeMs - 8000);
    const [waypoint] = await waypoints.loadWaypoints(tripId);
    expect([getDistanceFromStartM(waypoint!), Math.round(waypoint!.distanceM)]).toEqual([120, 120]);
  });

  test('a trip without track points takes no waypoint', async () => {
    const { runtime, ref } = await launchWithWaypoint();
    await expect(runtime.waypoints.addWaypointAtTime(ref.tripId, 0)).rejects.toMatchObject({ code: 'noFix' });
  });

  test('a waypoint is inserted in time order', async () => {
    const { app, position } = await launchWithThreeWaypoints();
    const ref = { ...app.ref, waypointId: randomUUID() };
    await app.runtime.waypoints.insertWaypoint(ref, { ...position, t: '2027-01-09T03:45:00.000Z' });
    expect(await listTitles(await relaunch(app))).toEqual(['1 A', '2 ', '3 B', '4 C']);
  });

  test('a move survives a relaunch', async () => {
    const { app, refs } = await launchWithThreeWaypoints();
    await app.runtime.waypoints.moveWaypoint(refs[2]!, 'up');
    expect(await listTitles(await relaunch(app))).toEqual(['1 A', '2 C', '3 B']);
  });

  test('a deletion renumbers the later waypoints', async () => {
    const { app, refs } = await launchWithThreeWaypoints();
    await app.runtime.waypoints.deleteWaypoint(refs[0]);
    expect(await listTitles(app)).toEqual(['1 B', '2 C']);
  });

  test('an edit leaves the other entries identical', async () => {
    const { app, refs } = await launchWithThreeWaypoints();
    const [, entryBefore] = (await readContent(app)).waypoints;
    await app.runtime.waypoints.renameWaypoint(refs[0], 'Reef');
    expect((await readContent(app)).waypoints[1]).toBe(entryBefore);
  });

  test('a title of 61 characters is refused', async () => {
    const { runtime, ref } = await launchWithWaypoint();
    await expect(runtime.waypoints.renameWaypoint(ref, 'a'.repeat(61))).rejects.toThrow('exceeds 60');
  });

  test('deleting a waypoint removes its notes, drafts and files', async () => {
    const app = await launchWithWaypoint();
    const { tripId, waypointId } = app.ref;
    await pickMedia(app, 'library', [{ kind: 'photo' }, { kind: 'video' }]);
    await app.runtime.waypoints.saveDraft(tripId, { id: randomUUID(), waypointId, text: 'Unsaved' });
    await app.runtime.waypoints.deleteWaypoint(app.ref);
    expect([app.runtime.database.listKeys(`trips/${tripId}/`), listFiles(app)]).toEqual([[], []]);
  });
});

describe('reading', () => {
  test('counting notes reads no record', async () => {
    const app = await launchWithWaypoint();
    await pickMedia(app, 'library', [{ kind: 'photo' }, { kind: 'photo' }]);
    const { runtime, services } = await relaunch(app);
    const getValues = jest.spyOn(services.keyValueStore, 'getValues');
    expect([runtime.waypoints.countNotes(app.ref.tripId), getValues.mock.calls.length]).toEqual([2, 0]);
  });

  test('a damaged note is counted, left out and left in storage', async () => {
    const app = await launchWithWaypoint();
    const key = getNoteCollection(app.runtime.database, app.ref.tripId).getKey(await addTextNote(app, 'A'));
    app.services.disk.valuesByKey.set(key, '{');
    const relaunchedApp = await relaunch(app);
    await addTextNote(relaunchedApp, 'B');
    expect((await readContent(relaunchedApp)).unreadableCount).toBe(1);
    expect((await listNotes(relaunchedApp)).map(({ text }) => text)).toEqual(['B']);
    expect(app.services.disk.valuesByKey.get(key)).toBe('{');
  });

  test('a deleted trip leaves the cache', async () => {
    const app = await launchWithWaypoint();
    await addTextNote(app, 'A');
    await app.runtime.trips.removeTrip(app.ref.tripId);
    expect(await app.runtime.waypoints.loadWaypoints(app.ref.tripId)).toEqual([]);
  });
});

describe('a received trip', () => {
  const draftOf = ({ ref }: WaypointApp) => ({ id: randomUUID(), waypointId: ref.waypointId, text: 'Mine' });
  const position = { t: '2027-01-09T03:45:00.000Z', lat: 0, lon: 0, speedMps: 0, distanceM: 0 };
  const edits: Record<string, (app: WaypointApp) => Promise<unknown>> = {
    addWaypoint: ({ runtime, ref }) => runtime.waypoints.addWaypoint(ref.tripId),
    addPhotoWaypoint: ({ runtime, ref }) => runtime.waypoints.addPhotoWaypoint(ref.tripId),
    addWaypointAtTime: ({ runtime, ref }) => runtime.waypoints.addWaypointAtTime(ref.tripId, 0),
    insertWaypoint: ({ runtime, ref }) => runtime.waypoints.insertWaypoint(ref, position),
    renameWaypoint: ({ runtime, ref }) => runtime.waypoints.renameWaypoint(ref, 'Mine'),
    moveWaypoint: ({ runtime, ref }) => runtime.waypoints.moveWaypoint(ref, 'down'),
    deleteWaypoint: ({ runtime, ref }) => runtime.waypoints.deleteWaypoint(ref),
    pickMedia: (app) => pickMedia(app, 'library', [{ kind: 'photo' }]),
    recordVoiceMemo: ({ runtime, ref }) => runtime.waypoints.recordVoiceMemo(ref),
    saveDraft: (app) => app.runtime.waypoints.saveDraft(app.ref.tripId, draftOf(app)),
    saveTextNote: (app) => app.runtime.waypoints.saveTextNote(app.ref.tripId, draftOf(app)),
    moveNote: ({ runtime, ref }) => runtime.waypoints.moveNote(ref, randomUUID(), 'up'),
    deleteNote: ({ runtime, ref }) => runtime.waypoints.deleteNote(ref, randomUUID()),
  };

  test.each(Object.entries(edits))('refuses %s without a write', async (_name, applyEdit) => {
    const app = await launchWithWaypoint({ origin: 'received' });
    app.services.faults.setPlan(null);
    await expect(applyEdit(app)).rejects.toMatchObject({ code: 'readOnly' });
    expect(app.services.faults.getWriteCount()).toBe(0);
  });
});
