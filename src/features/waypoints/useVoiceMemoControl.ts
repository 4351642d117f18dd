import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import type { AttachmentOutcome } from '../../store/waypoints/attachmentQueue';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import type { HoldHandlers } from './HoldSurface';
import { useWaypointFailure } from './useWaypointFailure';

export type VoicePanelMode = 'ready' | 'tooShort' | 'holding' | 'locked';

export interface VoiceMemoControl {
  /** Null while the panel is closed. */
  mode: VoicePanelMode | null;
  /** For the Voice Memo tile and the panel's button alike. */
  handlers: HoldHandlers;
  closePanel: () => void;
}

/** Turns gestures into a recording. Unmounting saves what has been recorded. */
export function useVoiceMemoControl(
  ref: WaypointRef,
  onOutcomes: (outcomes: AttachmentOutcome[]) => void,
): VoiceMemoControl {
  const { voiceState, recordVoiceMemo, stopVoiceMemo } = useRuntime().waypoints;
  const showFailure = useWaypointFailure();
  const [mode, setRenderedMode] = useState<VoicePanelMode | null>(null);
  // A gesture can end before the render that its start caused.
  const modeRef = useRef(mode);

  useEffect(() => stopVoiceMemo, [stopVoiceMemo]);

  function setMode(nextMode: VoicePanelMode | null): void {
    if (modeRef.current === null) Keyboard.dismiss();
    modeRef.current = nextMode;
    setRenderedMode(nextMode);
  }

  const isActive = (): boolean => modeRef.current === 'holding' || modeRef.current === 'locked';

  function startRecording(startMode: 'holding' | 'locked'): void {
    setMode(startMode);
    recordVoiceMemo(ref).then(
      (outcomes) => {
        setMode(outcomes.length === 0 ? 'tooShort' : null);
        onOutcomes(outcomes);
      },
      (error: unknown) => {
        setMode(null);
        showFailure(error);
      },
    );
  }

  function lockRecording(): void {
    if (modeRef.current === 'holding') setMode('locked');
  }

  const handlers: HoldHandlers = {
    onTap() {
      if (isActive()) stopVoiceMemo();
      else setMode(modeRef.current === null ? 'ready' : 'tooShort');
    },
    onHoldStart: () => (isActive() ? stopVoiceMemo() : startRecording('holding')),
    onSlideUp: lockRecording,
    onHoldEnd() {
      if (modeRef.current === 'holding') stopVoiceMemo();
    },
    onHoldCancel() {
      if (voiceState.getState().status === 'recording') lockRecording();
      else handlers.onHoldEnd();
    },
    onActivate: () => (isActive() ? stopVoiceMemo() : startRecording('locked')),
  };

  return { mode, handlers, closePanel: () => setMode(null) };
}
