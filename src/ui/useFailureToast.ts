import { useCallback } from 'react';

import { translate, type MessageKey } from '../i18n/translate';
import { logError } from '../lib/async/logError';
import { useToast } from './ToastHost';

/** Returns a rejection handler that logs the error and shows the message at `messageKey`. */
export function useFailureToast(messageKey: MessageKey = 'common.saveFailed'): (error: unknown) => void {
  const showToast = useToast();
  return useCallback(
    (error) => {
      logError(error);
      showToast({ kind: 'error', message: translate(messageKey) });
    },
    [showToast, messageKey],
  );
}
