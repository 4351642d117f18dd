import { expect } from '@playwright/test';

import { test } from '../support/preview';

test.use({ viewport: { width: 1280, height: 920 } });

test('a first visit opens on a boat under way and sample trips', async ({ page }) => {
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await expect(app.getByText(/^GPS good/)).toBeVisible({ timeout: 60_000 });
  await app.getByRole('tab', { name: 'Trips' }).click();
  await expect(app.getByText('Slalom practice')).toBeVisible();
});

test('the panel steers the boat', async ({ page }) => {
  await page.goto('/?install=fresh&boat=anchored');
  await page.getByLabel('Mode').selectOption('steady');
  await expect(page.frameLocator('iframe').getByText('337° NNW')).toBeVisible();
});

test('Fresh install removes the sample trips', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Mode').waitFor({ timeout: 60_000 });
  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Fresh install' }).click(),
  ]);
  const app = page.frameLocator('iframe');
  await app.getByRole('tab', { name: 'Trips' }).click();
  await expect(app.getByText('No trips yet. Start one from the Dashboard.')).toBeVisible();
});

test('the panel collapses in a narrow window', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/?install=fresh');
  await page.getByRole('button', { name: 'Simulator' }).waitFor();
  await expect(page.getByRole('button', { name: 'Kill and relaunch' })).toBeHidden();
});
