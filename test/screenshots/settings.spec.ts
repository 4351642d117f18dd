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
