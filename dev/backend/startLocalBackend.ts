import { execFile, spawn } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import { SHARE_REQUEST_SCHEMAS } from '../../src/lib/share/shareContract';
import { startFakeObjectStore } from './fakeObjectStore';
import {
  EMULATORS,
  LOCAL_PARAMETERS,
  LOCAL_PROJECT_ID,
  LOCAL_SECRETS,
  LOCAL_STORE_PORT,
} from './localSettings';

const READY_MESSAGE = 'All emulators ready';
const MAX_OUTPUT_LENGTH = 3000;

const EMULATOR_ENVIRONMENT = {
  // Google's libraries otherwise probe for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  // In seconds. The default of 10 is too short while Metro bundles on the same cores.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

export interface LocalBackend {
  /** Rejects with the reason when the backend cannot start. */
  ready: Promise<void>;
  /** Can be called at any time, also before `ready` settles. */
  stop(): Promise<void>;
}

function writeDotenvFile(path: string, values: Record<string, string | number>): Promise<void> {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  return writeFile(path, ['# Generated from dev/backend/localSettings.ts.\n', ...lines].join(''));
}

async function prepareFunctions(): Promise<void> {
  await promisify(execFile)('npm', ['run', 'build', '--workspace', 'functions']);
  // Only the emulator reads these two files. Both are ignored by Git and left out of a deployment.
  await writeDotenvFile('functions/.env.local', LOCAL_PARAMETERS);
  await writeDotenvFile('functions/.secret.local', LOCAL_SECRETS);
}

function startEmulators(): LocalBackend & { getOutput(): string } {
  // Detached, so that Ctrl-C reaches the CLI once, from `stop`. A second signal makes it leave Java running.
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', 'firestore,functions', '--project', LOCAL_PROJECT_ID],
    { detached: true, stdio: ['ignore', 'pipe', 'pipe'], env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
  );
  const closed = new Promise((resolve) => cli.on('close', resolve));
  let output = '';

  const ready = new Promise<void>((resolve, reject) => {
    function collectOutput(chunk: Buffer): void {
      output = (output + chunk.toString()).slice(-MAX_OUTPUT_LENGTH);
      if (output.includes(READY_MESSAGE)) resolve();
    }
    cli.stdout.on('data', collectOutput);
    cli.stderr.on('data', collectOutput);
    cli.on('error', (error) => reject(new Error(`the Firebase CLI did not start (${error.message})`)));
    cli.on('close', () => reject(new Error(`the Firebase CLI ended:\n${output}`)));
  });

  return {
    ready,
    getOutput: () => output,
    async stop() {
      cli.kill('SIGINT');
      await closed;
    },
  };
}

/** Starts the function's worker, so that no later call waits for it. An empty request must be refused as invalid. */
async function isFunctionLoaded(name: string): Promise<boolean> {
  const { host, port } = EMULATORS.functions;
  const response = await fetch(`http://${host}:${port}/${LOCAL_PROJECT_ID}/us-central1/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  return response.status === 400;
}

/** Builds the functions, and starts the fake package store and the Firestore and Functions emulators. */
export function startLocalBackend(): LocalBackend {
  const store = startFakeObjectStore(LOCAL_STORE_PORT);
  const emulators = store.then(prepareFunctions).then(startEmulators);

  async function waitUntilReady(): Promise<void> {
    const { ready, getOutput } = await emulators;
    await ready;
    const results = await Promise.all(Object.keys(SHARE_REQUEST_SCHEMAS).map(isFunctionLoaded));
    if (results.includes(false)) throw new Error(`the functions did not load:\n${getOutput()}`);
  }

  async function stopAll(): Promise<void> {
    // A part that failed to start has nothing to stop, and `ready` reports its error.
    for (const result of await Promise.allSettled([emulators, store])) {
      if (result.status === 'fulfilled') await result.value.stop();
    }
  }

  let stopPromise: Promise<void> | undefined;
  return { ready: waitUntilReady(), stop: () => (stopPromise ??= stopAll()) };
}
