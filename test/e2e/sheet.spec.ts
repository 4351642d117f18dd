import { expect } from '@playwright/test';

import { openApp, openTab, pressButton, test } from '../support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page, { boat: 'anchored' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete All Data');
});

test('a sheet that is cancelled while it opens can be opened again', async ({ page }) => {
  await page.getByRole('button', { name: 'Cancel' }).dispatchEvent('click');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Delete All Data');
  await expect(page.getByRole('dialog')).toBeInViewport();
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 1 });
  await page.getByLabel('Bottom sheet backdrop').click({ position: { x: 195, y: 60 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
