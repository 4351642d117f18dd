import { startLocalBackend } from '../backend/startLocalBackend';
import { createCommandRunner } from './commandRunner';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const EXPO_ARGUMENTS = ['start', 'dev', '--dev-client', '--web', '--port', METRO_PORT];

async function startDev(): Promise<void> {
  const backend = startLocalBackend();
  let isStopping = false;
  const { runCommand } = createCommandRunner(() => (isStopping = true));

  backend.ready.then(
    () => console.log('\nSharing is ready: the Firebase emulators and the local package store are running.'),
    (error: Error) => {
      if (isStopping) return;
      console.warn(
        `\nSharing is unavailable, because ${error.message}\n` +
          'It needs Java and the Firebase CLI on PATH, and free ports (see docs/sharing.md). ' +
          'The rest of the app runs without it.',
      );
    },
  );

  console.log(`Wakereel preview: http://localhost:${METRO_PORT}`);
  try {
    process.exitCode = await runCommand('expo', [...EXPO_ARGUMENTS, ...process.argv.slice(2)]);
  } finally {
    isStopping = true;
    await backend.stop();
  }
}

void startDev();
