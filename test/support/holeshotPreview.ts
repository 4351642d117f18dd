import { expect, type Page } from '@playwright/test';

import { changeScenario } from './preview';

export async function waitForRunStatus(page: Page, status: string) {
  await expect(page.getByTestId('holeshots.runStatus')).toHaveText(status);
}

/** Opens the throttle once the run has been ready for 2 s of simulated time. */
export async function launchBoat(page: Page) {
  await waitForRunStatus(page, 'Ready');
  const readyTimeMs = await page.evaluate(() => window.wakereel!.services.clock.getTimeMs());
  await page.waitForFunction(
    (timeMs) => window.wakereel!.services.clock.getTimeMs() >= timeMs,
    readyTimeMs + 2000,
  );
  await changeScenario(page, { boat: 'holeshot' });
}

export async function waitForResult(page: Page) {
  await page.getByRole('heading', { name: 'Holeshot result' }).waitFor();
}

/** Stops simulated time as soon as the run is in `phase` with `milestoneCount` milestones or more. */
export async function freezeRunAt(page: Page, phase: string, milestoneCount = 0) {
  await page.evaluate(
    (target) => {
      const { runtime, scenario } = window.wakereel!;
      runtime.holeshots.runState.subscribe((state) => {
        const count = 'milestones' in state ? state.milestones.length : 0;
        if (state.phase === target.phase && count >= target.milestoneCount)
          scenario.setState({ timeScale: 0 });
      });
    },
    { phase, milestoneCount },
  );
}
