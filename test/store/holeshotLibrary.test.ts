import { range } from 'd3-array';

import { launchHeadlessApp, relaunchHeadlessApp, type HeadlessApp } from '../../dev/standIns/headlessApp';
import { buildHoleshot } from '../support/holeshotRecords';

const run = buildHoleshot();
const { id } = run.holeshot;

const listKeys = ({ services }: HeadlessApp) =>
  [...services.disk.valuesByKey.keys()].filter((key) => key.includes(id)).sort();
const listRecords = ({ runtime }: HeadlessApp) => runtime.holeshots.state.getState().records;

async function launchWithRun() {
  const app = await launchHeadlessApp();
  await app.runtime.holeshots.addHoleshot(run.holeshot, run.samples);
  return app;
}

beforeEach(() => void jest.spyOn(console, 'warn').mockImplementation());

test('a saved run reads back whole after a relaunch', async () => {
  const { runtime } = await relaunchHeadlessApp(await launchWithRun());
  expect(await runtime.holeshots.readHoleshot(id)).toEqual(run);
});

test('runs are listed newest first', async () => {
  const app = await launchWithRun();
  const older = buildHoleshot({ name: 'Older', startedAt: '2026-01-01T00:00:00.000Z' });
  await app.runtime.holeshots.addHoleshot(older.holeshot, older.samples);
  expect(listRecords(app).map(({ holeshot }) => holeshot.name)).toEqual([run.holeshot.name, 'Older']);
});

test('an id in use is never overwritten', async () => {
  const { runtime } = await launchWithRun();
  await expect(runtime.holeshots.addHoleshot(run.holeshot, run.samples)).rejects.toThrow('in use');
});

test('deleting a run removes its samples', async () => {
  const app = await launchWithRun();
  await app.runtime.holeshots.removeHoleshot(id);
  expect(listKeys(app)).toEqual([]);
});

test('a late edit cannot undo a deletion', async () => {
  const { runtime } = await launchWithRun();
  await runtime.holeshots.removeHoleshot(id);
  await expect(runtime.holeshots.updateDetails(id, { notes: 'Late' })).rejects.toThrow('no holeshot');
});

test('an unreadable record is counted and kept', async () => {
  const app = await launchWithRun();
  app.services.disk.valuesByKey.set(`holeshots/${id}`, '{');
  const relaunchedApp = await relaunchHeadlessApp(app);
  expect(relaunchedApp.runtime.holeshots.state.getState()).toEqual({ records: [], unreadableCount: 1 });
  expect(listKeys(relaunchedApp)).toHaveLength(2);
});

test('a result that could not be written is stored by Save', async () => {
  const app = await launchHeadlessApp();
  const details = { name: 'Three-blade', notes: 'Calm' };
  app.services.faults.setPlan(() => 'reject');
  app.runtime.holeshots.addUnsavedResult(run);
  await expect(app.runtime.holeshots.saveResult(id, details)).rejects.toThrow();
  app.services.faults.setPlan(null);
  await app.runtime.holeshots.saveResult(id, details);

  const { runtime } = await relaunchHeadlessApp(app);
  expect(await runtime.holeshots.readHoleshot(id)).toEqual({
    ...run,
    holeshot: { ...run.holeshot, ...details },
  });
});

test('a failed Save keeps the unsaved result', async () => {
  const app = await launchHeadlessApp();
  app.runtime.holeshots.addUnsavedResult(run);
  await app.runtime.holeshots.updateDetails(id, { notes: 'Calm' });
  app.services.faults.setPlan(() => 'reject');
  await expect(app.runtime.holeshots.saveResult(id, run.holeshot)).rejects.toThrow();
  expect(listRecords(await relaunchHeadlessApp(app))).toMatchObject([
    { isSaved: false, holeshot: { notes: 'Calm' } },
  ]);
});

test.each(range(4))('a kill at write %d of adding leaves all of the run or none', async (killIndex) => {
  const app = await launchHeadlessApp();
  app.services.faults.setPlan((writeIndex) => (writeIndex === killIndex ? 'kill' : null));
  await app.runtime.holeshots.addHoleshot(run.holeshot, run.samples).catch(() => {});
  expect(listKeys(await relaunchHeadlessApp(app))).toHaveLength(killIndex < 3 ? 0 : 2);
});

test.each(range(4))('a kill at write %d of deleting leaves all of the run or none', async (killIndex) => {
  const app = await launchWithRun();
  app.services.faults.setPlan((writeIndex) => (writeIndex === killIndex ? 'kill' : null));
  await app.runtime.holeshots.removeHoleshot(id).catch(() => {});
  expect(listKeys(await relaunchHeadlessApp(app))).toHaveLength(killIndex < 2 ? 2 : 0);
});
