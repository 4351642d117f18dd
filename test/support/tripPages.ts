import { expect, type Locator, type Page } from '@playwright/test';

export async function waitForMap(page: Page) {
  await expect(page.getByTestId('map.surface')).toHaveAttribute('aria-busy', 'false');
}

/** Drags along the middle of `locator`, between two fractions of its width. */
export async function dragAcross(locator: Locator, startFraction: number, endFraction: number) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const { mouse } = locator.page();
  await mouse.move(x + width * startFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * endFraction, y + height / 2, { steps: 8 });
  await mouse.up();
}

export async function openTripRow(page: Page, name: string) {
  await page.getByTestId('trips.row').filter({ hasText: name }).click();
}
