import type { ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useRecording } from '../../recording/useRecording';
import { useRecordingFailureToast } from '../../recording/useRecordingFailureToast';

/** The boat is still moving when the result opens, so the trip can be resumed before Save or Discard. */
export function PausedTripNotice(): ReactElement | null {
  const { recording } = useRuntime();
  const showFailure = useRecordingFailureToast();
  const isPaused = useRecording(({ status }) => status === 'paused');
  if (!isPaused) return null;
  return (
    <Notice tone="info" icon="pause-circle-outline" message={translate('holeshots.trip.paused')}>
      <Button
        label={translate('holeshots.trip.resume')}
        size="compact"
        onPress={() => void recording.resumeTrip().catch(showFailure)}
      />
    </Notice>
  );
}
