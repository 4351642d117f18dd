import { expect, type Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { getSampleNoteId } from '../../dev/samples/sampleWaypoints';
import { pressButton, type LaunchOptions } from './preview';

/** The order of the notes in the harbour sample. */
export const HARBOUR_NOTE_INDEXES = { photo: 0, text: 1, video: 2, uprightPhoto: 3, voiceMemo: 4, last: 6 };

export function getMovieLaunch(tripId: string = SAMPLE_TRIP_IDS.harbour): LaunchOptions {
  return { install: 'samples', boat: 'anchored', screen: 'MoviePlayer', params: { tripId } };
}

export function getViewerLaunch(noteIndex: number, tripId: string = SAMPLE_TRIP_IDS.harbour): LaunchOptions {
  const params = { tripId, noteId: getSampleNoteId(tripId, noteIndex) };
  return { install: 'samples', boat: 'anchored', screen: 'NoteViewer', params };
}

/** Pauses the movie, even with its controls hidden, and steps to `itemIndex`. */
export async function pauseMovieAt(page: Page, itemIndex: number) {
  const progress = page.getByRole('progressbar', { name: 'Movie progress' });
  await progress.waitFor();
  await page.evaluate(() => window.wakereel!.runtime.playback.pauseAll());
  await page.getByRole('button', { name: 'Play', exact: true }).waitFor();
  // On a slow machine the movie may have moved on before the pause.
  while (Number(await progress.getAttribute('aria-valuenow')) !== itemIndex) {
    const isBefore = Number(await progress.getAttribute('aria-valuenow')) < itemIndex;
    await pressButton(page, isBefore ? 'Next note' : 'Previous note');
  }
}

/** Deletes the files of a harbour note, as a user of the Files app can. */
export async function removeSampleFiles(page: Page, noteIndex: number) {
  const noteId = getSampleNoteId(SAMPLE_TRIP_IDS.harbour, noteIndex);
  await page.evaluate(async (id) => {
    const { files } = window.wakereel!.services;
    for (const path of await files.listFiles('documents/media'))
      if (path.includes(id)) await files.remove(path);
  }, noteId);
}

/** Empties the waypoint cache, so that the screen reads again, and makes that read hang or reject. */
export async function reloadWaypoints(page: Page, result: 'pending' | 'rejected') {
  await page.evaluate(async (readResult) => {
    const { services, runtime } = window.wakereel!;
    const { getValues } = services.keyValueStore;
    services.keyValueStore.getValues = (keys) => {
      if (!keys.some((key) => key.includes('/waypoints/'))) return getValues(keys);
      return readResult === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('read failed'));
    };
    await runtime.waypoints.hydrate();
  }, result);
}

export function getVideoPositionS(page: Page) {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function waitUntilVideoPlays(page: Page) {
  await expect.poll(() => getVideoPositionS(page), { intervals: [100] }).toBeGreaterThan(0.5);
}
