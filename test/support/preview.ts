import { test as baseTest, expect, type Page } from '@playwright/test';

import type { Scenario } from '../../dev/simulator/scenario';
import type { Settings } from '../../src/lib/model/settings';
import type { StackRoutes } from '../../src/navigation/routes';

export interface LaunchOptions extends Partial<Scenario>, Partial<Pick<Settings, 'theme' | 'units'>> {
  install?: 'fresh' | 'samples';
  screen?: keyof StackRoutes;
  params?: object;
}

/** Fails a test whose page threw an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

async function waitForLaunch(page: Page) {
  await page.waitForFunction(() => window.wakereel !== undefined, null, { timeout: 60_000 });
  await page.getByRole('tablist', { includeHidden: true }).waitFor({ state: 'attached' });
}

export async function openApp(page: Page, { params, ...options }: LaunchOptions = {}) {
  const entries = Object.entries({
    install: 'fresh',
    // A still boat draws once; software WebGL takes most of a core while it rocks.
    waves: 0,
    ...options,
    ...(params && { params: JSON.stringify(params) }),
  });
  await page.goto(`/?app&${new URLSearchParams(entries.map(([key, value]) => [key, String(value)]))}`);
  await waitForLaunch(page);
}

export async function relaunchApp(page: Page) {
  await page.reload();
  await waitForLaunch(page);
}

export async function changeScenario(page: Page, changes: Partial<Scenario>) {
  await page.evaluate((scenarioChanges) => window.wakereel!.scenario.setState(scenarioChanges), changes);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
