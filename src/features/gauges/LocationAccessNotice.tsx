import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useFailureToast } from '../../ui/useFailureToast';
import { useLocationAccess } from './useGps';

const NOTICES = {
  undetermined: {
    tone: 'info',
    icon: 'map-marker-radius-outline',
    actionKey: 'dashboard.access.undetermined.action',
  },
  denied: { tone: 'poor', icon: 'map-marker-off-outline', actionKey: 'common.openSettings' },
  approximate: { tone: 'fair', icon: 'map-marker-question-outline', actionKey: 'common.openSettings' },
  servicesOff: { tone: 'fair', icon: 'crosshairs-off', actionKey: 'dashboard.access.servicesOff.action' },
} as const;

/** Explains why there is no precise location and offers the action that fixes it. Renders nothing when there is. */
export function LocationAccessNotice(): ReactElement | null {
  const { gps, services } = useRuntime();
  const access = useLocationAccess();
  const showFailure = useFailureToast('dashboard.access.failed');
  if (access === 'granted') return null;

  const { tone, icon, actionKey } = NOTICES[access];
  const runAction = {
    undetermined: gps.requestAccess,
    denied: services.system.openAppSettings,
    approximate: services.system.openAppSettings,
    servicesOff: gps.enableServices,
  }[access];

  return (
    <Notice
      testID="gauges.locationAccess"
      tone={tone}
      icon={icon}
      title={translate(`dashboard.access.${access}.title`)}
      message={translate(`dashboard.access.${access}.message`)}
    >
      <Button
        label={translate(actionKey)}
        size="compact"
        onPress={() => void runAction().catch(showFailure)}
      />
    </Notice>
  );
}
