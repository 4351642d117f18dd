import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import type { LiveShare } from '../../lib/share/shareRecord';
import { useConfirm } from '../../ui/SheetHost';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { describeShareError } from './describeShareError';
import { formatExpiry, useSendCode } from './useSendCode';

interface LiveShareActions {
  expiry: { date: string; time: string };
  isStopping: boolean;
  sendCode(): void;
  copyCode(): void;
  replaceCode(): void;
  stopSharing(): void;
}

export function useLiveShareActions(trip: Trip, share: LiveShare): LiveShareActions {
  const runtime = useRuntime();
  const { services, sharing } = runtime;
  const { code } = share;
  const confirm = useConfirm();
  const showToast = useToast();
  const sendCode = useSendCode();
  const showCopyFailure = useFailureToast('sharing.share.copyFailed');
  const [isStopping, setIsStopping] = useState(false);

  async function confirmAndReplace(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('sharing.share.edited.confirmTitle'),
      message: translate('sharing.share.edited.confirmMessage', { code }),
      confirmLabel: translate('sharing.share.edited.action'),
    });
    if (isConfirmed) await sharing.sender.shareTrip(trip.id);
  }

  async function confirmAndStop(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('sharing.share.stop.confirmTitle'),
      message: translate('sharing.share.stop.confirmMessage'),
      confirmLabel: translate('sharing.share.stop.action'),
      cancelLabel: translate('sharing.share.stop.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsStopping(true);
    try {
      await sharing.sender.stopSharing(trip.id);
      showToast({ kind: 'success', message: translate('sharing.share.stop.succeeded') });
    } catch (error) {
      const { title, message } = describeShareError(error);
      showToast({
        kind: 'error',
        message: `${title}\n${translate('sharing.share.stop.failed')} ${message}`,
      });
    } finally {
      setIsStopping(false);
    }
  }

  return {
    expiry: formatExpiry(runtime, share),
    isStopping,
    sendCode: () => sendCode(trip, share),
    copyCode() {
      services.system
        .copyText(code)
        .then(
          () => showToast({ kind: 'success', message: translate('sharing.share.copied') }),
          showCopyFailure,
        );
    },
    replaceCode: () => void confirmAndReplace(),
    stopSharing: () => void confirmAndStop(),
  };
}
