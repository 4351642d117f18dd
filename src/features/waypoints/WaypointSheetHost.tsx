import { StackActions, useNavigation, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { useDeleteWaypoint } from './useDeleteWaypoint';
import { useWaypointToast } from './useWaypointToast';
import { WaypointSheet } from './WaypointSheet';

/** Returns a function that shows a note in the viewer, and opens the sheet again when the viewer closes. */
function useViewNote(): (ref: WaypointRef, noteId: string) => void {
  const { openSheet } = useRuntime().waypoints;
  const navigation = useNavigation<NavigationContainerRef<ReactNavigation.RootParamList>>();
  const returnTargetRef = useRef<{ ref: WaypointRef; routeKey?: string } | null>(null);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        const target = returnTargetRef.current;
        if (!target || target.routeKey !== navigation.getCurrentRoute()?.key) return;
        returnTargetRef.current = null;
        openSheet(target.ref);
      }),
    [navigation, openSheet],
  );

  return (ref, noteId) => {
    returnTargetRef.current = { ref, routeKey: navigation.getCurrentRoute()?.key };
    // `navigate` would reuse a viewer that is below the sheet, which keeps its own note.
    navigation.dispatch(StackActions.push('NoteViewer', { tripId: ref.tripId, noteId }));
  };
}

interface HostedSheetProps {
  waypointRef: WaypointRef;
  isOpen: boolean;
  onViewNote: (ref: WaypointRef, noteId: string) => void;
}

function HostedSheet({ waypointRef, isOpen, onViewNote }: HostedSheetProps): ReactElement {
  const { isSheetOpenFor, closeSheet, removeSheet, commitDeletions } = useRuntime().waypoints;
  const showWaypointToast = useWaypointToast();
  const deleteWaypoint = useDeleteWaypoint();
  /** The sheet covers the navigator, so the viewer and the confirmation wait until it has left. */
  const afterClosingRef = useRef<(() => void) | null>(null);

  function closeBefore(action: () => void): void {
    if (isOpen) afterClosingRef.current = action;
    closeSheet();
  }

  function finishClosing(): void {
    removeSheet();
    commitDeletions(waypointRef.tripId).catch(logError);
    afterClosingRef.current?.();
  }

  /** An open sheet shows its failed attachments itself. */
  function reportFailures(outcomes: AttachmentOutcome[]): void {
    const count = outcomes.filter(({ failure }) => failure !== null).length;
    if (count === 0 || isSheetOpenFor(waypointRef.waypointId)) return;
    showWaypointToast(waypointRef, 'error', translate('capture.outcome.failed', { count }));
  }

  return (
    <WaypointSheet
      {...waypointRef}
      isOpen={isOpen}
      onClose={closeSheet}
      onClosed={finishClosing}
      onViewNote={(noteId) => closeBefore(() => onViewNote(waypointRef, noteId))}
      onDelete={() => closeBefore(() => deleteWaypoint(waypointRef))}
      onOutcomes={reportFailures}
    />
  );
}

/** Renders the sheet that `openSheet` asks for. Mount it once, beside the navigator. */
export function WaypointSheetHost(): ReactElement | null {
  const { sheetState, removeSheet } = useRuntime().waypoints;
  const { ref, isOpen, openCount } = useStore(sheetState);
  const viewNote = useViewNote();
  // The runtime outlives the interface after a render failure, and when Android destroys the activity.
  useEffect(() => removeSheet, [removeSheet]);
  return ref && <HostedSheet key={openCount} waypointRef={ref} isOpen={isOpen} onViewNote={viewNote} />;
}
