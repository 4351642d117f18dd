import { useEffect, useRef } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { LiveShare } from '../../lib/share/shareRecord';
import type { Runtime } from '../../store/runtime';
import { useFailureToast } from '../../ui/useFailureToast';

/** In the phone's time zone. */
export function formatExpiry(
  { services, formatDate }: Runtime,
  { expiresAt }: LiveShare,
): { date: string; time: string } {
  const utcOffsetMinutes = services.clock.getUtcOffsetMinutes(Date.parse(expiresAt));
  return {
    date: formatDate(expiresAt, utcOffsetMinutes, 'shortDate'),
    time: formatDate(expiresAt, utcOffsetMinutes, 'time'),
  };
}

/** Returns the function that opens the system share sheet with a share's code. */
export function useSendCode(): (trip: Trip, share: LiveShare) => void {
  const runtime = useRuntime();
  const showFailure = useFailureToast('sharing.share.sendFailed');
  return ({ name }, share) => {
    const { date } = formatExpiry(runtime, share);
    const message = translate('sharing.share.message', { name, date, code: share.code });
    runtime.services.system.shareText(message).catch(showFailure);
  };
}

/** Sends each code that appears after the caller has mounted, once, and not from the background. */
export function useSendNewCode(trip: Trip | undefined, share: LiveShare | undefined): void {
  const sendCode = useSendCode();
  const isAppActive = useIsAppActive();
  const knownCodeRef = useRef(share?.code);

  useEffect(() => {
    if (!trip || !share || !isAppActive || share.code === knownCodeRef.current) return;
    knownCodeRef.current = share.code;
    sendCode(trip, share);
  });
}
