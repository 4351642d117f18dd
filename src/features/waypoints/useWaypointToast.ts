import { useCallback } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { useToast } from '../../ui/ToastHost';

/** Returns a function that shows a toast whose action opens the sheet of `ref`. */
export function useWaypointToast(): (ref: WaypointRef, kind: 'success' | 'error', message: string) => void {
  const { openSheet } = useRuntime().waypoints;
  const showToast = useToast();
  return useCallback(
    (ref, kind, message) =>
      showToast({
        kind,
        message,
        action: { label: translate('capture.outcome.open'), onPress: () => openSheet(ref) },
      }),
    [showToast, openSheet],
  );
}
