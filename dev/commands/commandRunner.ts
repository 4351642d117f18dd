import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

interface CommandRunner {
  /** Runs a command on this terminal and resolves to its exit code. After a stop signal it runs nothing. */
  runCommand(command: string, commandArguments: string[]): Promise<number>;
}

/** Passes stop signals on to the running command and then calls `onStop`, so that this process can clean up. */
export function createCommandRunner(onStop: () => void): CommandRunner {
  let child: ChildProcess | undefined;
  let isStopped = false;

  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isStopped = true;
      child?.kill(signal);
      onStop();
    });
  }

  return {
    async runCommand(command, commandArguments) {
      if (isStopped) return 1;
      child = spawn(command, commandArguments, { stdio: 'inherit' });
      const [exitCode] = (await once(child, 'exit')) as [number | null];
      return exitCode ?? 1;
    },
  };
}
