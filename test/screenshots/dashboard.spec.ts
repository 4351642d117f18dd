import { expect, type Page } from '@playwright/test';

import { changeScenario, openTab, pressButton } from '../support/preview';
import { defineScreenState } from '../support/screenshots';

const UNDER_WAY = { boat: 'steady', speedKmh: 49, waves: 0.4 } as const;

async function waitForGauges(page: Page) {
  await expect(page.getByTestId('gauges.gps')).toContainText(/good|fair|poor/);
  await expect(page.getByTestId('gauges.rollDeg')).toContainText('°');
}

defineScreenState('dashboard', { launch: UNDER_WAY, isMain: true, reachState: waitForGauges });

defineScreenState('dashboard-tablet', {
  launch: UNDER_WAY,
  async reachState(page) {
    await page.setViewportSize({ width: 820, height: 1180 });
    await waitForGauges(page);
  },
});

defineScreenState('dashboard-trip-open', {
  launch: UNDER_WAY,
  isMain: true,
  async reachState(page) {
    await pressButton(page, 'Start Trip');
    await pressButton(page, 'Minimise');
    await page.getByRole('button', { name: 'Open Trip', exact: true }).waitFor();
  },
});

defineScreenState('dashboard-at-rest-uncalibrated', {
  launch: { boat: 'anchored', gps: 'fair', mount: 'upright', waves: 0 },
  reachState: waitForGauges,
});

defineScreenState('dashboard-calibrated', {
  launch: { boat: 'steady', speedKmh: 118, units: 'kmh', gps: 'poor', mount: 'tilted', waves: 1 },
  async reachState(page) {
    await pressButton(page, 'Calibrate Level');
    await page.getByText('Level calibrated').waitFor();
  },
});

defineScreenState('dashboard-finding-gps', {
  launch: { boat: 'anchored', gps: 'lost' },
  reachState: (page) => page.getByText('Finding GPS').waitFor(),
});

defineScreenState('dashboard-no-fix', {
  launch: { ...UNDER_WAY, timeScale: 5 },
  async reachState(page) {
    await waitForGauges(page);
    await changeScenario(page, { gps: 'lost' });
    await page.getByText('No GPS fix').waitFor();
  },
});

defineScreenState('dashboard-no-motion-sensor', {
  launch: { ...UNDER_WAY, mount: 'noSensor' },
  reachState: (page) => page.getByText('GPS good').waitFor(),
});

defineScreenState('dashboard-no-gl', {
  launch: { ...UNDER_WAY, waves: 1 },
  async reachState(page) {
    await openTab(page, 'Settings');
    await page.evaluate(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await openTab(page, 'Dashboard');
    await page.getByTestId('gauges.boatDrawing').waitFor();
  },
});

for (const location of ['undetermined', 'denied', 'approximate', 'servicesOff'] as const) {
  defineScreenState(`dashboard-location-${location}`, {
    launch: { location, boat: 'anchored' },
    isMain: location === 'denied',
    reachState: (page) => page.getByTestId('gauges.locationAccess').waitFor(),
  });
}
