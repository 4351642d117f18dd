import { expect } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { openApp, openTab, pressButton, relaunchApp, test, type LaunchOptions } from '../support/preview';
import { dragAcross, waitForMap } from '../support/tripPages';

const HARBOUR_TRIP: LaunchOptions = {
  install: 'samples',
  screen: 'TripDetail',
  params: { tripId: SAMPLE_TRIP_IDS.harbour },
};

test('a swiped and confirmed trip stays deleted after a relaunch', async ({ page }) => {
  await openApp(page, { install: 'samples' });
  await openTab(page, 'Trips');
  const rows = page.getByTestId('trips.row');
  await dragAcross(rows.filter({ hasText: 'Sunrise wake set' }), 0.9, 0.4);
  await pressButton(page, 'Delete Trip');
  await page.getByText('Trip deleted.').waitFor();

  await relaunchApp(page);
  await openTab(page, 'Trips');
  await expect(rows).toHaveText([/Harbour run/, /Kingfish/, /Slalom/]);
});

test('a swiped row slides back when the deletion is cancelled', async ({ page }) => {
  await openApp(page, { install: 'samples' });
  await openTab(page, 'Trips');
  const row = page.getByTestId('trips.row').first();
  const restingBox = await row.boundingBox();
  await dragAcross(row, 0.9, 0.4);
  await pressButton(page, 'Cancel');
  await expect.poll(() => row.boundingBox()).toEqual(restingBox);
});

test('a panned map returns to the whole route', async ({ page }) => {
  await openApp(page, HARBOUR_TRIP);
  await waitForMap(page);
  const pin = page.getByRole('button', { name: /^Pin 1:/ });
  const fittedBox = await pin.boundingBox();
  await dragAcross(page.getByTestId('map.surface'), 0.05, 0.3);
  await expect.poll(() => pin.boundingBox()).not.toEqual(fittedBox);

  await pressButton(page, 'Show whole route');
  await expect.poll(() => pin.boundingBox()).toEqual(fittedBox);
});

test('a pin scrolls the timeline to its waypoint', async ({ page }) => {
  await openApp(page, HARBOUR_TRIP);
  await pressButton(page, /^Pin 3:/);
  await expect(page.getByTestId('timeline.item').nth(2)).toBeInViewport({ ratio: 0.99 });
});

test('the map finishes drawing when the coastline archive is unreadable', async ({ page }) => {
  await page.route('**/*.pmtiles', (route) => route.fulfill({ body: 'damaged' }));
  await openApp(page, HARBOUR_TRIP);
  await waitForMap(page);
  await expect(page.getByRole('button', { name: /^Pin \d:/ })).toHaveCount(3);
});

test('the map requests nothing from another host', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page, HARBOUR_TRIP);
  await waitForMap(page);
  expect([...origins]).toEqual([baseURL]);
});
