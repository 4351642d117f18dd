import { expect, type Page } from '@playwright/test';

import { SAMPLE_HOLESHOT_IDS } from '../../dev/samples/sampleHoleshotIds';
import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { openApp, openTab, pressButton, relaunchApp, test } from '../support/preview';

const HOLESHOT_NAME = '21-pitch three-blade';

function readHoleshot(page: Page) {
  return page.evaluate(
    (id) => window.wakereel!.runtime.holeshots.readHoleshot(id),
    SAMPLE_HOLESHOT_IDS.threeBlade,
  );
}

/** The kind and the file's SHA-256 of each note, in playing order. */
function readNoteDigests(page: Page) {
  return page.evaluate(async (tripId) => {
    const { runtime, services } = window.wakereel!;
    const notes = (await runtime.waypoints.loadWaypoints(tripId)).flatMap((waypoint) => waypoint.notes);
    return Promise.all(
      notes.map(async ({ kind, text, filePath }) => {
        const digest =
          filePath && (await crypto.subtle.digest('SHA-256', await services.files.readBytes(filePath)));
        return { kind, text, digest: digest && new Uint8Array(digest).join() };
      }),
    );
  }, SAMPLE_TRIP_IDS.harbour);
}

/** In the preview, the share sheet is a download. */
async function exportAndDownload(page: Page) {
  await pressButton(page, 'Export');
  await pressButton(page, 'Export File');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share File');
  const path = await (await download).path();
  await pressButton(page, 'Done');
  return path;
}

async function importFile(page: Page, path: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose File');
  await (await fileChooser).setFiles(path);
}

test('acceptance check 10: an exported holeshot returns with identical samples', async ({ page }) => {
  await openApp(page, { install: 'samples' });
  const row = page.getByTestId('holeshots.row').filter({ hasText: HOLESHOT_NAME });
  const original = await readHoleshot(page);
  await openTab(page, 'Holeshots');
  await row.click();
  const path = await exportAndDownload(page);

  await pressButton(page, 'Delete');
  await pressButton(page, 'Delete Run');
  await expect(row).toHaveCount(0);

  await pressButton(page, 'Import');
  await importFile(page, path);
  await pressButton(page, 'Open Holeshot');
  await expect(page.getByRole('heading', { name: HOLESHOT_NAME })).toBeVisible();

  await relaunchApp(page);
  expect(await readHoleshot(page)).toEqual(original);
});

test('a trip moves to a fresh install with its notes and media', async ({ page }) => {
  await openApp(page, {
    install: 'samples',
    screen: 'TripDetail',
    params: { tripId: SAMPLE_TRIP_IDS.harbour },
  });
  const distanceText = await page.getByTestId('trip.distance').innerText();
  const noteDigests = await readNoteDigests(page);
  const path = await exportAndDownload(page);

  await openApp(page, { install: 'fresh', screen: 'ImportExport' });
  await importFile(page, path);
  await pressButton(page, 'Open Trip');

  await expect(page.getByTestId('trip.distance')).toHaveText(distanceText, { useInnerText: true });
  expect(noteDigests).toHaveLength(7);
  expect(await readNoteDigests(page)).toEqual(noteDigests);
});
