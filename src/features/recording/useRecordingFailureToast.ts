import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import { RecordingError } from '../../store/recording/recordingError';
import { useToast } from '../../ui/ToastHost';

export function describeRecordingFailure(error: unknown): string {
  return translate(error instanceof RecordingError ? `recording.failure.${error.code}` : 'common.saveFailed');
}

/** Returns a rejection handler for the recorder's operations. */
export function useRecordingFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    logError(error);
    showToast({ kind: 'error', message: describeRecordingFailure(error) });
  };
}
