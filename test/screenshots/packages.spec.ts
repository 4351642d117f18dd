import type { Page } from '@playwright/test';

import { SAMPLE_HOLESHOT_IDS } from '../../dev/samples/sampleHoleshotIds';
import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { changeScenario, pressButton, type LaunchOptions } from '../support/preview';
import { defineScreenState } from '../support/screenshots';

const launch: LaunchOptions = { install: 'samples', screen: 'ImportExport' };
const androidLaunch: LaunchOptions = { ...launch, os: 'android' };
const LONG_NAME = 'Sunrise wake set with all the family from Roseville Bridge down to Bantry Bay 🎣';

function exportTrip(page: Page, id: string, format: 'zip' | 'gpx' = 'zip') {
  return page.evaluate(
    async (request) =>
      void (await window.wakereel!.runtime.packages.exportFile(
        { type: 'trip', id: request.id },
        request.format,
      )),
    { id, format },
  );
}

async function exportSamples(page: Page) {
  await page.evaluate(
    ([id, name]) => window.wakereel!.runtime.trips.renameTrip(id!, name!),
    [SAMPLE_TRIP_IDS.slalom, LONG_NAME],
  );
  await exportTrip(page, SAMPLE_TRIP_IDS.slalom);
  await exportTrip(page, SAMPLE_TRIP_IDS.reef, 'gpx');
  await exportTrip(page, SAMPLE_TRIP_IDS.harbour);
}

async function openExportSheet(page: Page) {
  await pressButton(page, 'Export a trip');
  await pressButton(page, 'Harbour run to the Heads');
  await page.getByText(/about \d/).waitFor();
}

/** Holds the archiver at 60% for good. */
function stallArchiver(page: Page) {
  return page.evaluate(() => {
    const { archiver } = window.wakereel!.services;
    const { extractEntries } = archiver;
    archiver.createArchive = (_source, _archive, { onProgress }) => new Promise(() => onProgress?.(0.6));
    archiver.extractEntries = (archive, extractions, options) =>
      options.onProgress
        ? new Promise(() => options.onProgress?.(0.6))
        : extractEntries(archive, extractions, options);
  });
}

async function scrollToEnd(page: Page) {
  await page.getByText(/files out to keep them/).evaluate((element) => element.scrollIntoView());
}

defineScreenState('import-export-empty', {
  launch: { screen: 'ImportExport' },
  isMain: true,
  reachState: (page) => page.getByText('No files yet').waitFor(),
});

defineScreenState('import-export-files', {
  launch,
  isMain: true,
  async reachState(page) {
    await exportSamples(page);
    await page.getByText('Exported files').evaluate((element) => element.scrollIntoView());
  },
});

defineScreenState('import-export-android-unchosen', {
  launch: androidLaunch,
  reachState: (page) => page.getByText('Choose a folder for your files').waitFor(),
});

defineScreenState('import-export-android-files', {
  launch: androidLaunch,
  async reachState(page) {
    page.once('dialog', (dialog) => dialog.accept('Documents/Boat'));
    await pressButton(page, 'Choose Folder');
    await page.getByText('No files yet').waitFor();
    await exportTrip(page, SAMPLE_TRIP_IDS.reef);
    await scrollToEnd(page);
  },
});

defineScreenState('import-export-android-unavailable', {
  launch: androidLaunch,
  async reachState(page) {
    await page.evaluate(
      () => void (window.wakereel!.services.exportDirectory.listDirectory = async () => null),
    );
    page.once('dialog', (dialog) => dialog.accept('Documents/Boat'));
    await pressButton(page, 'Choose Folder');
    await page.getByText('The folder cannot be opened').waitFor();
  },
});

defineScreenState('export-picker', { launch, reachState: (page) => pressButton(page, 'Export a trip') });

defineScreenState('export-picker-search', {
  launch,
  async reachState(page) {
    await page.evaluate(async (tripId) => {
      const { trips } = window.wakereel!.runtime;
      for (const name of ['Bay run', 'Evening bay run', 'Pittwater']) {
        await trips.addTrip({ ...trips.findTrip(tripId)!, id: crypto.randomUUID(), name });
      }
    }, SAMPLE_TRIP_IDS.slalom);
    await pressButton(page, 'Export a trip');
    await page.getByLabel('Search by name').fill('run');
  },
});

defineScreenState('export-picker-empty', {
  launch: { screen: 'ImportExport' },
  reachState: (page) => pressButton(page, 'Export a holeshot'),
});

defineScreenState('export-format', { launch, isMain: true, reachState: openExportSheet });

defineScreenState('export-android-unchosen', { launch: androidLaunch, reachState: openExportSheet });

defineScreenState('export-holeshot', {
  launch,
  async reachState(page) {
    await pressButton(page, 'Export a holeshot');
    await pressButton(page, '21-pitch three-blade');
    await page.getByText('Wakereel package').waitFor();
  },
});

defineScreenState('export-progress', {
  launch,
  async reachState(page) {
    await stallArchiver(page);
    await openExportSheet(page);
    await pressButton(page, 'Export File');
    await page.getByRole('progressbar').waitFor();
  },
});

defineScreenState('export-done', {
  launch,
  isMain: true,
  async reachState(page) {
    await openExportSheet(page);
    await pressButton(page, 'Export File');
    await page.getByText('Exported', { exact: true }).waitFor();
  },
});

defineScreenState('export-missing-media', {
  launch,
  async reachState(page) {
    await page.evaluate(() => window.wakereel!.services.files.remove('documents/media'));
    await openExportSheet(page);
    await pressButton(page, 'Export File');
    await page.getByText(/no longer on this phone/).waitFor();
  },
});

defineScreenState('export-no-space', {
  launch,
  async reachState(page) {
    await changeScenario(page, { storage: 'full' });
    await openExportSheet(page);
    await pressButton(page, 'Export File');
    await page.getByText('Not enough free space').waitFor();
  },
});

defineScreenState('import-progress', {
  launch,
  async reachState(page) {
    await exportTrip(page, SAMPLE_TRIP_IDS.harbour);
    await stallArchiver(page);
    await pressButton(page, /^Import .*\.zip$/);
    await page.getByText('Importing…').waitFor();
  },
});

defineScreenState('import-done', {
  launch,
  isMain: true,
  async reachState(page) {
    await exportTrip(page, SAMPLE_TRIP_IDS.harbour);
    await pressButton(page, /^Import .*\.zip$/);
    await page.getByText('Trip imported').waitFor();
  },
});

defineScreenState('import-holeshot-done', {
  launch,
  async reachState(page) {
    await page.evaluate(async (id) => {
      const { packages, holeshots } = window.wakereel!.runtime;
      await packages.exportFile({ type: 'holeshot', id }, 'zip');
      await holeshots.removeHoleshot(id);
    }, SAMPLE_HOLESHOT_IDS.threeBlade);
    await pressButton(page, /^Import .*\.zip$/);
    await page.getByText('Holeshot imported').waitFor();
  },
});

defineScreenState('import-missing-media', {
  launch,
  async reachState(page) {
    await exportTrip(page, SAMPLE_TRIP_IDS.harbour);
    await page.evaluate(async (tripId) => {
      const { runtime, services } = window.wakereel!;
      const { listEntries } = services.archiver;
      services.archiver.listEntries = async (path) =>
        (await listEntries(path)).filter(({ name }) => !name.endsWith('.m4a'));
      await runtime.trips.removeTrip(tripId);
    }, SAMPLE_TRIP_IDS.harbour);
    await pressButton(page, /^Import .*\.zip$/);
    await page.getByText(/missing from the file/).waitFor();
  },
});

defineScreenState('import-unrecognised', {
  launch: { screen: 'ImportExport' },
  async reachState(page) {
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Choose File');
    await (
      await fileChooser
    ).setFiles({ name: 'Holiday photos.zip', mimeType: 'application/zip', buffer: Buffer.from('PK') });
    await page.getByText('File not recognised').waitFor();
  },
});
