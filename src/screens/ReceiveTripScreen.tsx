import type { ReactElement } from 'react';

import { CodeEntryCard } from '../features/sharing/CodeEntryCard';
import { OfflineNotice } from '../features/sharing/OfflineNotice';
import { PanePair } from '../features/sharing/PanePair';
import { ReceiveActions } from '../features/sharing/ReceiveActions';
import { ReceiveResult } from '../features/sharing/ReceiveResult';
import { useReceiveTrip } from '../features/sharing/useReceiveTrip';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useIsLandscape } from '../ui/windowSizeHooks';

export function ReceiveTripScreen({ navigation }: RouteProps<'ReceiveTrip'>): ReactElement {
  const model = useReceiveTrip();
  return (
    <ScreenLayout
      title={translate('sharing.receive.title')}
      onBack={navigation.goBack}
      // A complete code is looked up at once, so typing needs no button, and the keyboard needs the room.
      footer={model.reception.phase !== 'entering' && <ReceiveActions model={model} />}
      isFullWidth={useIsLandscape()}
    >
      <PanePair
        first={
          <>
            {!model.isOnline && <OfflineNotice />}
            <CodeEntryCard model={model} />
          </>
        }
        second={<ReceiveResult reception={model.reception} />}
      />
    </ScreenLayout>
  );
}
