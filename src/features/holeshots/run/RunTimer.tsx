import { useEffect, useState, type ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { MAX_RUN_DURATION_S } from '../../../lib/holeshot/runData';
import { roundValue } from '../../../lib/holeshot/runSamples';
import { clampValue } from '../../../lib/math/clamp';
import type { RunState } from '../../../store/holeshots/runState';
import { Figure } from '../../../ui/Figure';
import { describeRunTime } from '../holeshotText';

const TICK_INTERVAL_MS = 50;

/** Renders the caller once per tenth of a second. 0 while `startTimeMs` is null. */
function useElapsedS(startTimeMs: number | null): number {
  const { clock } = useRuntime().services;
  const [elapsedS, setElapsedS] = useState(0);

  useEffect(() => {
    if (startTimeMs === null) return setElapsedS(0);
    const updateTime = (): void =>
      setElapsedS(roundValue(clampValue((clock.getTimeMs() - startTimeMs) / 1000, 0, MAX_RUN_DURATION_S), 1));
    updateTime();
    const timerId = setInterval(updateTime, TICK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [clock, startTimeMs]);

  return elapsedS;
}

export function RunTimer({ runState, isCompact }: { runState: RunState; isCompact: boolean }): ReactElement {
  const elapsedS = useElapsedS(runState.phase === 'running' ? runState.timerStartMs : null);
  const timeS = 'durationS' in runState ? runState.durationS : elapsedS;
  return (
    <Figure
      testID="holeshots.timer"
      {...describeRunTime(runState.phase === 'abandoned' ? undefined : timeS)}
      variant={isCompact ? 'figureLg' : 'figureXl'}
      isCentered
    />
  );
}
