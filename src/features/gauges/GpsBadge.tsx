import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { gradeAccuracy } from '../../lib/gauges/readings';
import { Badge } from '../../ui/Badge';
import { useHeaderFitsBadge } from './gaugeSizes';
import { useHasHadFix, useLocationAccess } from './useGps';

const TEST_ID = 'gauges.gps';

export function GpsBadge(): ReactElement {
  const access = useLocationAccess();
  const hasHadFix = useHasHadFix();
  const labelLength = useHeaderFitsBadge('full') ? 'full' : 'short';
  // Rounding up keeps the figure in step with the grade: 10.4 m is fair, and shows as 11 m.
  const accuracyM = useStore(useRuntime().gps.state, (gps) => gps.accuracyM && Math.ceil(gps.accuracyM));

  if (access !== 'granted') {
    const tone = access === 'undetermined' ? 'info' : 'poor';
    return (
      <Badge testID={TEST_ID} tone={tone} icon="crosshairs-off" label={translate('dashboard.gps.off')} />
    );
  }
  if (accuracyM !== null) {
    const grade = gradeAccuracy(accuracyM);
    const label = translate(`dashboard.gps.${labelLength}.${grade}`, { accuracyM });
    return <Badge testID={TEST_ID} tone={grade} icon="circle" label={label} />;
  }
  return hasHadFix ? (
    <Badge testID={TEST_ID} tone="poor" icon="crosshairs-question" label={translate('dashboard.gps.lost')} />
  ) : (
    <Badge testID={TEST_ID} tone="fair" icon="crosshairs" label={translate('dashboard.gps.searching')} />
  );
}
