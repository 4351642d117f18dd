import type { Page } from '@playwright/test';

import { SAMPLE_TRIP_IDS } from '../../dev/samples/sampleIds';
import { openTab, pressButton, type LaunchOptions } from '../support/preview';
import { defineScreenState } from '../support/screenshots';
import { dragAcross, openTripRow, waitForMap } from '../support/tripPages';

const SAMPLES: LaunchOptions = { install: 'samples' };
const LONG_NAME = 'Sunday with the whole family from Rose Bay out to the Heads and back before dark';

function launchTrip(tripId: string): LaunchOptions {
  return { install: 'samples', screen: 'TripDetail', params: { tripId } };
}

async function openTripsTab(page: Page) {
  await openTab(page, 'Trips');
  await page.getByTestId('routeThumbnail').first().locator('path').first().waitFor();
}

async function scrollDetailsToEnd(page: Page) {
  await page.getByText('Not for navigation').scrollIntoViewIfNeeded();
}

/** Removes the trip's overview, so that opening the trip reads its track. */
async function damageTrack(page: Page, tripId: string, chunkIndexes: number[] | 'all') {
  await page.evaluate(
    async ([prefix, indexes]) => {
      const { database } = window.wakereel!.runtime;
      const keys =
        indexes === 'all'
          ? database.listKeys(`${prefix}track/`)
          : indexes.map((index) => `${prefix}track/${index}`);
      await database.remove(database.listKeys(`${prefix}overview/`));
      await database.write(keys.map((key) => [key, 'damaged']));
    },
    [`trips/${tripId}/`, chunkIndexes] as const,
  );
}

defineScreenState('trips-empty', {
  isMain: true,
  async reachState(page) {
    await openTab(page, 'Trips');
    await page.getByText('No trips yet.').waitFor();
  },
});

defineScreenState('trips-list', { isMain: true, launch: SAMPLES, reachState: openTripsTab });

defineScreenState('trips-no-match', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await page.getByLabel('Search by name').fill('marlin');
    await page.getByText('No matching trips').waitFor();
  },
});

defineScreenState('trips-delete', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await dragAcross(page.getByTestId('trips.row').first(), 0.9, 0.4);
    await page.getByText('Delete this trip?').waitFor();
  },
});

defineScreenState('trips-unreadable', {
  launch: { ...SAMPLES, units: 'kmh' },
  async reachState(page) {
    await openTripsTab(page);
    await page.evaluate(
      async ([ids, name]) => {
        const { database, trips } = window.wakereel!.runtime;
        await trips.renameTrip(ids.wakeSet, name);
        await database.write([[`trips/${ids.slalom}`, 'damaged']]);
        await trips.hydrate();
      },
      [SAMPLE_TRIP_IDS, LONG_NAME] as const,
    );
    await page.getByText('1 trip could not be read').waitFor();
  },
});

defineScreenState('trip-detail', {
  isMain: true,
  launch: launchTrip(SAMPLE_TRIP_IDS.harbour),
  reachState: waitForMap,
});

defineScreenState('trip-detail-scrubbing', {
  isMain: true,
  launch: launchTrip(SAMPLE_TRIP_IDS.harbour),
  async reachState(page) {
    await dragAcross(page.getByTestId('trip.speedChart'), 0.3, 0.62);
    await waitForMap(page);
  },
});

defineScreenState('trip-detail-timeline', {
  launch: launchTrip(SAMPLE_TRIP_IDS.harbour),
  async reachState(page) {
    await pressButton(page, /^Pin 2:/);
    await waitForMap(page);
  },
});

defineScreenState('trip-detail-received', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await page.evaluate(([tripId, name]) => window.wakereel!.runtime.trips.renameTrip(tripId, name), [
      SAMPLE_TRIP_IDS.wakeSet,
      LONG_NAME,
    ] as const);
    await openTripRow(page, LONG_NAME);
    await waitForMap(page);
  },
});

defineScreenState('trip-detail-no-coastline', {
  isMain: true,
  launch: launchTrip(SAMPLE_TRIP_IDS.slalom),
  async reachState(page) {
    await waitForMap(page);
    await scrollDetailsToEnd(page);
  },
});

defineScreenState('trip-detail-rename', {
  launch: launchTrip(SAMPLE_TRIP_IDS.reef),
  async reachState(page) {
    await waitForMap(page);
    await pressButton(page, 'Rename');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('trip-detail-damaged', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await damageTrack(page, SAMPLE_TRIP_IDS.reef, [3, 4]);
    await openTripRow(page, 'Kingfish at the reef');
    await page.getByText('2 parts of the route could not be read').waitFor();
    await waitForMap(page);
  },
});

defineScreenState('trip-detail-no-route', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await damageTrack(page, SAMPLE_TRIP_IDS.slalom, 'all');
    await openTripRow(page, 'Slalom practice');
    await page.getByText('No route to show').waitFor();
  },
});

defineScreenState('trip-detail-read-failed', {
  launch: SAMPLES,
  async reachState(page) {
    await openTripsTab(page);
    await page.evaluate(() => {
      window.wakereel!.services.keyValueStore.getValues = () => Promise.reject(new Error('read failed'));
    });
    await openTripRow(page, 'Harbour run');
    await page.getByText('The route could not be loaded').waitFor();
    await scrollDetailsToEnd(page);
  },
});

defineScreenState('trip-detail-missing', {
  launch: { screen: 'TripDetail', params: { tripId: SAMPLE_TRIP_IDS.harbour } },
  reachState: (page) => page.getByText('This trip is no longer here').waitFor(),
});
