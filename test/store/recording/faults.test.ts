import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { Fault } from '../../../dev/standIns/faultInjector';
import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../../dev/standIns/headlessApp';
import { driveBoat, START_TIME_MS } from '../../support/fixes';
import { readStoredPoints } from '../../support/recording';

const SEEDS = [0.11, 0.52, 0.93];
const MAX_LOSS_MS = 5000;
/** Enough fixes to fill a chunk and start the next. */
const FIX_COUNT = 130;

interface Outcome {
  /** Of the fixes that were delivered while the trip was recording. */
  timestampsMs: number[];
  isSaved: boolean;
}

/** Start, fixes at uneven intervals, a pause at a random point, and Save. A refused step is tried again. */
async function runTrip(app: HeadlessApp, seed: number, isKilled: () => boolean): Promise<Outcome> {
  const { recording } = app.runtime;
  const getRandom = randomLcg(seed);
  const outcome: Outcome = { timestampsMs: [], isSaved: false };
  const steps = range(FIX_COUNT).map(() => async (): Promise<unknown> => {
    const [fix] = await driveBoat(app, { count: 1, intervalMs: Math.round(900 + 200 * getRandom()) });
    return outcome.timestampsMs.push(fix!.timestampMs);
  });
  steps.splice(5 + Math.floor(getRandom() * 120), 0, recording.pauseTrip, recording.resumeTrip);
  steps.unshift(recording.startTrip);
  steps.push(() => recording.saveTrip('Saved').then(() => (outcome.isSaved = true)));

  for (const runStep of steps) {
    await runStep().catch(() => isKilled() || runStep());
    if (isKilled()) break;
  }
  return outcome;
}

/** Runs the trip once for each of its writes, with `fault` at that write, and relaunches. */
async function* injectAtEachWrite(fault: Fault, seed: number) {
  for (let faultIndex = 0; ; faultIndex++) {
    const app = await launchHeadlessApp({ startTimeMs: START_TIME_MS });
    app.services.mapAssets.readPlaceList = async () => 'name\tlat\tlon\n';
    app.services.faults.setPlan((writeIndex) => (writeIndex === faultIndex ? fault : null));
    const hasFaulted = () => app.services.faults.getWriteCount() > faultIndex;
    const outcome = await runTrip(app, seed, () => fault === 'kill' && hasFaulted());
    if (!hasFaulted()) return;
    yield { ...outcome, app: await relaunchHeadlessApp(app) };
  }
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each(SEEDS)('a kill at any write loses under 5 s and leaves no half record (seed %p)', async (seed) => {
  let runCount = 0;
  for await (const { app, timestampsMs, isSaved } of injectAtEachWrite('kill', seed)) {
    runCount++;
    const [trip] = app.runtime.trips.state.getState().trips;
    if (!trip) {
      expect([timestampsMs, app.runtime.database.listKeys('trips/')]).toEqual([[], []]);
      continue;
    }
    const storedTimestampsMs = (await readStoredPoints(app, trip.id)).map(({ timestampMs }) => timestampMs);
    const { status, statistics } = app.runtime.recording.state.getState();
    const lossMs = (timestampsMs.at(-1) ?? START_TIME_MS) - (storedTimestampsMs.at(-1) ?? START_TIME_MS);

    expect(storedTimestampsMs).toEqual(timestampsMs.slice(0, storedTimestampsMs.length));
    expect(lossMs).toBeLessThan(MAX_LOSS_MS);
    expect(status).toBe(isSaved ? 'idle' : 'interrupted');
    expect((isSaved ? trip : statistics).pointCount).toBe(storedTimestampsMs.length);
  }
  expect(runCount).toBeGreaterThan(FIX_COUNT / 4);
});

describe.each(['reject', 'rejectAfterEffect'] as const)('the fault %s', (fault) => {
  test.each(SEEDS)('at any write loses nothing (seed %p)', async (seed) => {
    let runCount = 0;
    for await (const { app, timestampsMs } of injectAtEachWrite(fault, seed)) {
      runCount++;
      const { trips } = app.runtime.trips.state.getState();
      expect(trips).toMatchObject([{ name: 'Saved', status: 'saved', pointCount: FIX_COUNT }]);
      expect((await readStoredPoints(app, trips[0]!.id)).map(({ timestampMs }) => timestampMs)).toEqual(
        timestampsMs,
      );
    }
    expect(runCount).toBeGreaterThan(FIX_COUNT / 4);
  });
});
