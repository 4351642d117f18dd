import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { launchNativeApp, pressButton, renderApp } from '../support/renderApp';

async function openFeedback(options = {}) {
  const app = await launchNativeApp(options);
  await renderApp(app, 'Feedback');
  return app.services.systemLog;
}

test('a bug report opens a draft that holds only the prompt and the versions', async () => {
  const systemLog = await openFeedback();
  await pressButton('Report a bug');
  const osVersion = Platform.OS === 'ios' ? 'iOS 26.0' : 'Android 16';
  expect(systemLog.mailDrafts).toEqual([
    {
      recipient: 'support@wakereel.example',
      subject: 'Wakereel bug report',
      body: `What happened, and what did you expect?\n\n\n\nWakereel 1.0.0 · ${osVersion}`,
    },
  ]);
});

test('without a mail account the screen says so', async () => {
  await openFeedback({ hasMailAccount: false });
  await pressButton('Ask for a feature');
  expect(await screen.findByText('Mail could not open')).toBeOnTheScreen();
});

test('the address can be copied', async () => {
  const systemLog = await openFeedback();
  await pressButton('Copy Address');
  expect(systemLog.copiedTexts).toEqual(['support@wakereel.example']);
});

test('a build without a support address says so', async () => {
  const app = await launchNativeApp();
  app.services.mail.supportAddress = null;
  await renderApp(app, 'Feedback');
  expect(screen.getByText('Feedback is not set up')).toBeOnTheScreen();
});
