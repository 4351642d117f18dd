import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import { RecordingError } from '../../store/recording/recordingError';
import { useToast } from '../../ui/ToastHost';

/** Returns a rejection handler for the recorder's operations. */
export function useRecordingFailureToast(): (error: unknown) => void {
  const showToast = useToast();
  return (error) => {
    logError(error);
    const message = translate(
      error instanceof RecordingError ? `recording.failure.${error.code}` : 'common.saveFailed',
    );
    showToast({ kind: 'error', message });
  };
}
