import { useEffect, useId, useRef, useState } from 'react';

import { useScreenAwake } from '../../hooks/useScreenAwake';
import { logError } from '../../lib/async/logError';
import type { TaskOptions } from '../../lib/async/task';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

interface PackageTaskControls<Result> {
  state: TaskState<Result>;
  /** A null result means that the user backed out of a picker. Ignored while a task runs. */
  startTask(runTask: (options: TaskOptions) => Promise<Result | null>): void;
  /** Returns to idle at once, while the task cleans up. One that was past undoing still shows its result. */
  cancelTask(): void;
}

/** Runs one import or export at a time with the screen awake, and cancels it on unmount. */
export function usePackageTask<Result>(): PackageTaskControls<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useScreenAwake(`package-${useId()}`, state.status === 'running');
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function observeTask(
    runTask: (options: TaskOptions) => Promise<Result | null>,
  ): Promise<TaskState<Result>> {
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    try {
      const result = await runTask({
        signal,
        onProgress: (fraction) => signal.aborted || setState({ status: 'running', fraction }),
      });
      return result === null ? { status: 'idle' } : { status: 'succeeded', result };
    } catch (error) {
      if (signal.aborted) return { status: 'idle' };
      logError(error);
      return { status: 'failed', error };
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }

  return {
    state,
    startTask(runTask) {
      if (controllerRef.current) return;
      setState({ status: 'running', fraction: 0 });
      void observeTask(runTask).then((outcome) => {
        // A cancelled task must not replace the state of the one that followed it.
        if (!controllerRef.current) setState(outcome);
      });
    },
    cancelTask() {
      controllerRef.current?.abort();
      controllerRef.current = null;
      setState({ status: 'idle' });
    },
  };
}
