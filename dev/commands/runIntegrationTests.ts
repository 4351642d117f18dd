import { startLocalBackend } from '../backend/startLocalBackend';
import { createCommandRunner } from './commandRunner';

const DEFAULT_STAGES = ['server', 'e2e', 'controls'];
/** Arguments select among these. Other arguments go to the test runner. */
const STAGES = [...DEFAULT_STAGES, 'screenshots'];

function listCommands(commandArguments: string[]): [command: string, ...string[]][] {
  const namedStages = STAGES.filter((stage) => commandArguments.includes(stage));
  const stages = namedStages.length > 0 ? namedStages : DEFAULT_STAGES;
  const runnerArguments = commandArguments.filter((argument) => !STAGES.includes(argument));
  const projectOptions = stages.filter((stage) => stage !== 'server').map((stage) => `--project=${stage}`);

  const commands: [string, ...string[]][] = [];
  if (stages.includes('server')) {
    commands.push(['jest', '--config', 'test/functions/jest.config.js', ...runnerArguments]);
  }
  if (projectOptions.length > 0) {
    commands.push(
      ['npm', 'run', 'build:preview'],
      ['playwright', 'test', ...runnerArguments, ...projectOptions],
    );
  }
  return commands;
}

async function runIntegrationTests(): Promise<void> {
  const backend = startLocalBackend();
  const { runCommand } = createCommandRunner(() => void backend.stop());
  try {
    console.log('Starting the Firebase emulators and the local package store');
    await backend.ready;
    for (const [command, ...commandArguments] of listCommands(process.argv.slice(2))) {
      process.exitCode = await runCommand(command, commandArguments);
      if (process.exitCode !== 0) return;
    }
  } finally {
    await backend.stop();
  }
}

void runIntegrationTests();
