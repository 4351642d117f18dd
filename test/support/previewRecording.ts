import type { Page } from '@playwright/test';

import { pressButton } from './preview';

export function readLiveStatistics(page: Page) {
  return page.evaluate(() => window.wakereel!.runtime.recording.state.getState().statistics);
}

export async function waitForPointCount(page: Page, minCount: number) {
  await page.waitForFunction(
    (count) => window.wakereel!.runtime.recording.state.getState().statistics.pointCount >= count,
    minCount,
  );
}

/** Presses Start Trip on the Dashboard, and waits until the trip has `pointCount` points. */
export async function startTripInPreview(page: Page, pointCount: number) {
  await pressButton(page, 'Start Trip');
  await page.getByTestId('recording.screen').waitFor();
  await waitForPointCount(page, pointCount);
}
