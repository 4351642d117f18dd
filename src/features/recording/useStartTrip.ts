import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useRecordingFailureToast } from './useRecordingFailureToast';

interface TripStarter {
  /** Starts a trip and opens Trip Recording. With a trip already open, only opens the screen. */
  startTrip(): void;
  isStarting: boolean;
}

export function useStartTrip(): TripStarter {
  const { recording } = useRuntime();
  const navigation = useNavigation();
  const showFailure = useRecordingFailureToast();
  const [isStarting, setIsStarting] = useState(false);

  async function openRecording(): Promise<void> {
    if (recording.state.getState().status === 'idle') await recording.startTrip();
    navigation.navigate('TripRecording');
  }

  return {
    isStarting,
    startTrip() {
      if (isStarting) return;
      setIsStarting(true);
      openRecording()
        .catch(showFailure)
        .finally(() => setIsStarting(false));
    },
  };
}
