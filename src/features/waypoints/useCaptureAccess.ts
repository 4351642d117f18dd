import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useRuntime } from '../../hooks/useRuntime';
import { logError } from '../../lib/async/logError';
import type { AccessState } from '../../store/waypoints/accessStore';

/** Reads the access again whenever the app returns, since it changes in Settings. */
export function useCaptureAccess(): AccessState {
  const { accessState, refreshAccess } = useRuntime().waypoints;
  const isAppActive = useIsAppActive();
  useEffect(() => {
    if (isAppActive) refreshAccess().catch(logError);
  }, [isAppActive, refreshAccess]);
  return useStore(accessState);
}
