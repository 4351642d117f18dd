import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { EMULATORS, LOCAL_PROJECT_ID } from '../../dev/backend/localSettings';
import { pressButton } from './preview';

/** Presses the Share Trip screen's main button and waits for the code. */
export async function createShareCode(page: Page) {
  await pressButton(page, 'Get Share Code');
  return page.getByTestId('share.code').textContent() as Promise<string>;
}

export async function enterShareCode(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Share code' }).fill(text);
}

/** Uploads `sizeBytes` of zeros as another phone would. The code resolves, but its package does not import. */
export function createPreviewOnlyCode(page: Page, name: string, sizeBytes: number) {
  const deviceId = randomUUID();
  const trip = { tripId: randomUUID(), name, startedAt: '2027-01-02T19:10:00.000Z', utcOffsetMinutes: 660 };
  return page.evaluate(
    async (request) => {
      const { shareApi } = window.wakereel!.services;
      const { code, ownerToken, uploadTarget } = await shareApi.call('createShare', request);
      const body = new Uint8Array(request.sizeBytes);
      await fetch(uploadTarget.url, { method: 'PUT', headers: uploadTarget.headers, body });
      await shareApi.call('completeShare', { deviceId: request.deviceId, code, ownerToken });
      return code;
    },
    { deviceId, ...trip, sizeBytes },
  );
}

/** Moves the share's expiry into the past. The emulator lets the token `owner` pass the rules. */
export async function expireShareCode(code: string) {
  const { host, port } = EMULATORS.firestore;
  const documentPath = `projects/${LOCAL_PROJECT_ID}/databases/(default)/documents/shares/${code}`;
  const response = await fetch(`http://${host}:${port}/v1/${documentPath}?updateMask.fieldPaths=expiresAt`, {
    method: 'PATCH',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ fields: { expiresAt: { timestampValue: new Date(Date.now() - 1000) } } }),
  });
  if (!response.ok) throw new Error(`updating share ${code} returned HTTP ${response.status}`);
}
