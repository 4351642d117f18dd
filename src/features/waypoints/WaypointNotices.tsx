import { useEffect, type ReactNode } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';
import { useWaypointSheet } from './useWaypointSheet';

/** Completes the notes that a kill interrupted, and reports the worst outcome. */
export function WaypointNotices(): ReactNode {
  const { recoverCaptures } = useRuntime().waypoints;
  const { showWaypointToast, sheet } = useWaypointSheet();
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

  return sheet;
}
