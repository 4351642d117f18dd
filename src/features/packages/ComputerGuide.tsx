import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { StepList } from '../../ui/StepList';

const STEPS = ['connect', 'open', 'copy'] as const;

export function ComputerGuide(): ReactElement {
  const { platform } = useRuntime().services.system;
  return (
    <Card>
      <StepList steps={STEPS.map((step) => translate(`packages.computer.${platform}.${step}`))} />
    </Card>
  );
}
