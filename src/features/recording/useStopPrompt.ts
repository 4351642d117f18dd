import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useRecordingFailureToast } from './useRecordingFailureToast';

export interface StopPrompt {
  isOpen: boolean;
  /** True between the press of Stop and the opening of the prompt. */
  isOpening: boolean;
  suggestedName: string;
  /** False when the trip was already paused. */
  wasRecording: boolean;
  /** Pauses the trip, so that the time spent on its name is not part of it, and opens the prompt. */
  stopTrip(): void;
  /** Closes the prompt and returns the trip to the status that it had. */
  cancelStop(): void;
}

export function useStopPrompt(): StopPrompt {
  const { recording } = useRuntime();
  const showFailure = useRecordingFailureToast();
  const [phase, setPhase] = useState<'closed' | 'opening' | 'open'>('closed');
  const [details, setDetails] = useState({ suggestedName: '', wasRecording: false });

  async function openPrompt(): Promise<void> {
    const wasRecording = recording.state.getState().status === 'recording';
    await recording.pauseTrip();
    setDetails({ suggestedName: await recording.suggestTripName(), wasRecording });
    setPhase('open');
  }

  return {
    ...details,
    isOpen: phase === 'open',
    isOpening: phase === 'opening',
    stopTrip() {
      setPhase('opening');
      openPrompt().catch((error: unknown) => {
        setPhase('closed');
        showFailure(error);
      });
    },
    cancelStop() {
      setPhase('closed');
      if (details.wasRecording) recording.resumeTrip().catch(showFailure);
    },
  };
}
