import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { StepCard } from './StepCard';

const STEPS = ['connect', 'open', 'copy'] as const;

export function ComputerGuide(): ReactElement {
  const { platform } = useRuntime().services.system;
  return <StepCard steps={STEPS.map((step) => translate(`packages.computer.${platform}.${step}`))} />;
}
