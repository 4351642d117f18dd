import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { isLiveShare, type LiveShare } from '../../lib/share/shareRecord';
import type { Upload } from '../../store/sharing/shareSender';

/** Also settles an upload that an earlier launch left pending. */
export function useTripShare(tripId: string): { upload?: Upload; liveShare?: LiveShare } {
  const { services, sharing } = useRuntime();
  const upload = useStore(sharing.sender.state, ({ uploadsByTripId }) => uploadsByTripId[tripId]);
  const liveShare = useStore(sharing.state, ({ records }) =>
    records
      .filter((record) => isLiveShare(record, services.clock.getTimeMs()))
      .find((record) => record.tripId === tripId),
  );
  useEffect(() => void sharing.sender.resumeShare(tripId), [sharing, tripId]);
  return { upload, liveShare };
}
