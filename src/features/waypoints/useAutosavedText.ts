import { useCallback, useEffect, useRef, useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { WaypointError } from '../../store/waypoints/waypointError';
import { useWaypointFailure } from './useWaypointFailure';

/** iOS rewrites its whole storage manifest for each small write, so keystrokes are batched. */
const AUTOSAVE_INTERVAL_MS = 500;

/** Holds a field's text. Saves it shortly after a change, when the app leaves the foreground, and on unmount. */
export function useAutosavedText(
  initialText: string,
  saveText: (text: string) => Promise<void>,
): [text: string, setText: (text: string) => void] {
  const { clock, lifecycle } = useRuntime().services;
  const showFailure = useWaypointFailure();
  const [text, setText] = useState(initialText);
  const pendingSaveRef = useRef<(() => void) | null>(null);

  const flushSave = useCallback(() => {
    pendingSaveRef.current?.();
    pendingSaveRef.current = null;
  }, []);

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(flushSave);
    return () => {
      unsubscribe();
      flushSave();
    };
  }, [lifecycle, flushSave]);

  function handleFailure(error: unknown): void {
    const isOwnerDeleted = error instanceof WaypointError && error.code === 'deleted';
    if (!isOwnerDeleted) showFailure(error);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    if (!pendingSaveRef.current) clock.startTimer(flushSave, AUTOSAVE_INTERVAL_MS);
    pendingSaveRef.current = () => void saveText(nextText).catch(handleFailure);
  }

  return [text, changeText];
}
