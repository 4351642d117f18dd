import type { ReactElement } from 'react';

import { LandscapePanels, PortraitPanels } from '../features/gauges/DashboardPanels';
import { useHeaderFitsBadge } from '../features/gauges/gaugeSizes';
import { GpsBadge } from '../features/gauges/GpsBadge';
import { StartActions } from '../features/gauges/StartActions';
import { useLiveSensors } from '../features/gauges/useLiveSensors';
import { translate } from '../i18n/translate';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useIsLandscape } from '../ui/windowSizeHooks';

export function DashboardScreen(): ReactElement {
  useLiveSensors();
  const isLandscape = useIsLandscape();
  const isBadgeInHeader = useHeaderFitsBadge('short');
  return (
    <ScreenLayout
      title={translate('common.tabs.Dashboard')}
      headerAction={isBadgeInHeader && <GpsBadge />}
      footer={!isLandscape && <StartActions />}
      isScrollable={!isLandscape}
      isFullWidth={isLandscape}
    >
      {isLandscape ? <LandscapePanels /> : <PortraitPanels />}
    </ScreenLayout>
  );
}
