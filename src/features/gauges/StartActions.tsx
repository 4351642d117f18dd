import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { StartHoleshotButton } from '../holeshots/StartHoleshotButton';
import { useStartTrip } from '../recording/useStartTrip';
import { useControlSize } from './gaugeSizes';
import { useLocationAccess } from './useGps';

export function StartActions(): ReactElement {
  const size = useControlSize();
  const { startTrip, isStarting } = useStartTrip();
  const isTripOpen = useStore(useRuntime().recording.state, ({ status }) => status !== 'idle');
  const access = useLocationAccess();
  // Before the first prompt the buttons stay enabled, since starting asks for the permission.
  const isBlocked = access !== 'granted' && access !== 'undetermined';

  return (
    <ButtonRow>
      <Button
        label={translate(isTripOpen ? 'dashboard.openTrip' : 'dashboard.startTrip')}
        icon={isTripOpen ? 'map-marker-path' : 'record-circle-outline'}
        variant="primary"
        size={size}
        isDisabled={isBlocked && !isTripOpen}
        isBusy={isStarting}
        onPress={startTrip}
      />
      <StartHoleshotButton isDisabled={isBlocked} />
    </ButtonRow>
  );
}
