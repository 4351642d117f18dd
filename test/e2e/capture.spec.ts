import { expect, type Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { openApp, pressButton, relaunchApp, test } from '../support/preview';
import {
  addWaypoint,
  attachFromCamera,
  attachFromLibrary,
  getSheetButton,
  getWaypointSheet,
  holdToRecord,
  lockVoiceMemo,
  NOTED_TRIP,
  pressSheetButton,
  recordNotedTrip,
  shootSample,
  waitForNoteCount,
} from '../support/previewCapture';
import { waitUntilVideoPlays } from '../support/previewPlayback';
import { startTripInPreview } from '../support/previewRecording';

async function openNewWaypoint(page: Page) {
  await openApp(page, { boat: 'steady' });
  await startTripInPreview(page, 2);
  await addWaypoint(page);
}

function readFirstTrip(page: Page) {
  return page.evaluate(async () => {
    const { trips, waypoints } = window.wakereel!.runtime;
    const trip = trips.state.getState().trips[0]!;
    return { trip, waypoints: await waypoints.loadWaypoints(trip.id) };
  });
}

test('acceptance check 4: a trip with a photo and a text note shows its route, one pin and its distance', async ({
  page,
}) => {
  await recordNotedTrip(page);

  await expect(page.getByTestId('map.surface')).toHaveAttribute('aria-busy', 'false');
  await expect(page.getByRole('button', { name: /^Pin \d/ })).toHaveAccessibleName(
    `Pin 1: ${NOTED_TRIP.waypointTitle}`,
  );
  const { trip, waypoints } = await readFirstTrip(page);
  expect(waypoints[0]!.notes.map(({ kind }) => kind)).toEqual(['photo', 'text']);
  const expectedDistanceKm = (NOTED_TRIP.speedKmh * trip.durationS) / 3600;
  const shownDistanceKm = Number(await page.getByTestId('trip.distance').innerText());
  expect(Math.abs(shownDistanceKm / expectedDistanceKm - 1)).toBeLessThan(0.02);
});

test('a voice memo and a video are recorded and play', async ({ page }) => {
  await openNewWaypoint(page);
  await holdToRecord(page, getSheetButton(page, 'Voice Memo'), 3);
  await page.mouse.up();
  await waitForNoteCount(page, 1);
  await pressSheetButton(page, 'Play voice memo');
  await expect(getWaypointSheet(page).getByText(/Voice memo · 0:0[1-9] \//)).toBeVisible();

  await attachFromCamera(page, 'Video', 'Wake clip');
  await pressSheetButton(page, 'View Video, 0:06');
  await waitUntilVideoPlays(page);
  await pressButton(page, 'Close');
  await waitForNoteCount(page, 2);
});

test('sliding up keeps a voice memo recording after the release', async ({ page }) => {
  await openNewWaypoint(page);
  await lockVoiceMemo(page, 0.5);
  await expect(page.getByTestId('voiceMemo.elapsed')).not.toHaveText(/0:0[01]/);
  await pressSheetButton(page, 'Stop and save');
  await waitForNoteCount(page, 1);
});

test('a local photo is stored as a JPEG of at most 2,560 px', async ({ page }) => {
  await openNewWaypoint(page);
  const dataUri = await page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 600 }).toDataURL('image/png'),
  );
  await pressSheetButton(page, 'From Library');
  await page.locator('[data-stand-in] input[type=file]').setInputFiles({
    name: 'panorama.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUri.split(',')[1]!, 'base64'),
  });
  await waitForNoteCount(page, 1);

  const { filePath } = (await readFirstTrip(page)).waypoints[0]!.notes[0]!;
  const storedPhoto = await page.evaluate(async (path) => {
    const bytes = await window.wakereel!.services.files.readBytes(path);
    const { width, height } = await createImageBitmap(new Blob([bytes]));
    return { signature: [...bytes.slice(0, 2)], width, height };
  }, filePath!);
  expect(storedPhoto).toEqual({ signature: [0xff, 0xd8], width: 2560, height: 512 });
});

test('a photo from the map’s Photo button survives a reload', async ({ page }) => {
  await openApp(page, { boat: 'steady', speedKmh: 0 });
  await startTripInPreview(page, 2);
  await pressButton(page, 'Photo');
  await shootSample(page, 'Wake');
  await page.getByText('Photo saved at a new waypoint.').waitFor();
  await relaunchApp(page);
  await pressButton(page, 'Resume');
  await pressButton(page, /^Pin 1/);
  const thumbnail = getWaypointSheet(page).locator('img');
  await expect
    .poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('library pictures join a finished trip at a point chosen on the chart', async ({ page }) => {
  const params = { tripId: SAMPLE_TRIP_IDS.harbour };
  await openApp(page, { install: 'samples', boat: 'anchored', screen: 'EditWaypoints', params });
  await pressButton(page, 'Add Waypoint');
  await page.getByTestId('trip.speedChart').click({ position: { x: 40, y: 20 } });
  await pressButton(page, 'Add Waypoint Here');
  await attachFromLibrary(page, ['Sunset', 'Cove']);
  await waitForNoteCount(page, 2);
  await expect(page.getByTestId('waypoint.card').first()).toContainText(/Waypoint 1.*2\snotes/);
});
