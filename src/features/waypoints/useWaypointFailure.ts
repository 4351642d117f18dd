import { useCallback } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import { WaypointError } from '../../store/waypoints/waypointError';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';

export function useOpenSettings(): () => void {
  const { system } = useRuntime().services;
  const showFailure = useFailureToast('capture.error.settingsFailed');
  return useCallback(() => void system.openAppSettings().catch(showFailure), [system, showFailure]);
}

/** Returns the rejection handler for any operation of the waypoint module. */
export function useWaypointFailure(): (error: unknown) => void {
  const showToast = useToast();
  const showSaveFailure = useFailureToast();
  const openSettings = useOpenSettings();

  return useCallback(
    (error) => {
      if (!(error instanceof WaypointError)) return showSaveFailure(error);
      if (error.cause) logError(error.cause);
      const isDenial = error.code === 'cameraDenied' || error.code === 'microphoneDenied';
      showToast({
        kind: error.code === 'noFix' ? 'info' : 'error',
        message: translate(`capture.error.${error.code}`),
        action: isDenial
          ? { label: translate('capture.error.openSettings'), onPress: openSettings }
          : undefined,
      });
    },
    [showToast, showSaveFailure, openSettings],
  );
}
