import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime';

export function useIsAppActive(): boolean {
  const { lifecycle } = useRuntime().services;
  return useSyncExternalStore(lifecycle.subscribe, () => lifecycle.getVisibility() === 'active');
}
