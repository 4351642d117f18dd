import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import { deleteAllData } from '../../src/store/workflows/deleteAllData';
import { FAULTS, injectAtEachWrite } from '../support/faults';
import { buildHoleshot } from '../support/holeshotRecords';
import { buildTripSeed, listStoredItems, readTripContent, storeTrip } from '../support/packages';

const seed = buildTripSeed({}, 250);
const run = buildHoleshot();

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function prepareWipe(app: HeadlessApp) {
  await storeTrip(app, seed);
  await app.runtime.holeshots.addHoleshot(run.holeshot, run.samples);
  return () => deleteAllData(app.runtime);
}

/** Reads each trip and holeshot that the lists show. */
async function readListedContent(app: HeadlessApp) {
  const { trips, holeshots } = app.runtime;
  return Promise.all([
    ...trips.state.getState().trips.map(({ id }) => readTripContent(app, id)),
    ...holeshots.state.getState().records.map(({ holeshot }) => holeshots.readHoleshot(holeshot.id)),
  ]);
}

test('a kill at each write of Delete All Data leaves everything or nothing', async () => {
  const [firstOutcome, ...laterOutcomes] = await injectAtEachWrite('kill', prepareWipe);
  expect(listStoredItems(firstOutcome!.app)).toEqual(firstOutcome!.earlierItems);
  expect(new Set(laterOutcomes.flatMap(({ app }) => listStoredItems(app)))).toEqual(
    new Set(['settings/current']),
  );
});

test.each(FAULTS)('after %s at each write of Delete All Data, whatever is listed is whole', async (fault) => {
  let expectedContent: unknown[] = [];
  const outcomes = await injectAtEachWrite(fault, async (app) => {
    const runWipe = await prepareWipe(app);
    expectedContent = await readListedContent(app);
    return runWipe;
  });
  for (const { app } of outcomes)
    expect(expectedContent).toEqual(expect.arrayContaining(await readListedContent(app)));
});

test.each(FAULTS)('deleting a holeshot is all or nothing with %s at each write', async (fault) => {
  const outcomes = await injectAtEachWrite(fault, async ({ runtime: { holeshots } }) => {
    await holeshots.addHoleshot(run.holeshot, run.samples);
    return () => holeshots.removeHoleshot(run.holeshot.id);
  });
  for (const { app, earlierItems } of outcomes)
    expect([earlierItems, ['settings/current']]).toContainEqual(listStoredItems(app));
});
