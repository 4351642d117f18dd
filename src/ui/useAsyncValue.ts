import { useEffect, useState } from 'react';

import { logError } from '../lib/async/logError';

export type AsyncValue<Value> =
  { status: 'loading' } | { status: 'ready'; value: Value } | { status: 'failed'; retry: () => void };

/** Calls `loadValue` again whenever its identity changes, so wrap it in useCallback. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [outcome, setOutcome] = useState<{ loadValue: unknown; result: AsyncValue<Value> } | null>(null);
  const result = outcome?.loadValue === loadValue ? outcome.result : null;
  const isLoading = result === null;

  useEffect(() => {
    if (!isLoading) return;
    let isCurrent = true;
    const settleLoad = (nextResult: AsyncValue<Value>): void => {
      if (isCurrent) setOutcome({ loadValue, result: nextResult });
    };
    loadValue().then(
      (value) => settleLoad({ status: 'ready', value }),
      (error: unknown) => {
        logError(error);
        settleLoad({ status: 'failed', retry: () => setOutcome(null) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, isLoading]);

  return result ?? { status: 'loading' };
}
