import type { ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { translate } from '../../../i18n/translate';
import type { RunState } from '../../../store/holeshots/runState';
import { Button } from '../../../ui/Button';

export function RunAction({ phase, onArm }: { phase: RunState['phase']; onArm: () => void }): ReactElement {
  const { startRun, stopRun } = useRuntime().holeshots;

  // Each phase has its own key, so that a press that began on Go cannot end on Stop.
  if (phase === 'running') {
    return (
      <Button
        key="stop"
        label={translate('holeshots.run.stop')}
        icon="stop"
        variant="destructive"
        size="large"
        onPress={stopRun}
      />
    );
  }
  if (phase === 'finishing' || phase === 'finished') {
    return (
      <Button key="wait" label={translate('holeshots.run.analyzing')} size="large" isBusy onPress={stopRun} />
    );
  }
  if (phase === 'abandoned') {
    return (
      <Button
        key="arm"
        label={translate('holeshots.run.armAgain')}
        icon="refresh"
        variant="primary"
        size="large"
        onPress={onArm}
      />
    );
  }
  return (
    <Button
      key="go"
      label={translate('holeshots.run.go')}
      icon="flag-checkered"
      variant="primary"
      size="large"
      isDisabled={phase !== 'ready'}
      onPress={startRun}
    />
  );
}
