import { useEffect, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { useWaypointToast } from './useWaypointToast';
import { WaypointSheetHost } from './WaypointSheetHost';

/** What shows over any screen: the Waypoint Sheet, and the worst outcome of recovering from a kill. */
export function WaypointNotices(): ReactElement {
  const { recoverCaptures } = useRuntime().waypoints;
  const showWaypointToast = useWaypointToast();
  const showToast = useToast();
  const showFailure = useFailureToast('capture.outcome.recoveryFailed');

  useEffect(() => {
    function reportOutcomes(outcomes: AttachmentOutcome[]): void {
      const failedOutcomes = outcomes.filter(({ failure }) => failure !== null && failure !== 'lost');
      if (outcomes.some(({ failure }) => failure === 'lost')) {
        showToast({ kind: 'error', message: translate('capture.outcome.lost') });
      } else if (failedOutcomes[0]) {
        const message = translate('capture.outcome.failed', { count: failedOutcomes.length });
        showWaypointToast(failedOutcomes[0], 'error', message);
      } else if (outcomes[0]) {
        const message = translate('capture.outcome.recovered', { count: outcomes.length });
        showWaypointToast(outcomes[0], 'success', message);
      }
    }
    recoverCaptures().then(reportOutcomes, showFailure);
  }, [recoverCaptures, showToast, showWaypointToast, showFailure]);

  return <WaypointSheetHost />;
}
