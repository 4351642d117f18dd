import { expect } from '@playwright/test';

import { changeScenario, openApp, pressButton, relaunchApp, test } from '../support/preview';
import { readLiveStatistics, startTripInPreview, waitForPointCount } from '../support/previewRecording';

const SPEED_MPS = 10;

test('a trip from Start to Trip Detail shows its route and its distance within 2%', async ({ page }) => {
  await openApp(page, { boat: 'steady', speedKmh: 36, units: 'kmh', timeScale: 30 });
  await startTripInPreview(page, 150);
  await pressButton(page, 'Stop');
  await page.getByLabel('Name', { exact: true }).fill('Morning run');
  await pressButton(page, 'Save Trip');

  await expect(page.getByRole('heading', { name: 'Morning run' })).toBeVisible();
  await expect(page.getByTestId('map.surface')).toHaveAttribute('aria-busy', 'false');
  const { durationS } = await page.evaluate(() => window.wakereel!.runtime.trips.state.getState().trips[0]!);
  const shownDistanceKm = Number(await page.getByTestId('trip.distance').innerText());
  expect(Math.abs((shownDistanceKm * 1000) / (SPEED_MPS * durationS) - 1)).toBeLessThan(0.02);
});

test('acceptance check 11: after a kill, Resume or Save is offered with under 5 s lost', async ({ page }) => {
  await openApp(page, { boat: 'steady', speedKmh: 36, timeScale: 10 });
  await startTripInPreview(page, 30);
  await changeScenario(page, { gps: 'lost' });
  const beforeKill = await readLiveStatistics(page);
  await relaunchApp(page);

  const sheet = page.getByRole('dialog', { name: 'Your trip was interrupted' });
  await expect(sheet.getByRole('button', { name: 'Resume' })).toBeVisible();
  await expect(sheet.getByRole('button', { name: 'Save' })).toBeVisible();
  expect(beforeKill.distanceM - (await readLiveStatistics(page)).distanceM).toBeLessThan(5 * SPEED_MPS);
});

test('a trip that was killed at the name prompt resumes', async ({ page }) => {
  await openApp(page, { boat: 'steady', timeScale: 10 });
  await startTripInPreview(page, 10);
  await pressButton(page, 'Stop');
  await page.getByRole('dialog', { name: 'Name your trip' }).waitFor();
  const { pointCount } = await readLiveStatistics(page);
  await relaunchApp(page);

  await pressButton(page, 'Resume');
  await waitForPointCount(page, pointCount + 5);
  await expect(page.getByTestId('recording.status')).toHaveText(/Recording/);
});

for (const [width, height, fontScale] of [
  [360, 740, 1],
  [844, 390, 1],
  [390, 844, 2],
] as const) {
  test(`at ${width}×${height} and fontScale ${fontScale}, the heading fits beside a speed in mph`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await openApp(page, { boat: 'steady', speedKmh: 110, courseDeg: 290, units: 'mph', fontScale });
    await startTripInPreview(page, 2);
    const screen = page.getByTestId('recording.screen');
    const speedBox = (await screen.getByTestId('gauges.speed').boundingBox())!;
    const headingBox = (await screen.getByTestId('gauges.heading').boundingBox())!;
    expect(headingBox.x).toBeGreaterThan(speedBox.x + speedBox.width);
  });
}
