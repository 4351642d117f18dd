import type { Page } from '@playwright/test';

import { changeScenario, pressButton, relaunchApp, type LaunchOptions } from '../support/preview';
import { readLiveStatistics, startTripInPreview, waitForPointCount } from '../support/previewRecording';
import { defineScreenState } from '../support/screenshots';

const NO_FIX: LaunchOptions = { gps: 'lost' };

async function fastForward(page: Page, pointCount: number) {
  await changeScenario(page, { timeScale: 120 });
  await waitForPointCount(page, pointCount);
  await changeScenario(page, { timeScale: 1 });
}

async function recordRoute(page: Page, pointCount = 20) {
  await startTripInPreview(page, 0);
  await fastForward(page, pointCount);
}

async function waitForSheet(page: Page, name: string) {
  await page.getByRole('dialog', { name }).waitFor();
}

async function interruptTrip(page: Page) {
  await relaunchApp(page);
  await waitForSheet(page, 'Your trip was interrupted');
}

defineScreenState('recording-under-way', {
  isMain: true,
  async reachState(page) {
    await recordRoute(page, 120);
    await pressButton(page, 'Add Waypoint');
    await pressButton(page, 'Done');
    await page.getByTestId('waypoint.sheet').waitFor({ state: 'detached' });
    await fastForward(page, 200);
    // The camera takes two fixes at normal speed to catch up with the boat.
    await waitForPointCount(page, (await readLiveStatistics(page)).pointCount + 2);
  },
});

defineScreenState('recording-tablet', {
  async reachState(page) {
    await page.setViewportSize({ width: 1024, height: 768 });
    await recordRoute(page);
  },
});

defineScreenState('recording-paused', {
  async reachState(page) {
    await recordRoute(page);
    await pressButton(page, 'Pause');
    await page.getByRole('button', { name: 'Resume' }).waitFor();
  },
});

defineScreenState('recording-waiting-for-gps', {
  launch: NO_FIX,
  reachState: (page) => startTripInPreview(page, 0),
});

defineScreenState('recording-location-off', {
  async reachState(page) {
    await recordRoute(page);
    await changeScenario(page, { location: 'servicesOff', timeScale: 120 });
    await page.getByTestId('recording.screen').getByTestId('gauges.locationAccess').waitFor();
  },
});

defineScreenState('recording-write-failure', {
  isMain: true,
  async reachState(page) {
    await recordRoute(page);
    await changeScenario(page, { storage: 'failing', timeScale: 5 });
    await page.getByText('Route not being saved').waitFor();
  },
});

defineScreenState('recording-banner', {
  isMain: true,
  async reachState(page) {
    await recordRoute(page);
    await pressButton(page, 'Minimise');
    await page.getByTestId('recording.screen').waitFor({ state: 'detached' });
  },
});

defineScreenState('recording-name-prompt', {
  isMain: true,
  async reachState(page) {
    await recordRoute(page);
    await pressButton(page, 'Stop');
    await waitForSheet(page, 'Name your trip');
  },
});

defineScreenState('recording-nothing-recorded', {
  launch: NO_FIX,
  async reachState(page) {
    await startTripInPreview(page, 0);
    await pressButton(page, 'Stop');
    await waitForSheet(page, 'Nothing recorded yet');
  },
});

defineScreenState('recording-interrupted', {
  isMain: true,
  async reachState(page) {
    await recordRoute(page);
    await interruptTrip(page);
  },
});

defineScreenState('recording-interrupted-empty', {
  launch: NO_FIX,
  async reachState(page) {
    await startTripInPreview(page, 0);
    await interruptTrip(page);
  },
});

defineScreenState('recording-no-trip', {
  launch: { screen: 'TripRecording' },
  reachState: (page) => page.getByText('No trip is recording').waitFor(),
});
