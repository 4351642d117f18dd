import { expect, type Locator, type Page } from '@playwright/test';

import { openApp, pressButton } from './preview';
import { startTripInPreview, waitForPointCount } from './previewRecording';

export const getWaypointSheet = (page: Page) => page.getByTestId('waypoint.sheet');

export function getSheetButton(page: Page, name: string | RegExp) {
  return getWaypointSheet(page).getByRole('button', { name, exact: true });
}

/** A press by coordinates would miss a sheet that is still moving. */
export async function waitForSheetAtRest(page: Page) {
  const sheet = getWaypointSheet(page);
  let previousY: number | undefined;
  async function isAtRest() {
    const y = (await sheet.boundingBox())?.y;
    const isUnmoved = y === previousY && y !== undefined && y < page.viewportSize()!.height;
    previousY = y;
    return isUnmoved;
  }
  await expect.poll(isAtRest, { intervals: [200] }).toBe(true);
}

export async function pressSheetButton(page: Page, name: string | RegExp) {
  await waitForSheetAtRest(page);
  await getSheetButton(page, name).click();
}

export async function waitForNoteCount(page: Page, count: number) {
  const name = count === 1 ? '1 note' : `${count} notes`;
  await getWaypointSheet(page).getByRole('heading', { name, exact: true }).waitFor();
}

export async function addWaypoint(page: Page) {
  await pressButton(page, 'Add Waypoint');
  await waitForSheetAtRest(page);
}

async function closeWaypointSheet(page: Page) {
  await pressSheetButton(page, 'Done');
  await getWaypointSheet(page).waitFor({ state: 'detached' });
}

/** `sampleTitle` names a sample in dev/samples/media. */
export async function shootSample(page: Page, sampleTitle: string) {
  await page
    .getByRole('dialog', { name: 'Camera' })
    .getByRole('button', { name: sampleTitle, exact: true })
    .click();
}

export async function attachFromCamera(page: Page, tile: 'Photo' | 'Video', sampleTitle: string) {
  await pressSheetButton(page, tile);
  await shootSample(page, sampleTitle);
}

export async function attachFromLibrary(page: Page, sampleTitles: string[]) {
  await pressSheetButton(page, 'From Library');
  for (const name of [...sampleTitles, 'Add']) {
    await page.getByRole('dialog', { name: 'Library' }).getByRole('button', { name, exact: true }).click();
  }
}

export async function writeDraft(page: Page, text: string) {
  await pressSheetButton(page, 'Text');
  await page.getByLabel('Text note', { exact: true }).fill(text);
}

export async function attachText(page: Page, text: string) {
  await writeDraft(page, text);
  await pressSheetButton(page, 'Save Note');
}

/** Holds `control` down until `durationS` are recorded, and returns where the pointer is. */
export async function holdToRecord(page: Page, control: Locator, durationS: number) {
  await control.hover();
  const box = (await control.boundingBox())!;
  await page.mouse.down();
  await page.waitForFunction(
    (minDurationS) => window.wakereel!.runtime.waypoints.voiceState.getState().durationS >= minDurationS,
    durationS,
  );
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function lockVoiceMemo(page: Page, durationS: number) {
  const { x, y } = await holdToRecord(page, getSheetButton(page, 'Voice Memo'), durationS);
  await page.mouse.move(x, y - 100, { steps: 4 });
  await page.getByText('Recording hands-free').waitFor();
  await page.mouse.up();
}

async function stopAndSaveTrip(page: Page, name: string) {
  await pressButton(page, 'Stop');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await pressButton(page, 'Save Trip');
  await page.getByRole('heading', { name }).waitFor();
}

export const NOTED_TRIP = {
  name: 'Morning run',
  waypointTitle: 'Off Middle Head',
  text: 'Glassy water past the head.',
  speedKmh: 36,
};

/** Records NOTED_TRIP, with one waypoint that has a photo and then a text note, and ends on Trip Detail. */
export async function recordNotedTrip(page: Page) {
  await openApp(page, { boat: 'steady', speedKmh: NOTED_TRIP.speedKmh, units: 'kmh', timeScale: 10 });
  await startTripInPreview(page, 30);
  await addWaypoint(page);
  await page.getByLabel('Title', { exact: true }).fill(NOTED_TRIP.waypointTitle);
  await attachFromCamera(page, 'Photo', 'Lighthouse');
  await waitForNoteCount(page, 1);
  await attachText(page, NOTED_TRIP.text);
  await waitForNoteCount(page, 2);
  await closeWaypointSheet(page);
  await waitForPointCount(page, 120);
  await stopAndSaveTrip(page, NOTED_TRIP.name);
}
