import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { logError } from '../../lib/async/logError';

const HIDE_DELAY_MS = 3000;

interface AutoHide {
  isHidden: boolean;
  /** Shows the controls and restarts the delay. */
  showControls: () => void;
  hideControls: () => void;
}

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled, logError);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Hides controls after `HIDE_DELAY_MS` without a touch, while `isAllowed`. Never for a screen reader. */
export function useAutoHide(isAllowed: boolean): AutoHide {
  const { clock } = useRuntime().services;
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const canHide = isAllowed && !isScreenReaderEnabled;
  const [isIdle, setIsIdle] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    setIsIdle(false);
    return canHide ? clock.startTimer(() => setIsIdle(true), HIDE_DELAY_MS) : undefined;
  }, [clock, canHide, touchCount]);

  return {
    isHidden: canHide && isIdle,
    showControls: () => setTouchCount((count) => count + 1),
    hideControls: () => setIsIdle(true),
  };
}
