import { recordTrackLog } from '../../dev/simulator/recordTrackLog';
import { buildFixes } from '../support/fixes';

async function recordTrip(fixes: Parameters<typeof recordTrackLog>[0]) {
  const { app, tripId } = await recordTrackLog(fixes);
  return app.runtime.trips.findTrip(tripId);
}

test('a log is recorded at its own times', async () => {
  expect(await recordTrip(buildFixes({ count: 61, startTimeMs: Date.UTC(2012, 6, 22) }))).toMatchObject({
    startedAt: '2012-07-22T00:00:00.000Z',
    durationS: 60,
    distanceM: 600,
  });
});

test('a first fix that is dated years off does not date the trip', async () => {
  const fixes = buildFixes({ count: 61, startTimeMs: Date.UTC(2012, 6, 22) });
  fixes[0]!.timestampMs = 0;
  expect((await recordTrip(fixes))?.startedAt).toBe('2012-07-22T00:00:01.000Z');
});
