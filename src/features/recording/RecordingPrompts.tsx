import { useEffect, useState, type ReactElement } from 'react';

import { useScreenAwake } from '../../hooks/useScreenAwake';
import { useSetting } from '../../hooks/useSetting';
import { translate } from '../../i18n/translate';
import { useToast } from '../../ui/ToastHost';
import { RecoverySheet } from './RecoverySheet';
import { useRecording } from './useRecording';

/** What the recorder shows over any screen: the offer to resume, a retried write, and the screen kept awake. */
export function RecordingPrompts(): ReactElement | null {
  const showToast = useToast();
  const shouldKeepAwake = useSetting('keepAwake');
  const isRecording = useRecording(({ status }) => status === 'recording');
  const wasWriteRetried = useRecording(({ writeStatus }) => writeStatus === 'retried');
  const interruptedTripId = useRecording(({ status, tripId }) => (status === 'interrupted' ? tripId : null));
  /** Outlives `interruptedTripId` until the sheet has left the screen. */
  const [shownTripId, setShownTripId] = useState<string | null>(null);
  if (shownTripId === null && interruptedTripId !== null) setShownTripId(interruptedTripId);

  useScreenAwake('trip-recording', isRecording && shouldKeepAwake);

  useEffect(() => {
    if (wasWriteRetried) showToast({ kind: 'info', message: translate('recording.writeFailure.retried') });
  }, [wasWriteRetried, showToast]);

  if (shownTripId === null) return null;
  return (
    <RecoverySheet
      key={shownTripId}
      tripId={shownTripId}
      isOpen={shownTripId === interruptedTripId}
      onClosed={() => setShownTripId(null)}
    />
  );
}
