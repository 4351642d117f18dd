import { expect, type Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { openTab, pressButton } from '../support/preview';
import {
  getMovieLaunch,
  getViewerLaunch,
  HARBOUR_NOTE_INDEXES,
  pauseMovieAt,
  reloadWaypoints,
  removeSampleFiles,
  waitUntilVideoPlays,
} from '../support/previewPlayback';
import { defineScreenState } from '../support/screenshots';

const { photo, text, video, uprightPhoto, voiceMemo, last } = HARBOUR_NOTE_INDEXES;
const waitForCaption = (page: Page) => page.getByTestId('waypointCaption').waitFor();

defineScreenState('movie-photo', {
  launch: getMovieLaunch(),
  isMain: true,
  reachState: (page) => pauseMovieAt(page, uprightPhoto),
});

defineScreenState('movie-video', {
  launch: getMovieLaunch(),
  reachState: (page) => pauseMovieAt(page, video),
});

defineScreenState('movie-text', {
  launch: getMovieLaunch(SAMPLE_TRIP_IDS.reef),
  isMain: true,
  reachState: (page) => pauseMovieAt(page, 2),
});

defineScreenState('movie-voice-memo', {
  launch: getMovieLaunch(),
  isMain: true,
  async reachState(page) {
    await pauseMovieAt(page, voiceMemo);
    await pressButton(page, 'Play');
    // In landscape the controls have hidden by then.
    await page.getByText(/^0:0[3-6] \/ 0:08$/).waitFor();
  },
});

defineScreenState('movie-skipped', {
  launch: getMovieLaunch(),
  async reachState(page) {
    await pauseMovieAt(page, photo);
    await removeSampleFiles(page, voiceMemo);
    await pauseMovieAt(page, uprightPhoto);
    await pressButton(page, 'Next note');
    await page.getByText('Skipped a note').waitFor();
  },
});

defineScreenState('movie-end', {
  launch: getMovieLaunch(),
  isMain: true,
  reachState: (page) => pauseMovieAt(page, last + 1),
});

defineScreenState('movie-cast-ios', {
  launch: getMovieLaunch(),
  isMain: true,
  async reachState(page) {
    await pauseMovieAt(page, photo);
    await pressButton(page, 'Play on a TV');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('movie-cast-android', {
  launch: { ...getMovieLaunch(), os: 'android' },
  async reachState(page) {
    await pauseMovieAt(page, photo);
    await page.evaluate(() => {
      window.wakereel!.services.casting.openCastSettings = () =>
        Promise.reject(new Error('no cast settings'));
    });
    await pressButton(page, 'Play on a TV');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('movie-television', {
  launch: getMovieLaunch(),
  async reachState(page) {
    await page.setViewportSize({ width: 844, height: 390 });
    await pauseMovieAt(page, last);
    await pressButton(page, 'Play');
    await page.getByTestId('movie.stage').click();
  },
});

defineScreenState('movie-empty', {
  launch: getMovieLaunch(SAMPLE_TRIP_IDS.slalom),
  reachState: (page) => page.getByText('Nothing to play yet').waitFor(),
});

defineScreenState('viewer-photo', {
  launch: getViewerLaunch(photo),
  isMain: true,
  reachState: waitForCaption,
});

defineScreenState('viewer-video', {
  launch: getViewerLaunch(video),
  isMain: true,
  reachState: waitUntilVideoPlays,
});

defineScreenState('viewer-voice-memo', {
  launch: getViewerLaunch(voiceMemo),
  isMain: true,
  reachState: (page) => expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:0[2-7]/),
});

defineScreenState('viewer-text', { launch: getViewerLaunch(text), reachState: waitForCaption });

defineScreenState('viewer-long-text', {
  launch: getViewerLaunch(1, SAMPLE_TRIP_IDS.reef),
  isMain: true,
  reachState: waitForCaption,
});

defineScreenState('viewer-read-all', {
  launch: getViewerLaunch(1, SAMPLE_TRIP_IDS.reef),
  async reachState(page) {
    await page.setViewportSize({ width: 320, height: 568 });
    await pressButton(page, 'Read All');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('viewer-missing-file', {
  launch: getViewerLaunch(text),
  async reachState(page) {
    await removeSampleFiles(page, video);
    await pressButton(page, 'Next note');
    await expect(page.getByText('This video can’t be played')).toBeVisible();
  },
});

for (const [name, launch] of Object.entries({ movie: getMovieLaunch(), viewer: getViewerLaunch(photo) })) {
  defineScreenState(`${name}-loading`, {
    launch,
    async reachState(page) {
      await waitForCaption(page);
      await reloadWaypoints(page, 'pending');
      await page.getByTestId('waypointCaption').waitFor({ state: 'detached' });
    },
  });

  defineScreenState(`${name}-read-failed`, {
    launch,
    async reachState(page) {
      await waitForCaption(page);
      await reloadWaypoints(page, 'rejected');
      await page.getByText('The notes could not be opened').waitFor();
    },
  });
}

defineScreenState('viewer-note-removed', {
  launch: getViewerLaunch(last + 1),
  reachState: (page) => page.getByText('This note is no longer in the trip').waitFor(),
});

defineScreenState('timeline-missing-file', {
  launch: { install: 'samples' },
  isMain: true,
  async reachState(page) {
    await removeSampleFiles(page, uprightPhoto);
    await openTab(page, 'Trips');
    await page.getByText('Harbour run to the Heads').click();
    await pressButton(page, /^Waypoint 2, Flat-out run/);
    await page
      .getByText('Missing', { exact: true })
      .evaluate((tile) => tile.scrollIntoView({ block: 'center' }));
  },
});
