import type { Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { changeScenario, pressButton, relaunchApp, type LaunchOptions } from '../support/preview';
import {
  addWaypoint,
  attachFromCamera,
  attachFromLibrary,
  attachText,
  getSheetButton,
  holdToRecord,
  lockVoiceMemo,
  pressSheetButton,
  shootSample,
  waitForNoteCount,
  waitForSheetAtRest,
  writeDraft,
} from '../support/previewCapture';
import { reloadWaypoints } from '../support/previewPlayback';
import { startTripInPreview } from '../support/previewRecording';
import { defineScreenState } from '../support/screenshots';

const NOTE_TEXT = 'Glassy water past the head. Best run of the day.';
const KEYBOARD_HEIGHT_FRACTIONS = { portrait: 0.4, landscape: 0.45 };

const getEditLaunch = (tripId: string): LaunchOptions => ({
  install: 'samples',
  boat: 'anchored',
  screen: 'EditWaypoints',
  params: { tripId },
});

interface SheetState {
  scenario?: LaunchOptions;
  isMain?: boolean;
  reachState: (page: Page) => Promise<unknown>;
}

/** A state of the sheet of a waypoint that was just added under way. */
function defineNewWaypointState(name: string, { scenario, isMain, reachState }: SheetState) {
  defineScreenState(`waypoint-${name}`, {
    isMain,
    launch: { timeScale: 10, ...scenario },
    async reachState(page) {
      await startTripInPreview(page, 8);
      await changeScenario(page, { timeScale: 1 });
      await addWaypoint(page);
      await reachState(page);
    },
  });
}

/** A state of the sheet of a saved waypoint that has a video, a photo and a voice memo. */
function defineSavedWaypointState(name: string, { isMain, reachState }: SheetState) {
  defineScreenState(`waypoint-${name}`, {
    isMain,
    launch: getEditLaunch(SAMPLE_TRIP_IDS.harbour),
    async reachState(page) {
      await pressButton(page, 'Edit Flat-out run');
      await waitForNoteCount(page, 3);
      await reachState(page);
    },
  });
}

/** A browser shows no keyboard, so the window loses the height that one would cover. */
async function modelOpenKeyboard(page: Page) {
  const { width, height } = page.viewportSize()!;
  const fraction = KEYBOARD_HEIGHT_FRACTIONS[width > height ? 'landscape' : 'portrait'];
  await page.setViewportSize({ width, height: Math.round(height * (1 - fraction)) });
}

defineNewWaypointState('new', { isMain: true, reachState: (page) => waitForSheetAtRest(page) });

defineSavedWaypointState('notes', {
  isMain: true,
  async reachState(page) {
    await attachText(page, NOTE_TEXT);
    await waitForNoteCount(page, 4);
  },
});

defineSavedWaypointState('undo-and-draft', {
  async reachState(page) {
    await writeDraft(page, 'Wind picked up from the');
    await pressSheetButton(page, 'Keep Draft');
    await pressSheetButton(page, 'Delete Photo');
    await getSheetButton(page, 'Undo').waitFor();
  },
});

defineSavedWaypointState('reorder', {
  isMain: true,
  reachState: (page) => pressSheetButton(page, 'Reorder'),
});

defineNewWaypointState('text-keyboard', {
  isMain: true,
  async reachState(page) {
    await writeDraft(page, NOTE_TEXT);
    await modelOpenKeyboard(page);
  },
});

defineNewWaypointState('title-keyboard', {
  async reachState(page) {
    await page
      .getByLabel('Title', { exact: true })
      .fill('Bait stacked on the northern edge of the reef, in 28 m');
    await modelOpenKeyboard(page);
  },
});

defineNewWaypointState('voice-hint', {
  isMain: true,
  async reachState(page) {
    await pressSheetButton(page, 'Voice Memo');
    await pressSheetButton(page, 'Record voice memo');
    await page.getByText('Keep holding the button').waitFor();
  },
});

defineNewWaypointState('voice-holding', {
  isMain: true,
  reachState: (page) => holdToRecord(page, getSheetButton(page, 'Voice Memo'), 2),
});

defineNewWaypointState('voice-locked', { reachState: (page) => lockVoiceMemo(page, 1) });

defineNewWaypointState('access-denied', {
  scenario: { camera: 'denied', microphone: 'denied' },
  reachState: (page) => getSheetButton(page, 'Open Settings').waitFor(),
});

defineNewWaypointState('saving', {
  async reachState(page) {
    await page.evaluate(
      () => void (window.wakereel!.services.mediaEncoder.encodePhoto = () => new Promise(() => {})),
    );
    await attachFromLibrary(page, ['Sunset', 'Cove', 'Dawn']);
    await page.getByText('Saving 3 notes…').waitFor();
  },
});

defineNewWaypointState('video-too-long', {
  async reachState(page) {
    await attachFromCamera(page, 'Video', 'Long clip');
    await getSheetButton(page, 'Save a Copy').waitFor();
  },
});

defineNewWaypointState('phone-full', {
  async reachState(page) {
    await pressSheetButton(page, 'Photo');
    await page.getByRole('dialog', { name: 'Camera' }).waitFor();
    // Leaves room for the camera's file, but not for the encoded photo.
    await page.evaluate(() => {
      const { files, mediaEncoder } = window.wakereel!.services;
      const { encodePhoto } = mediaEncoder;
      mediaEncoder.encodePhoto = (path) => (files.setAvailableBytes(0), encodePhoto(path));
    });
    await shootSample(page, 'Wake');
    await getSheetButton(page, 'Retry').waitFor();
  },
});

defineNewWaypointState('not-recovered', {
  async reachState(page) {
    await pressSheetButton(page, 'Photo');
    await page.getByRole('dialog', { name: 'Camera' }).waitFor();
    await relaunchApp(page);
    await page.getByText('could not be recovered').waitFor();
  },
});

defineScreenState('edit-waypoints', {
  isMain: true,
  launch: getEditLaunch(SAMPLE_TRIP_IDS.harbour),
  reachState: (page) => page.getByText('Swim stop').waitFor(),
});

defineScreenState('edit-waypoints-delete', {
  launch: getEditLaunch(SAMPLE_TRIP_IDS.reef),
  async reachState(page) {
    await pressButton(page, /^Delete Bait stacked/);
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('edit-waypoints-add', {
  isMain: true,
  launch: getEditLaunch(SAMPLE_TRIP_IDS.harbour),
  async reachState(page) {
    await pressButton(page, 'Add Waypoint');
    await page.getByTestId('trip.speedChart').waitFor();
  },
});

defineScreenState('edit-waypoints-empty', {
  launch: getEditLaunch(SAMPLE_TRIP_IDS.slalom),
  reachState: (page) => page.getByText('No waypoints yet').waitFor(),
});

defineScreenState('edit-waypoints-read-failed', {
  launch: getEditLaunch(SAMPLE_TRIP_IDS.harbour),
  async reachState(page) {
    await page.getByText('Swim stop').waitFor();
    await reloadWaypoints(page, 'rejected');
    await page.getByText('The waypoints could not be read').waitFor();
  },
});

defineScreenState('edit-waypoints-received', {
  launch: getEditLaunch(SAMPLE_TRIP_IDS.wakeSet),
  reachState: (page) => page.getByText('This trip is read-only').waitFor(),
});
