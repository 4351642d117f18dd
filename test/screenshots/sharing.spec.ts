import type { Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { changeScenario, pressButton, type LaunchOptions } from '../support/preview';
import { defineScreenState } from '../support/screenshots';
import { createPreviewOnlyCode, createShareCode, enterShareCode } from '../support/sharing';

const tripId = SAMPLE_TRIP_IDS.harbour;
const SHARE: LaunchOptions = { install: 'samples', screen: 'ShareTrip', params: { tripId } };
const RECEIVE: LaunchOptions = { screen: 'ReceiveTrip' };
const LONG_NAME = 'Around the outer harbour and back by the old lighthouse, with a stop for a swim';

const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).first().waitFor();

async function findTrip(page: Page, name = 'Sunrise wake set') {
  await enterShareCode(page, await createPreviewOnlyCode(page, name, 2_400_000));
  await waitForText(page, 'Trip found');
}

defineScreenState('share-offer', {
  launch: SHARE,
  isMain: true,
  reachState: (page) => waitForText(page, 'to upload'),
});

defineScreenState('share-offline', {
  launch: { ...SHARE, params: { tripId: SAMPLE_TRIP_IDS.slalom }, network: 'offline' },
  reachState: (page) => waitForText(page, 'to upload'),
});

defineScreenState('share-too-large', {
  launch: { install: 'samples', screen: 'TripDetail', params: { tripId } },
  async reachState(page) {
    // A browser cannot hold such a trip.
    await page.evaluate(() => {
      window.wakereel!.runtime.packages.estimateTripPackageSize = async () => 612e6;
    });
    await pressButton(page, 'Share');
    await waitForText(page, 'Too large to share');
  },
});

defineScreenState('share-uploading', {
  launch: { ...SHARE, packageStore: 'slow' },
  isMain: true,
  async reachState(page) {
    await pressButton(page, 'Get Share Code');
    await waitForText(page, /kB of/);
  },
});

defineScreenState('share-failed', {
  launch: { ...SHARE, packageStore: 'unreachable' },
  async reachState(page) {
    await pressButton(page, 'Get Share Code');
    await waitForText(page, 'Not shared');
  },
});

defineScreenState('share-ready', {
  launch: SHARE,
  isMain: true,
  reachState: async (page) => void (await createShareCode(page)),
});

defineScreenState('share-edited', {
  launch: SHARE,
  async reachState(page) {
    await createShareCode(page);
    await page.evaluate(
      ([id, name]) => window.wakereel!.runtime.trips.renameTrip(id!, name!),
      [tripId, LONG_NAME],
    );
    await waitForText(page, 'This trip has changed');
  },
});

defineScreenState('share-stop', {
  launch: SHARE,
  async reachState(page) {
    await createShareCode(page);
    await pressButton(page, 'Stop Sharing');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('receive-entry', {
  launch: RECEIVE,
  isMain: true,
  reachState: (page) => enterShareCode(page, 'k7m'),
});

defineScreenState('receive-offline', {
  launch: { ...RECEIVE, network: 'offline' },
  reachState: (page) => waitForText(page, 'Needs a connection.'),
});

defineScreenState('receive-not-found', {
  launch: RECEIVE,
  async reachState(page) {
    await enterShareCode(page, 'K7MW4R');
    await waitForText(page, 'Code not found or expired');
  },
});

defineScreenState('receive-preview', { launch: RECEIVE, isMain: true, reachState: (page) => findTrip(page) });

defineScreenState('receive-downloading', {
  launch: { ...RECEIVE, packageStore: 'slow' },
  isMain: true,
  async reachState(page) {
    await findTrip(page, LONG_NAME);
    await pressButton(page, 'Save');
    await waitForText(page, /kB of/);
  },
});

defineScreenState('receive-failed', {
  launch: RECEIVE,
  async reachState(page) {
    await findTrip(page);
    await changeScenario(page, { packageStore: 'refusing' });
    await pressButton(page, 'Save');
    await waitForText(page, 'Nothing was saved.');
  },
});
