import { useEffect } from 'react';

import { useRuntime } from './useRuntime';

/** Keeps the screen on while `isEnabled`. Each feature passes its own `tag`. */
export function useScreenAwake(tag: string, isEnabled: boolean): void {
  const { system } = useRuntime().services;
  useEffect(() => (isEnabled ? system.keepScreenAwake(tag) : undefined), [system, tag, isEnabled]);
}
