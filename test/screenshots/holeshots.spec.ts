import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import { SAMPLE_HOLESHOT_IDS } from '../../dev/samples/sampleHoleshotIds';
import { freezeRunAt, launchBoat, waitForResult, waitForRunStatus } from '../support/holeshotPreview';
import { changeScenario, openTab, pressButton, relaunchApp, type LaunchOptions } from '../support/preview';
import { defineScreenState } from '../support/screenshots';

const { fourBlade, fourBladeRepeat, threeBlade, fullCrew, approximate, missed } = SAMPLE_HOLESHOT_IDS;
const SAMPLES: LaunchOptions = { install: 'samples', units: 'kmh', boat: 'anchored' };
const RUN: LaunchOptions = { ...SAMPLES, screen: 'HoleshotRun', holeshotS: 5.2, timeScale: 3 };

const openResult = (holeshotId: string): LaunchOptions => ({
  ...SAMPLES,
  screen: 'HoleshotResult',
  params: { holeshotId },
});
const openCompare = (...holeshotIds: string[]): LaunchOptions => ({
  ...SAMPLES,
  screen: 'HoleshotCompare',
  params: { holeshotIds },
});
const waitForCharts = (page: Page) => page.getByTestId('holeshots.chart.speed').waitFor();

async function completeRun(page: Page) {
  await launchBoat(page);
  await waitForResult(page);
  await waitForCharts(page);
}

defineScreenState('holeshot-run-ready', {
  launch: RUN,
  isMain: true,
  reachState: (page) => waitForRunStatus(page, 'Ready'),
});

defineScreenState('holeshot-run-no-gps', {
  launch: { ...RUN, install: 'fresh', gps: 'lost' },
  reachState: (page) => waitForRunStatus(page, 'No GPS yet'),
});

defineScreenState('holeshot-run-moving', {
  launch: { ...RUN, units: 'kn', boat: 'steady' },
  reachState: (page) => waitForRunStatus(page, 'Slow down'),
});

defineScreenState('holeshot-run-timing', {
  launch: RUN,
  async reachState(page) {
    await freezeRunAt(page, 'running', 3);
    await launchBoat(page);
    await expect(page.getByTestId('holeshots.liveMilestone').first()).toHaveText('3.1');
  },
});

defineScreenState('holeshot-run-finishing', {
  launch: RUN,
  async reachState(page) {
    await freezeRunAt(page, 'finishing');
    await launchBoat(page);
    await waitForRunStatus(page, 'Finished');
  },
});

defineScreenState('holeshot-run-abandoned', {
  launch: RUN,
  async reachState(page) {
    await waitForRunStatus(page, 'Ready');
    await pressButton(page, 'Go');
    await changeScenario(page, { gps: 'lost' });
    await waitForRunStatus(page, 'Abandoned');
  },
});

defineScreenState('holeshot-run-location-denied', {
  launch: { screen: 'HoleshotRun', location: 'denied' },
  reachState: (page) => page.getByRole('button', { name: 'Open Settings' }).waitFor(),
});

async function armDuringTrip(page: Page) {
  await page.evaluate(() => window.wakereel!.runtime.recording.startTrip());
  await pressButton(page, 'Start Holeshot');
  await page.getByRole('heading', { name: 'A trip is recording' }).waitFor();
}

defineScreenState('holeshot-run-trip-recording', { reachState: armDuringTrip });

defineScreenState('holeshot-resume-trip', {
  async reachState(page) {
    await armDuringTrip(page);
    await pressButton(page, 'Pause Trip');
    await waitForRunStatus(page, 'Slow down');
    await pressButton(page, 'Back');
    await page.getByRole('dialog', { name: 'Resume your trip?' }).waitFor();
  },
});

defineScreenState('holeshot-result-unsaved', { launch: RUN, isMain: true, reachState: completeRun });

defineScreenState('holeshot-result-discard', {
  launch: RUN,
  async reachState(page) {
    await completeRun(page);
    await page.getByRole('textbox', { name: 'Notes' }).scrollIntoViewIfNeeded();
    await pressButton(page, 'Discard');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('holeshot-unsaved-prompt', {
  launch: RUN,
  async reachState(page) {
    await completeRun(page);
    await relaunchApp(page);
    await page.getByRole('dialog', { name: 'A result is not saved yet' }).waitFor();
  },
});

defineScreenState('holeshot-run-unsaved-result', {
  launch: RUN,
  async reachState(page) {
    await completeRun(page);
    await pressButton(page, 'Back');
    await pressButton(page, 'Start Holeshot');
    await page.getByRole('button', { name: 'Review Result' }).waitFor();
  },
});

defineScreenState('holeshot-result-saved', {
  launch: openResult(fourBlade),
  isMain: true,
  reachState: waitForCharts,
});

defineScreenState('holeshot-result-charts', {
  launch: openResult(fourBlade),
  async reachState(page) {
    await waitForCharts(page);
    await page.getByRole('button', { name: 'Delete' }).scrollIntoViewIfNeeded();
    await page.getByTestId('holeshots.chart.acceleration').click();
  },
});

defineScreenState('holeshot-result-missed', { launch: openResult(missed), reachState: waitForCharts });

defineScreenState('holeshot-result-approximate', {
  launch: { ...openResult(approximate), units: 'mph' },
  reachState: waitForCharts,
});

defineScreenState('holeshot-result-notes', {
  launch: openResult(threeBlade),
  async reachState(page) {
    await pressButton(page, 'Edit Notes');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('holeshots-empty', {
  async reachState(page) {
    await openTab(page, 'Holeshots');
    await page.getByRole('heading', { name: 'No holeshots yet' }).waitFor();
  },
});

defineScreenState('holeshots-list', {
  launch: SAMPLES,
  isMain: true,
  async reachState(page) {
    await openTab(page, 'Holeshots');
    await expect(page.getByTestId('holeshots.row')).toHaveCount(6);
  },
});

defineScreenState('holeshots-select', {
  launch: SAMPLES,
  async reachState(page) {
    await openTab(page, 'Holeshots');
    await pressButton(page, 'Compare');
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(2).click();
  },
});

defineScreenState('holeshot-compare', {
  launch: openCompare(fourBlade, threeBlade, fullCrew),
  isMain: true,
  reachState: (page) => page.getByTestId('holeshots.chart.compare').click(),
});

defineScreenState('holeshot-compare-milestones', {
  launch: openCompare(fourBlade, fourBladeRepeat, approximate),
  reachState: (page) => page.getByLabel(/^0–48.3 km\/h:/).scrollIntoViewIfNeeded(),
});

defineScreenState('holeshot-compare-unreadable', {
  launch: openCompare(fourBlade, randomUUID()),
  reachState: (page) => page.getByRole('button', { name: 'Retry' }).waitFor(),
});

defineScreenState('holeshot-result-unreadable', {
  launch: SAMPLES,
  async reachState(page) {
    await page.evaluate(
      (key) => window.wakereel!.runtime.database.remove([key]),
      `holeshotSamples/${fullCrew}`,
    );
    await openTab(page, 'Holeshots');
    await pressButton(page, /^23-pitch/);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
});

defineScreenState('holeshot-result-trip-paused', {
  launch: { ...SAMPLES, timeScale: 3 },
  async reachState(page) {
    await armDuringTrip(page);
    await pressButton(page, 'Pause Trip');
    await completeRun(page);
  },
});

defineScreenState('holeshots-long-name', {
  launch: SAMPLES,
  isMain: true,
  async reachState(page) {
    const name = 'Stainless four-blade, 14.25 by 21 pitch, vents open, with the engine one hole up';
    await page.evaluate(
      (run) => window.wakereel!.runtime.holeshots.updateDetails(run.id, { name: run.name }),
      { id: fourBlade, name },
    );
    await openTab(page, 'Holeshots');
    await pressButton(page, 'Compare');
    await page.getByRole('checkbox').first().click();
  },
});
