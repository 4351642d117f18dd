import { expect, type Page } from '@playwright/test';

import { CONTROL_HEIGHT } from '../../src/theme/metrics';
import { openApp, test, type LaunchOptions } from './preview';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  largeText: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
};
const ANIMATION_DURATION_MS = 700;
const CONTROL_SELECTOR = ['button', 'tab', 'switch', 'radio', 'checkbox', 'link']
  .map((role) => `[role=${role}]`)
  .concat('input', 'textarea')
  .join();

interface StateDefinition {
  launch?: LaunchOptions;
  /** Also pictures the state on a small phone and in landscape. */
  isMain?: boolean;
  /** Drives the app from its launch to the state, and waits until the state shows. */
  reachState: (page: Page) => Promise<void>;
}

/** Lists the rendered controls that have no label or are smaller than a touch target. */
function findControlViolations(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (elements, minSize) =>
      elements.flatMap((element) => {
        const { width, height } = element.getBoundingClientRect();
        if (width === 0 || element.closest('[aria-hidden=true], [data-stand-in]')) return [];
        const label = element.getAttribute('aria-label');
        if (!label) return [`no label: ${element.outerHTML.slice(0, 120)}`];
        return Math.round(Math.min(width, height)) < minSize ? [`${label} is ${width}×${height}`] : [];
      }),
    CONTROL_HEIGHT.touchTarget,
  );
}

/** Writes screenshots/<name>.<viewport>.<theme>.png, and checks the labels and sizes of the controls. */
export function defineScreenState(name: string, { launch, isMain, reachState }: StateDefinition) {
  const variants = [
    ['phone', 'light'],
    ['phone', 'dark'],
    ['largeText', 'light'],
    ...(isMain
      ? ([
          ['small', 'light'],
          ['landscape', 'dark'],
        ] as const)
      : []),
  ] as const;

  for (const [viewport, theme] of variants) {
    test(`${name}.${viewport}.${theme}`, async ({ page }) => {
      await page.setViewportSize(VIEWPORTS[viewport]);
      await openApp(page, {
        ...launch,
        theme: `contrast-${theme}`,
        fontScale: viewport === 'largeText' ? 2 : 1,
      });
      await reachState(page);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${name}.${viewport}.${theme}.png` });
      expect(await findControlViolations(page)).toEqual([]);
    });
  }
}
