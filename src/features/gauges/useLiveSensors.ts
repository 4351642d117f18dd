import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '../../hooks/useRuntime';

/** Runs GPS and the motion sensor while the calling screen is focused and the app is not in the background. */
export function useLiveSensors(): void {
  const { gps, motion, services } = useRuntime();
  const { lifecycle } = services;
  const isVisible = useSyncExternalStore(
    lifecycle.subscribe,
    () => lifecycle.getVisibility() !== 'background',
  );

  useFocusEffect(
    useCallback(() => {
      if (!isVisible) return;
      const releaseGps = gps.acquire();
      const releaseMotion = motion.acquire();
      return () => {
        releaseGps();
        releaseMotion();
      };
    }, [gps, motion, isVisible]),
  );
}
