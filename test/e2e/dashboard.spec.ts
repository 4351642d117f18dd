import { expect, type Page } from '@playwright/test';

import { changeScenario, openApp, openTab, pressButton, test } from '../support/preview';

const getGauge = (page: Page, name: string) => page.getByTestId(`gauges.${name}`);

test('acceptance check 1: a fresh install has no trips, speed 0 and no heading', async ({ page }) => {
  await openApp(page, { boat: 'anchored', waves: 0 });
  await expect(getGauge(page, 'gps')).toContainText('GPS good');
  await expect(getGauge(page, 'dialSpeed')).toHaveText('0');
  await expect(getGauge(page, 'heading')).toHaveText('—');
  await openTab(page, 'Trips');
  await expect(page.getByText('No trips yet. Start one from the Dashboard.')).toBeVisible();
});

test('acceptance check 2: a steady 36 km/h shows as 36 km/h, then as 19.4 knots', async ({ page }) => {
  await openApp(page, { boat: 'steady', speedKmh: 36, units: 'kmh' });
  await expect(getGauge(page, 'dialSpeed')).toHaveText('36');
  await expect(page.getByRole('img', { name: 'Speed 36 km/h' })).toBeVisible();
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'knots' }).click();
  await openTab(page, 'Dashboard');
  await expect(getGauge(page, 'dialSpeed')).toHaveText('19.4');
  await expect(page.getByRole('img', { name: 'Speed 19.4 knots' })).toBeVisible();
});

test('acceptance check 3: a course of 337° shows as "337° NNW"', async ({ page }) => {
  await openApp(page, { boat: 'steady', courseDeg: 337 });
  await expect(getGauge(page, 'heading')).toHaveText('337° NNW');
});

test('acceptance check 12: denied location disables both Start buttons and links to Settings', async ({
  page,
}) => {
  await openApp(page, { location: 'denied' });
  await expect(page.getByRole('button', { name: 'Start Trip' })).toBeDisabled();
  await expect(page.getByRole('button', { name: 'Start Holeshot' })).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Location is not allowed');
  await pressButton(page, 'Open Settings');
  expect(await page.evaluate(() => window.wakereel!.services.systemLog.settingsOpenCount)).toBe(1);
});

test('allowing location in Settings enables Start Trip on return', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await changeScenario(page, { location: 'granted' });
  await expect(page.getByRole('button', { name: 'Start Trip' })).toBeEnabled();
});

test.describe('3D boat', () => {
  /** Counts the WebGL draw calls during one second of the simulator's clock. */
  function countDrawCalls(page: Page) {
    return page.evaluate(async () => {
      const { prototype } = WebGL2RenderingContext;
      const { drawElements } = prototype;
      let callCount = 0;
      prototype.drawElements = function (...parameters) {
        callCount++;
        drawElements.apply(this, parameters);
      };
      await new Promise<void>((resolve) => window.wakereel!.services.clock.startTimer(resolve, 1000));
      prototype.drawElements = drawElements;
      return callCount;
    });
  }

  async function openRockingBoat(page: Page) {
    await openApp(page, { boat: 'anchored', waves: 1 });
    await expect.poll(() => countDrawCalls(page)).toBeGreaterThan(0);
  }

  test('stops drawing on flat water', async ({ page }) => {
    await openRockingBoat(page);
    await changeScenario(page, { waves: 0 });
    await expect.poll(() => countDrawCalls(page)).toBe(0);
  });

  test('stops drawing behind another tab', async ({ page }) => {
    await openRockingBoat(page);
    await openTab(page, 'Settings');
    await expect.poll(() => countDrawCalls(page)).toBe(0);
  });
});
