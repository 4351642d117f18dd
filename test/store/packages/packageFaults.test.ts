import type { FilePath } from '../../../src/lib/model/filePath';
import { FAULTS, injectAtEachWrite, type FaultOutcome } from '../../support/faults';
import { buildHoleshot } from '../../support/holeshotRecords';
import {
  buildPackageBytes,
  buildTripSeed,
  importBytes,
  listStoredItems,
  readTripContent,
  storeTrip,
} from '../../support/packages';

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

const listResolutions = (outcomes: FaultOutcome[]) => new Set(outcomes.map(({ hasResolved }) => hasResolved));

test.each(FAULTS)('a trip import is all or nothing with %s at each write', async (fault) => {
  const seed = buildTripSeed({}, 250);
  let expectedContent: unknown;
  const outcomes = await injectAtEachWrite(fault, async (app) => {
    await storeTrip(app, seed);
    expectedContent = await readTripContent(app, seed.trip.id);
    const bytes = await buildPackageBytes(app, seed.trip.id);
    return () => importBytes(app, bytes);
  });

  expect(listResolutions(outcomes)).toEqual(new Set([false, true]));
  for (const { app, hasResolved, earlierItems } of outcomes) {
    const { trips } = app.runtime.trips.state.getState();
    const contents = await Promise.all(trips.map(({ id }) => readTripContent(app, id)));
    expect(contents).toEqual(hasResolved ? [expectedContent, expectedContent] : [expectedContent]);
    for (const { id } of trips) if (id !== seed.trip.id) await app.runtime.trips.removeTrip(id);
    expect(listStoredItems(app)).toEqual(earlierItems);
  }
});

test.each(FAULTS)('a holeshot import is all or nothing with %s at each write', async (fault) => {
  const { holeshot, samples } = buildHoleshot();
  const outcomes = await injectAtEachWrite(fault, async ({ runtime }) => {
    await runtime.holeshots.addHoleshot(holeshot, samples);
    const { file } = await runtime.packages.exportFile({ type: 'holeshot', id: holeshot.id }, 'zip');
    await runtime.holeshots.removeHoleshot(holeshot.id);
    return () => runtime.packages.importDirectoryFile(file);
  });

  expect(listResolutions(outcomes)).toEqual(new Set([false, true]));
  for (const { app, hasResolved, earlierItems } of outcomes) {
    if (hasResolved)
      expect(await app.runtime.holeshots.readHoleshot(holeshot.id)).toEqual({ holeshot, samples });
    else expect(listStoredItems(app)).toEqual(earlierItems);
  }
});

test.each(FAULTS)('an export leaves a whole file or none with %s at each write', async (fault) => {
  const seed = buildTripSeed();
  const outcomes = await injectAtEachWrite(fault, async (app) => {
    await storeTrip(app, seed);
    return () => app.runtime.packages.exportFile({ type: 'trip', id: seed.trip.id }, 'zip');
  });

  expect(outcomes.length).toBeGreaterThan(10);
  for (const { app, earlierItems } of outcomes) {
    const [exportedPath, ...otherItems] = listStoredItems(app).filter((item) => !earlierItems.includes(item));
    expect(otherItems).toEqual([]);
    if (!exportedPath) continue;
    const { id } = await app.runtime.packages.importPackage(exportedPath as FilePath);
    expect(await readTripContent(app, id)).toEqual(await readTripContent(app, seed.trip.id));
  }
});
