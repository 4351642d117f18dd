import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../../hooks/useRuntime';
import { logError } from '../../../lib/async/logError';
import type { RunState } from '../../../store/holeshots/runState';
import { createDefaultRunName } from '../defaultRunName';

/** Keeps a run armed while the caller is mounted, and replaces the screen with the result. */
export function useArmedRun(): { runState: RunState; armRun: () => void } {
  const { holeshots } = useRuntime();
  const navigation = useNavigation();
  const runState = useStore(holeshots.runState);
  const { phase } = runState;

  const armRun = useCallback(() => {
    const savedNames = holeshots.state.getState().records.map(({ holeshot }) => holeshot.name);
    try {
      holeshots.armRun(createDefaultRunName(savedNames));
    } catch (error) {
      // A trip that is still starting holds the recorder before its status shows it.
      logError(error);
    }
  }, [holeshots]);

  useEffect(() => {
    armRun();
    return holeshots.cancelRun;
  }, [holeshots, armRun]);

  // Back during a run acts as Stop, so that it never discards one.
  usePreventRemove(phase === 'running' || phase === 'finishing', holeshots.stopRun);

  useEffect(() => {
    if (phase === 'finished') navigation.dispatch(StackActions.replace('HoleshotResult'));
  }, [phase, navigation]);

  return { runState, armRun };
}
