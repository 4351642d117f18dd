import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { useToast } from '../../ui/ToastHost';
import { useDeleteWaypoint } from './useDeleteWaypoint';
import { WaypointSheet } from './WaypointSheet';

interface SheetState {
  /** Differs for each opening, so that a sheet that is still closing cannot close its successor. */
  key: number;
  ref: WaypointRef;
  isOpen: boolean;
  afterClosing?: () => void;
}

interface WaypointSheetControl {
  openSheet: (ref: WaypointRef) => void;
  isSheetOpen: () => boolean;
  /** Shows a toast whose action opens the sheet. */
  showWaypointToast: (ref: WaypointRef, kind: 'success' | 'error', message: string) => void;
  /** The caller renders it. */
  sheet: ReactNode;
}

export function useWaypointSheet(): WaypointSheetControl {
  const { commitDeletions } = useRuntime().waypoints;
  const navigation = useNavigation();
  const showToast = useToast();
  const deleteWaypoint = useDeleteWaypoint();
  const [state, setState] = useState<SheetState | null>(null);
  const nextKeyRef = useRef(0);
  const visibleWaypointIdRef = useRef<string | null>(null);
  /** A sheet covers the navigator, so it leaves while the viewer shows one of its notes. */
  const suspendedRef = useRef<WaypointRef | null>(null);

  const openSheet = useCallback(({ tripId, waypointId }: WaypointRef) => {
    visibleWaypointIdRef.current = waypointId;
    setState({ key: nextKeyRef.current++, ref: { tripId, waypointId }, isOpen: true });
  }, []);

  const isSheetOpen = useCallback(() => visibleWaypointIdRef.current !== null, []);

  const closeSheet = useCallback((afterClosing?: () => void) => {
    visibleWaypointIdRef.current = null;
    setState((current) => (current?.isOpen ? { ...current, isOpen: false, afterClosing } : current));
  }, []);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        if (suspendedRef.current) openSheet(suspendedRef.current);
        suspendedRef.current = null;
      }),
    [navigation, openSheet],
  );

  const showWaypointToast = useCallback<WaypointSheetControl['showWaypointToast']>(
    (ref, kind, message) =>
      showToast({
        kind,
        message,
        action: { label: translate('capture.outcome.open'), onPress: () => openSheet(ref) },
      }),
    [showToast, openSheet],
  );

  /** An open sheet shows its failed attachments itself. */
  function reportFailures(outcomes: AttachmentOutcome[]): void {
    const failedOutcomes = outcomes.filter(({ failure }) => failure !== null);
    const [outcome] = failedOutcomes;
    if (!outcome || outcome.waypointId === visibleWaypointIdRef.current) return;
    showWaypointToast(
      outcome,
      'error',
      translate('capture.outcome.failed', { count: failedOutcomes.length }),
    );
  }

  function viewNote(ref: WaypointRef, noteId: string): void {
    suspendedRef.current = ref;
    navigation.navigate('NoteViewer', { tripId: ref.tripId, noteId });
  }

  function finishClosing({ key, ref, afterClosing }: SheetState): void {
    setState((current) => (current?.key === key ? null : current));
    commitDeletions(ref.tripId).catch(logError);
    afterClosing?.();
  }

  const sheet = state && (
    <WaypointSheet
      key={state.key}
      {...state.ref}
      isOpen={state.isOpen}
      onClose={() => closeSheet()}
      onClosed={() => finishClosing(state)}
      onViewNote={(noteId) => closeSheet(() => viewNote(state.ref, noteId))}
      onDelete={() => closeSheet(() => deleteWaypoint(state.ref))}
      onOutcomes={reportFailures}
    />
  );
  return { openSheet, isSheetOpen, showWaypointToast, sheet };
}
