import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { StartHoleshotButton } from '../holeshots/StartHoleshotButton';
import { useRecording } from '../recording/useRecording';
import { useStartTrip } from '../recording/useStartTrip';
import { useGaugeSize } from './gaugeSizes';
import { useLocationAccess } from './useGps';

/** Lets both buttons share a row on a 320 dp screen. */
const COMPACT_PROPS = { size: 'compact', style: { paddingHorizontal: SPACE.sm } } as const;

export function StartActions(): ReactElement {
  const sizeProps = useGaugeSize() === 'compact' ? COMPACT_PROPS : {};
  const { startTrip, isStarting } = useStartTrip();
  const isTripOpen = useRecording(({ status }) => status !== 'idle');
  const access = useLocationAccess();
  // Before the first prompt the buttons stay enabled, since starting asks for the permission.
  const isBlocked = access !== 'granted' && access !== 'undetermined';

  return (
    <ButtonRow>
      <Button
        label={translate(isTripOpen ? 'dashboard.openTrip' : 'dashboard.startTrip')}
        icon={isTripOpen ? 'map-marker-path' : 'record-circle-outline'}
        variant="primary"
        {...sizeProps}
        isDisabled={isBlocked && !isTripOpen}
        isBusy={isStarting}
        onPress={startTrip}
      />
      <StartHoleshotButton {...sizeProps} isDisabled={isBlocked} />
    </ButtonRow>
  );
}
