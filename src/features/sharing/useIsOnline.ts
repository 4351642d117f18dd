import { useEffect, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';

/** True until the system reports otherwise. */
export function useIsOnline(): boolean {
  const { connectivity } = useRuntime().services;
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  return isOnline;
}
