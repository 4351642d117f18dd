import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8400);

function findChromium(): string {
  const searchPath: string = process.env.PATH ?? '';
  const candidates = searchPath
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('no Chromium on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  // Media and sensors run in real time on software GL. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: Number(process.env.PLAYWRIGHT_WORKERS ?? 2),
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        '--disable-background-networking',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    // Checks the controls of every state once, and of the main states also on a small phone.
    { name: 'controls', testDir: 'test/screenshots', grep: /\.(phone|small)\.light/ },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: `sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --dev --quiet`,
    port: PREVIEW_PORT,
  },
});
