import { expect, type Page } from '@playwright/test';

import { launchBoat, waitForResult, waitForRunStatus } from '../support/holeshotPreview';
import {
  changeScenario,
  openApp,
  openTab,
  pressButton,
  relaunchApp,
  test,
  type LaunchOptions,
} from '../support/preview';

const AT_REST: LaunchOptions = { units: 'kmh', boat: 'anchored', timeScale: 3 };

/** Times one launch from a screen that has Start Holeshot, and brings the boat back to rest. */
async function timeLaunch(page: Page, holeshotS: number) {
  await changeScenario(page, { holeshotS });
  await pressButton(page, 'Start Holeshot');
  await launchBoat(page);
  await waitForResult(page);
  await changeScenario(page, { boat: 'anchored' });
}

async function saveAs(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButton(page, 'Save');
}

test('acceptance check 7: a 6 s holeshot starts by itself, ends at the target and is saved', async ({
  page,
}) => {
  await openApp(page, { ...AT_REST, waves: 0.4 });
  await timeLaunch(page, 6);

  await expect(page.getByText('0–50 km/h · target reached')).toBeVisible();
  const timeS = Number(await page.getByTestId('holeshots.resultFigure').textContent());
  expect(Math.abs(timeS - 6)).toBeLessThanOrEqual(0.2);

  await saveAs(page, 'Stock prop');
  await expect(page.getByRole('tab', { name: 'Holeshots' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('holeshots.row')).toHaveAccessibleName(/^Stock prop, 0–50 km\/h in/);
});

test('three propellers are timed and compared', async ({ page }) => {
  await openApp(page, { ...AT_REST, timeScale: 5 });
  for (const [name, holeshotS] of [
    ['19 pitch', 5.5],
    ['21 pitch', 4.8],
    ['23 pitch', 6.4],
  ] as const) {
    await timeLaunch(page, holeshotS);
    await saveAs(page, name);
  }
  await pressButton(page, 'Compare');
  await pressButton(page, 'Compare 3 Runs');
  await expect(page.getByTestId('holeshots.comparedRun')).toHaveText([
    /^21 pitchFastest/,
    /^19 pitch\+0\.7 s/,
    /^23 pitch\+1\.6 s/,
  ]);
});

test('an unsaved result and its typed name survive a kill', async ({ page }) => {
  await openApp(page, AT_REST);
  await timeLaunch(page, 4);
  await page.getByRole('textbox', { name: 'Name' }).fill('Four-blade');
  await relaunchApp(page);
  await pressButton(page, 'Review Result');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Four-blade');
});

test('a trip is paused for a run and resumed afterwards', async ({ page }) => {
  await openApp(page, AT_REST);
  await page.evaluate(() => window.wakereel!.runtime.recording.startTrip());
  await pressButton(page, 'Start Holeshot');
  await pressButton(page, 'Pause Trip');
  await launchBoat(page);
  await waitForResult(page);
  await pressButton(page, 'Resume Trip');
  await expect
    .poll(() => page.evaluate(() => window.wakereel!.runtime.recording.state.getState().status))
    .toBe('recording');
});

test('a run abandoned by GPS loss can be armed again', async ({ page }) => {
  await openApp(page, { ...AT_REST, screen: 'HoleshotRun' });
  await waitForRunStatus(page, 'Ready');
  await pressButton(page, 'Go');
  await changeScenario(page, { gps: 'lost' });
  await waitForRunStatus(page, 'Abandoned');
  await changeScenario(page, { gps: 'good' });
  await pressButton(page, 'Arm Again');
  await waitForRunStatus(page, 'Ready');
});

test('holding a stepper button runs the target to its limit', async ({ page }) => {
  await openApp(page, { units: 'kn' });
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Lower the target' }).hover();
  await page.mouse.down();
  await expect(page.getByTestId('holeshots.target')).toHaveText('6');
});
