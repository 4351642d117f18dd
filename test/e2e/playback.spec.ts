import { expect, type Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { changeScenario, openApp, pressButton, test } from '../support/preview';
import { NOTED_TRIP, recordNotedTrip } from '../support/previewCapture';
import {
  getMovieLaunch,
  getVideoPositionS,
  getViewerLaunch,
  HARBOUR_NOTE_INDEXES,
  pauseMovieAt,
  removeSampleFiles,
  waitUntilVideoPlays,
} from '../support/previewPlayback';

const { photo, text, video, uprightPhoto, voiceMemo } = HARBOUR_NOTE_INDEXES;

type Point = [x: number, y: number];

interface MovieStep {
  content: string;
  caption: string;
  startTimeMs: number;
}

/** Logs, inside the page, each change of what the movie shows, so that a slow test runner misses none. */
function recordMovieSteps(page: Page) {
  return page.evaluateHandle(() => {
    const steps: MovieStep[] = [];
    const findByTestId = (id: string) => document.querySelector<HTMLElement>(`[data-testid="${id}"]`);
    new MutationObserver(() => {
      const item = findByTestId('movie.currentItem');
      // Icon glyphs lie in Unicode's private use areas.
      const itemContent =
        item?.querySelector('[role=img]')?.ariaLabel ?? item?.textContent?.replace(/\p{Co}/gu, '');
      const content = findByTestId('movie.endCard') ? 'End card' : itemContent;
      if (!content || content === steps.at(-1)?.content) return;
      const caption = findByTestId('waypointCaption')?.textContent ?? '';
      steps.push({ content, caption, startTimeMs: window.wakereel!.services.clock.getTimeMs() });
    }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['data-testid'] });
    return steps;
  });
}

/** Stamps its events 8 ms apart, since gestures read their velocity, which a busy machine would make zero. */
async function dragPointer(page: Page, [startX, startY]: Point, [endX, endY]: Point) {
  const session = await page.context().newCDPSession(page);
  const startTimeS = Date.now() / 1000;
  const stepCount = 60;
  const sendEvent = (type: 'mousePressed' | 'mouseMoved' | 'mouseReleased', step: number) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      button: 'left',
      clickCount: 1,
      x: startX + ((endX - startX) * step) / stepCount,
      y: startY + ((endY - startY) * step) / stepCount,
      timestamp: startTimeS + step * 0.008,
    });
  await sendEvent('mousePressed', 0);
  for (let step = 1; step <= stepCount; step++) await sendEvent('mouseMoved', step);
  await sendEvent('mouseReleased', stepCount);
}

async function getPhotoWidth(page: Page) {
  return (await page.getByRole('img', { name: 'Photo' }).boundingBox())!.width;
}

/** The page takes the photo's 4:3 shape once it is laid out and decoded. */
async function waitForPhoto(page: Page) {
  await expect
    .poll(() => page.getByRole('img', { name: 'Photo' }).boundingBox())
    .toMatchObject({ width: 390, height: 292.5 });
}

test('acceptance check 5: the movie shows the photo for 4 s, then the text card, with captions, and ends', async ({
  page,
}) => {
  await recordNotedTrip(page);
  await changeScenario(page, { timeScale: 1 });
  const stepLog = await recordMovieSteps(page);

  await pressButton(page, 'Play Movie · 0:08');
  await page.getByRole('button', { name: 'Replay' }).waitFor();

  const steps = await stepLog.jsonValue();
  expect(steps.map(({ content }) => content)).toEqual(['Photo', NOTED_TRIP.text, 'End card']);
  const [photoStep, textStep] = steps as [MovieStep, MovieStep];
  const expectedCaption = new RegExp(`${NOTED_TRIP.waypointTitle}\\d+:\\d\\d\\s[ap]m · 36 km/h$`);
  expect(photoStep.caption).toMatch(expectedCaption);
  expect(textStep.caption).toMatch(expectedCaption);
  // The 4 s start once the photo is decoded, so the step also holds its loading time.
  expect(textStep.startTimeMs - photoStep.startTimeMs).toBeGreaterThanOrEqual(4000);
  expect(textStep.startTimeMs - photoStep.startTimeMs).toBeLessThan(6000);
});

test('acceptance check 6: a trip with no media has Play Movie disabled, with its message', async ({
  page,
}) => {
  await openApp(page, {
    install: 'samples',
    screen: 'TripDetail',
    params: { tripId: SAMPLE_TRIP_IDS.slalom },
  });
  await expect(page.getByText('Add media notes to waypoints first.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play Movie' })).toBeDisabled();
});

test('a movie with every kind of note plays to its end by itself', async ({ page }) => {
  await openApp(page, getMovieLaunch());
  await pauseMovieAt(page, text);
  const stepLog = await recordMovieSteps(page);
  await pressButton(page, 'Play');
  await page.getByRole('button', { name: 'Replay' }).waitFor({ timeout: 60_000 });

  const contents = (await stepLog.jsonValue()).map(({ content }) => content);
  // The last two photos follow each other, so they make one step.
  expect(contents.slice(-5)).toEqual(['Video, 0:06', 'Photo', 'Voice memo0:00 / 0:08', 'Photo', 'End card']);
});

test('the movie pauses its video in the background', async ({ page }) => {
  await openApp(page, getMovieLaunch());
  await pauseMovieAt(page, video);
  await pressButton(page, 'Play');
  await waitUntilVideoPlays(page);
  await changeScenario(page, { visibility: 'background' });
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('the movie skips a deleted photo with a notice', async ({ page }) => {
  await openApp(page, getMovieLaunch());
  await pauseMovieAt(page, photo);
  await removeSampleFiles(page, uprightPhoto);
  await pauseMovieAt(page, video);
  await pressButton(page, 'Next note');
  await expect(page.getByText('Skipped a note whose file is missing or damaged.')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', String(voiceMemo));
});

test('a swipe in the viewer shows the next note', async ({ page }) => {
  await openApp(page, getViewerLaunch(photo));
  await waitForPhoto(page);
  await dragPointer(page, [350, 400], [30, 400]);
  await expect(page.getByText('Note 2 of 7')).toBeVisible();
});

test('a pinch in the viewer enlarges the photo', async ({ page }) => {
  await openApp(page, getViewerLaunch(photo));
  await waitForPhoto(page);
  const session = await page.context().newCDPSession(page);
  for (const spread of [30, 50, 70, 90, 110, 130, 150]) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({ id, x: 195 + side * spread, y: 420 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(600);
});

test('pulling a note down closes the viewer and nothing else', async ({ page }) => {
  await openApp(page, {
    install: 'samples',
    screen: 'TripDetail',
    params: { tripId: SAMPLE_TRIP_IDS.harbour },
  });
  await page.getByRole('button', { name: 'Photo', exact: true }).first().click();
  await waitForPhoto(page);
  await dragPointer(page, [195, 300], [195, 600]);
  await page.getByText('Note 1 of 7').waitFor({ state: 'detached' });
  await expect(page.getByRole('heading', { name: 'Harbour run to the Heads' })).toBeVisible();
});

test('dragging the scrubber seeks the video', async ({ page }) => {
  await openApp(page, getViewerLaunch(video));
  await waitUntilVideoPlays(page);
  await page.evaluate(() => window.wakereel!.runtime.playback.pauseAll());
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  await dragPointer(page, [x + 5, y + height / 2], [x + width * 0.75, y + height / 2]);
  await expect.poll(() => getVideoPositionS(page)).toBeCloseTo(4.5, 1);
});
