import { launchHeadlessApp } from '../../dev/standIns/headlessApp';
import { readTrackPoints } from '../../src/storage/trackRepository';
import storedValues from './fixtures/version1.json';

const SAVED_TRIP_ID = 'c52972a6-e8b5-4b03-8f7b-47a29f4b88bd';
const HOLESHOT_ID = 'bc886b4a-c598-4d2a-b136-175ce62222bb';

async function launchOnVersion1() {
  const disk = { valuesByKey: new Map(Object.entries(storedValues)), partsByPath: new Map() };
  return (await launchHeadlessApp({ disk })).runtime;
}

describe('a version 1 database', () => {
  test('keeps its settings', async () => {
    const { settings } = await launchOnVersion1();
    expect(settings.state.getState().units).toBe('mph');
  });

  test('keeps a saved trip', async () => {
    const { trips } = await launchOnVersion1();
    expect(trips.findTrip(SAVED_TRIP_ID)).toMatchObject({
      name: 'Rose Bay',
      distanceM: 190,
      status: 'saved',
    });
  });

  test('keeps the last point of a track', async () => {
    const { database } = await launchOnVersion1();
    const { points } = await readTrackPoints(database, SAVED_TRIP_ID);
    expect(points.slice(20)).toEqual([
      {
        timestampMs: Date.parse('2027-01-09T14:05:23.500Z'),
        segmentIndex: 1,
        lat: -33.805,
        lon: expect.closeTo(151.28238, 5),
        speedMps: 10,
        courseDeg: 90,
        accuracyM: 5,
        accelG: 0,
        rollDeg: null,
        pitchDeg: null,
      },
    ]);
  });

  test('keeps a waypoint with its notes in order', async () => {
    const { waypoints } = await launchOnVersion1();
    expect(await waypoints.loadWaypoints(SAVED_TRIP_ID)).toMatchObject([
      {
        title: 'Off Manly',
        notes: [{ kind: 'photo' }, { kind: 'video' }, { kind: 'audio' }, { text: 'Glassy water 🎣' }],
      },
    ]);
  });

  test('keeps a draft', async () => {
    const { waypoints } = await launchOnVersion1();
    await waypoints.loadWaypoints(SAVED_TRIP_ID);
    expect(waypoints.state.getState().contentByTripId[SAVED_TRIP_ID].drafts).toMatchObject([
      { text: 'Wind picked' },
    ]);
  });

  test('keeps a holeshot with its samples', async () => {
    const { holeshots } = await launchOnVersion1();
    expect((await holeshots.readHoleshot(HOLESHOT_ID)).samples).toHaveLength(21);
  });

  test('keeps a live share', async () => {
    const { sharing } = await launchOnVersion1();
    expect(sharing.state.getState().records).toMatchObject([{ code: 'EFC8XQ', tripId: SAVED_TRIP_ID }]);
  });

  test('offers its open trip for recovery', async () => {
    const { recording } = await launchOnVersion1();
    expect(recording.state.getState()).toMatchObject({
      status: 'interrupted',
      statistics: { distanceM: 50 },
    });
  });
});
