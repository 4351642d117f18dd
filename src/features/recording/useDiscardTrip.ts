import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { useConfirm } from '../../ui/SheetHost';
import { useRecordingFailureToast } from './useRecordingFailureToast';

/** Returns the action that discards the open trip, after a confirmation if it holds anything. */
export function useDiscardTrip(): () => void {
  const { recording, waypoints } = useRuntime();
  const confirm = useConfirm();
  const showFailure = useRecordingFailureToast();

  async function discardTrip(): Promise<void> {
    const { tripId, statistics } = recording.state.getState();
    if (tripId === null) return;
    const isEmpty = statistics.pointCount === 0 && (await waypoints.loadWaypoints(tripId)).length === 0;
    const isConfirmed =
      isEmpty ||
      (await confirm({
        title: translate('recording.discard.title'),
        message: translate('recording.discard.message'),
        confirmLabel: translate('recording.discard.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) await recording.discardTrip();
  }

  return () => void discardTrip().catch(showFailure);
}
