import { expect, type Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { changeScenario, openApp, openTab, pressButton, relaunchApp, test } from '../support/preview';
import { createShareCode, enterShareCode, expireShareCode } from '../support/sharing';

const TRIP_NAME = 'Harbour run to the Heads';
const SENDER = {
  install: 'samples',
  screen: 'ShareTrip',
  params: { tripId: SAMPLE_TRIP_IDS.harbour },
} as const;

const countTrips = (page: Page) =>
  page.evaluate(() => window.wakereel!.runtime.trips.state.getState().trips.length);

async function openReceiveScreen(page: Page) {
  await openApp(page);
  await openTab(page, 'Trips');
  await page
    .getByRole('button', { name: /^Receive/ })
    .first()
    .click();
}

async function expectCodeNotFound(page: Page, code: string) {
  await openReceiveScreen(page);
  await enterShareCode(page, code);
  await expect(page.getByText('Code not found or expired')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toHaveCount(0);
  await relaunchApp(page);
  expect(await countTrips(page)).toBe(0);
}

test('acceptance check 8: a shared trip arrives on a second device, tagged Received and not editable', async ({
  page: sender,
  browser,
}) => {
  await openApp(sender, { ...SENDER, screen: 'TripDetail' });
  await expect(sender.getByRole('button', { name: /^Edit/ })).toHaveCount(1);
  await pressButton(sender, 'Share');
  const code = await createShareCode(sender);
  expect(code).toMatch(/^[A-Z0-9]{6}$/);

  const recipientContext = await browser.newContext();
  const recipient = await recipientContext.newPage();
  await openReceiveScreen(recipient);
  await recipient.getByRole('textbox', { name: 'Share code' }).pressSequentially(code.toLowerCase());
  await expect(recipient.getByRole('heading', { name: TRIP_NAME })).toBeVisible();
  expect(await countTrips(recipient)).toBe(0);
  await pressButton(recipient, 'Save');

  await expect(recipient.getByRole('button', { name: 'Play Movie' })).toBeEnabled();
  await expect(recipient.getByText('Received', { exact: true }).filter({ visible: true })).toHaveCount(1);
  await expect(recipient.getByRole('button', { name: /^Edit/ })).toHaveCount(0);

  await relaunchApp(recipient);
  await openTab(recipient, 'Trips');
  await expect(recipient.getByText(TRIP_NAME)).toBeVisible();
  await expect(recipient.getByText('Received', { exact: true })).toBeVisible();
  await recipientContext.close();
});

test('acceptance check 9: an unknown or expired code is not found and saves nothing', async ({ page }) => {
  await openApp(page, SENDER);
  const expiredCode = await createShareCode(page);
  await expireShareCode(expiredCode);

  await expectCodeNotFound(page, expiredCode);
  await expectCodeNotFound(page, '222222');
});

test('a code stops working after Stop Sharing', async ({ page }) => {
  await openApp(page, SENDER);
  const code = await createShareCode(page);
  await pressButton(page, 'Stop Sharing');
  await page.getByTestId('confirmation.confirm').click();
  await expect(page.getByRole('button', { name: 'Get Share Code' })).toBeVisible();

  await expectCodeNotFound(page, code);
});

test('Retry gives a code after the package store refused an upload', async ({ page }) => {
  await openApp(page, { ...SENDER, packageStore: 'refusing' });
  await pressButton(page, 'Get Share Code');
  await expect(page.getByText('The server refused the transfer')).toBeVisible();

  await changeScenario(page, { packageStore: 'normal' });
  await pressButton(page, 'Retry');
  await expect(page.getByText('Ready to share')).toBeVisible();
});

test('the app contacts no server before sharing is used', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openApp(page, SENDER);
  await page.getByText('to upload').waitFor();
  expect([...origins]).toEqual([baseURL]);
});
