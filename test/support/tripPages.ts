import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 8;

export async function waitForMap(page: Page) {
  await expect(page.getByTestId('map.surface')).toHaveAttribute('aria-busy', 'false');
}

/** Drags a finger along the middle of `locator`, between two fractions of its width. */
export async function dragAcross(locator: Locator, startFraction: number, endFraction: number) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const session = await locator.page().context().newCDPSession(locator.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const fraction = startFraction + ((endFraction - startFraction) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width * fraction, y: y + height / 2 }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function openTripRow(page: Page, name: string) {
  await page.getByTestId('trips.row').filter({ hasText: name }).click();
}
