import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { range } from 'd3-array';
import { unzipSync } from 'fflate';
import { Platform } from 'react-native';

import type { HeadlessApp } from '../../dev/standIns/headlessApp';
import { buildHoleshot } from '../support/holeshotRecords';
import { buildTripSeed, exportSeed, storeTrip, zipEntries, type Bytes } from '../support/packages';
import { buildTrip } from '../support/records';
import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

const FILE_NAME = '2027-01-09 Rose Bay.zip';

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation(() => {}));

async function launchWithDirectory() {
  const app = await launchNativeApp();
  if (Platform.OS === 'android') await app.runtime.packages.chooseDirectory();
  return app;
}

async function openExportSheet(app: HeadlessApp, seed = buildTripSeed()) {
  await storeTrip(app, seed);
  await renderApp(app, 'ImportExport');
  await pressButton('Export a trip');
  await pressButton('Rose Bay');
  await screen.findByText(/^\.zip · about/);
}

async function pickFile(app: HeadlessApp, bytes: Bytes) {
  app.services.packagePickerChoices.document = { name: 'Trip.ZIP', bytes };
  await renderApp(app, 'ImportExport');
  await pressButton('Choose File');
}

/** Returns the function that lets the archiver's held calls continue. */
function holdArchiver({ services: { archiver } }: HeadlessApp) {
  let releaseCalls = () => {};
  const release = new Promise<void>((resolve) => (releaseCalls = resolve));
  const { createArchive, extractEntries } = archiver;
  archiver.createArchive = (...parameters) => release.then(() => createArchive(...parameters));
  archiver.extractEntries = (...parameters) => release.then(() => extractEntries(...parameters));
  return () =>
    act(async () => {
      releaseCalls();
      await new Promise((resolve) => setTimeout(resolve, 0));
    });
}

const waitForCleanup = ({ services }: HeadlessApp) =>
  waitFor(async () => expect(await services.files.listFiles('cache/temporary')).toEqual([]));

test('the screen says how to reach the files from a computer', async () => {
  await renderApp(await launchWithDirectory(), 'ImportExport');
  await screen.findByText('No files yet');
  expect(
    screen.getByText(Platform.OS === 'ios' ? /Select it in Finder/ : /choose File transfer/),
  ).toBeOnTheScreen();
});

describe('export', () => {
  test('the new file joins the list', async () => {
    await openExportSheet(await launchWithDirectory());
    await pressButton('Export File');
    await pressButton('Done');
    expect(await screen.findByRole('button', { name: `Import ${FILE_NAME}` })).toBeOnTheScreen();
  });

  test('a GPX file is handed to the share sheet', async () => {
    const app = await launchWithDirectory();
    await openExportSheet(app);
    await userEvent.press(screen.getByRole('radio', { name: 'GPX track' }));
    await pressButton('Export File');
    await pressButton('Share File');
    await waitFor(() =>
      expect(app.services.systemLog.sharedFiles).toEqual(['cache/temporary/outbox/2027-01-09 Rose Bay.gpx']),
    );
  });

  test('Cancel returns to the choice of format and writes no file', async () => {
    const app = await launchWithDirectory();
    const releaseArchiver = holdArchiver(app);
    await openExportSheet(app);
    await pressButton('Export File');
    await pressButton('Cancel');
    await screen.findByRole('radio', { name: 'GPX track' });
    await releaseArchiver();
    await waitForCleanup(app);
    expect(app.runtime.packages.state.getState()).toMatchObject({ files: [] });
  });

  test('the screen stays awake while it runs', async () => {
    const app = await launchWithDirectory();
    await openExportSheet(app);
    holdArchiver(app);
    await pressButton('Export File');
    expect([...app.services.systemLog.awakeTags].filter((tag) => tag.startsWith('package'))).toHaveLength(1);
  });

  test('a refusal names the limit', async () => {
    await openExportSheet(await launchWithDirectory(), buildTripSeed({ pointCount: 400_001 }));
    await pressButton('Export File');
    expect(
      await screen.findByText('A package holds up to 400,000 track points. Nothing was exported.'),
    ).toBeOnTheScreen();
  });

  test('a failed export can be tried again', async () => {
    const app = await launchWithDirectory();
    await openExportSheet(app);
    app.services.faults.setPlan(() => 'reject');
    await pressButton('Export File');
    await screen.findByText('The export did not finish');
    app.services.faults.setPlan(null);
    await pressButton('Export File');
    expect(await screen.findByText('Exported')).toBeOnTheScreen();
  });

  test('an older trip is found by its name', async () => {
    const app = await launchWithDirectory();
    await app.runtime.trips.addTrip(buildTrip({ name: 'Île de Ré', startedAt: '2020-01-01T00:00:00.000Z' }));
    for (const index of range(20)) await app.runtime.trips.addTrip(buildTrip({ name: `Run ${index}` }));
    await renderApp(app, 'ImportExport');
    await pressButton('Export a trip');
    await userEvent.type(await screen.findByLabelText('Search by name'), 'ile');
    expect(screen.getByRole('button', { name: 'Île de Ré' })).toBeOnTheScreen();
  });

  test('an unsaved holeshot is not offered', async () => {
    const app = await launchWithDirectory();
    await renderApp(app, 'ImportExport');
    await act(() => app.runtime.holeshots.addUnsavedResult(buildHoleshot()));
    await pressButton('Export a holeshot');
    expect(await screen.findByText(/^No saved holeshots yet/)).toBeOnTheScreen();
  });

  test('on Android the first export asks for a directory', async () => {
    await openExportSheet(await launchNativeApp({ platform: 'android' }));
    await pressButton('Choose Folder and Export');
    await pressButton('Done');
    expect(await screen.findByText('In the folder Documents › Boat')).toBeOnTheScreen();
  });

  test('on Android a directory that is deleted meanwhile can be chosen again', async () => {
    const app = await launchNativeApp({ platform: 'android' });
    await app.runtime.packages.chooseDirectory();
    await openExportSheet(app);
    app.services.exportDirectory.revokeAccess();
    await pressButton('Export File');
    await pressButton('Choose Folder and Export');
    expect(await screen.findByText('Exported')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('an imported trip opens from the result', async () => {
    await pickFile(await launchWithDirectory(), (await exportSeed()).bytes);
    await pressButton('Open Trip');
    expect(await screen.findByTestId('trip.distance')).toBeOnTheScreen();
  });

  test('a file of the wrong kind is not recognised', async () => {
    await pickFile(await launchWithDirectory(), new Uint8Array(100));
    expect(await screen.findByText('File not recognised')).toBeOnTheScreen();
  });

  test('the user is told about a missing media file', async () => {
    const entries = Object.entries(unzipSync((await exportSeed()).bytes)).filter(
      ([name]) => !name.endsWith('.mov'),
    );
    await pickFile(await launchWithDirectory(), zipEntries(Object.fromEntries(entries)));
    expect(await screen.findByText(/^1 photo, video or voice memo was missing/)).toBeOnTheScreen();
  });

  test('Cancel closes the sheet and saves nothing', async () => {
    const app = await launchWithDirectory();
    const releaseArchiver = holdArchiver(app);
    await pickFile(app, (await exportSeed()).bytes);
    await pressButton('Cancel');
    await releaseArchiver();
    await waitForCleanup(app);
    expect([screen.queryByTestId('import.sheet'), app.runtime.trips.state.getState().trips]).toEqual([
      null,
      [],
    ]);
  });

  test('a listed file of a trip that is still here is added as a copy', async () => {
    const app = await launchWithDirectory();
    await app.runtime.packages.exportFile({ type: 'trip', id: (await storeTrip(app)).id }, 'zip');
    await renderApp(app, 'ImportExport');
    await pressButton(`Import ${FILE_NAME}`);
    expect(await screen.findByText(/added as a separate copy/)).toBeOnTheScreen();
  });
});

test('a file that a computer added appears when the app returns to the front', async () => {
  const app = await launchNativeApp({ platform: 'ios' });
  await renderApp(app, 'ImportExport');
  await screen.findByText('No files yet');
  await act(async () => app.services.lifecycle.setVisibility('background'));
  await app.services.files.writeBytes('documents/exports/Reef.ZIP', new Uint8Array(10));
  await act(async () => app.services.lifecycle.setVisibility('active'));
  expect(await screen.findByText('Reef.ZIP')).toBeOnTheScreen();
});
