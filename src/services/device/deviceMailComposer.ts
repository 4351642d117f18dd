import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '../mailComposer';

export const deviceMailComposer: MailComposer = {
  supportAddress: process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null,
  async openComposer({ recipient, subject, body }) {
    if (!(await isAvailableAsync())) return false;
    await composeAsync({ recipients: [recipient], subject, body });
    return true;
  },
};
