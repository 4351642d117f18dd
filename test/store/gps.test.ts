import { launchHeadlessApp } from '../../dev/standIns/headlessApp';
import { buildFixes, driveBoat, settlePromises, START_TIME_MS } from '../support/fixes';

async function launchWithGps() {
  const app = await launchHeadlessApp({ startTimeMs: START_TIME_MS });
  const releaseGps = app.runtime.gps.acquire();
  await settlePromises();
  return { ...app, releaseGps, getState: app.runtime.gps.state.getState };
}

test('the first fix gives a reading at once', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 1, courseDeg: 337 });
  expect(app.getState().reading).toMatchObject({ speedMps: 10, headingDeg: 337, accuracyM: 5 });
});

test('the speed noise of a receiver at rest reads as 0', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3, speedMps: 0.26 });
  expect(app.getState().reading?.speedMps).toBe(0);
});

test('below 2 km/h there is no heading, and the marker holds the last one', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3, speedMps: 2, courseDeg: 337 });
  await driveBoat(app, { count: 3, speedMps: 0.5, courseDeg: 120 });
  expect(app.getState()).toMatchObject({ reading: { headingDeg: null }, lastPosition: { courseDeg: 337 } });
});

test.each([
  [4999, true],
  [5000, false],
])('%i ms after the last fix, a reading remains: %s', async (delayMs, hasReading) => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3 });
  app.services.clock.advanceTime(delayMs);
  expect(app.getState().reading !== null).toBe(hasReading);
});

test('fixes too inaccurate to use show their accuracy, and the reading expires', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3 });
  for (const fix of buildFixes({ count: 6, startTimeMs: START_TIME_MS + 4000 })) {
    app.services.clock.setTime(fix.timestampMs);
    await app.services.location.emitFixes([{ ...fix, accuracyM: 80 }]);
  }
  expect(app.getState()).toMatchObject({ reading: null, accuracyM: 80 });
});

test('a cached fix from minutes ago gives no reading', async () => {
  const app = await launchWithGps();
  await app.services.location.emitFixes(buildFixes({ count: 1, startTimeMs: START_TIME_MS - 600_000 }));
  expect(app.getState()).toMatchObject({ reading: null, lastPosition: null });
});

test('fixes that are steadily minutes behind the clock give a reading', async () => {
  const app = await launchWithGps();
  for (const fix of buildFixes({ count: 3, startTimeMs: START_TIME_MS - 600_000 })) {
    app.services.clock.advanceTime(1000);
    await app.services.location.emitFixes([fix]);
  }
  expect(app.getState().reading?.timestampMs).toBe(START_TIME_MS + 3000);
});

test('two consumers share one watcher', async () => {
  const app = await launchWithGps();
  app.runtime.gps.acquire();
  app.releaseGps();
  await settlePromises();
  expect(app.services.location.getWatcherCount()).toBe(1);
});

test('the watcher stops with its last consumer', async () => {
  const app = await launchWithGps();
  app.releaseGps();
  await settlePromises();
  expect(app.services.location.getWatcherCount()).toBe(0);
});

test('access that changed in Settings is noticed on the return to the app', async () => {
  const app = await launchWithGps();
  app.services.lifecycle.setVisibility('background');
  app.services.location.setAccess('denied');
  app.services.lifecycle.setVisibility('active');
  await settlePromises();
  expect(app.getState().access).toBe('denied');
});

test('Location switched off without leaving the app is noticed when the fixes stop', async () => {
  const app = await launchWithGps();
  app.services.location.setAccess('servicesOff');
  app.services.clock.advanceTime(5000);
  await settlePromises();
  expect(app.getState().access).toBe('servicesOff');
});

test('a fix that times out while the receiver runs counts as lost', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3 });
  app.services.clock.advanceTime(5000);
  expect(app.getState()).toMatchObject({ reading: null, hasHadFix: true });
});

test('a receiver that was switched off and on again has had no fix yet', async () => {
  const app = await launchWithGps();
  await driveBoat(app, { count: 3 });
  app.releaseGps();
  app.services.clock.advanceTime(5000);
  app.runtime.gps.acquire();
  expect(app.getState()).toMatchObject({ reading: null, hasHadFix: false });
});
