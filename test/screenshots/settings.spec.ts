import { openTab, pressButton } from '../support/preview';
import { defineScreenState } from '../support/screenshots';

defineScreenState('settings', { isMain: true, reachState: (page) => openTab(page, 'Settings') });

defineScreenState('settings-delete-all', {
  async reachState(page) {
    await openTab(page, 'Settings');
    await pressButton(page, 'Delete All Data');
    await page.getByRole('dialog').waitFor();
  },
});

defineScreenState('about', {
  launch: { screen: 'About' },
  reachState: (page) => page.getByText('Not for navigation').waitFor(),
});

defineScreenState('feedback', {
  launch: { screen: 'Feedback' },
  reachState: (page) => page.getByText('Or write to us').waitFor(),
});

defineScreenState('feedback-no-account', {
  launch: { screen: 'Feedback', mailAccount: 'absent' },
  async reachState(page) {
    await pressButton(page, 'Report a bug');
    await page.getByText('Mail could not open').waitFor();
  },
});

defineScreenState('render-failure', {
  // The About screen reads the version while it renders.
  async reachState(page) {
    await openTab(page, 'Settings');
    await page.evaluate(() =>
      Object.defineProperty(window.wakereel!.services.system, 'appVersion', {
        get() {
          throw new Error('injected render fault');
        },
      }),
    );
    await pressButton(page, 'About Wakereel');
    await page.getByText('Something went wrong').waitFor();
  },
});

defineScreenState('start-failure', {
  // The preview publishes its handle just before it mounts the app, which then calls `start`.
  async reachState(page) {
    await page.addInitScript(() =>
      Object.defineProperty(window, 'wakereel', {
        set({ runtime }) {
          runtime.start = () => Promise.reject(new Error('injected start fault'));
        },
      }),
    );
    await page.reload();
    await page.getByText('Wakereel could not open your data').waitFor();
  },
});
