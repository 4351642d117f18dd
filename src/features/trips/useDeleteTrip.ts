import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { deleteTrip } from '../../store/workflows/deleteTrip';
import { useConfirm } from '../../ui/SheetHost';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';

const LIVE_SHARE_TOAST_DURATION_MS = 20_000;

interface TripDeletion {
  /** Asks for confirmation, deletes and reports the outcome. It never rejects. */
  requestDeletion(trip: Trip): Promise<void>;
  /** Revoking a share can take seconds. */
  isDeleting: boolean;
}

export function useDeleteTrip(onDeleted?: () => void): TripDeletion {
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureToast('trips.deletion.failed');
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion({ id, name, shareExpiresAt }: Trip): Promise<void> {
    const isShared =
      shareExpiresAt !== null && Date.parse(shareExpiresAt) > runtime.services.clock.getTimeMs();
    const isConfirmed = await requestConfirmation({
      title: translate('trips.deletion.title'),
      message: translate(isShared ? 'trips.deletion.sharedMessage' : 'trips.deletion.message', { name }),
      confirmLabel: translate('trips.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsDeleting(true);
    try {
      const { hasLiveShare } = await deleteTrip(runtime, id);
      showToast(
        hasLiveShare
          ? {
              kind: 'info',
              message: translate('trips.deletion.liveShare'),
              durationMs: LIVE_SHARE_TOAST_DURATION_MS,
            }
          : { kind: 'success', message: translate('trips.deletion.done') },
      );
      onDeleted?.();
    } catch (error) {
      showFailure(error);
    } finally {
      setIsDeleting(false);
    }
  }

  return { requestDeletion, isDeleting };
}
