import type { ReactElement } from 'react';

import { LiveShareView } from '../features/sharing/LiveShareView';
import { ShareOffer } from '../features/sharing/ShareOffer';
import { ShareUpload } from '../features/sharing/ShareUpload';
import { useSendNewCode } from '../features/sharing/useSendCode';
import { useTripShare } from '../features/sharing/useTripShare';
import { useTrip } from '../hooks/useTrip';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { StatusPanel } from '../ui/StatusPanel';

export function ShareTripScreen({ route, navigation }: RouteProps<'ShareTrip'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  const { upload, liveShare } = useTripShare(route.params.tripId);
  useSendNewCode(trip, liveShare);

  if (!trip) {
    return (
      <ScreenLayout title={translate('sharing.share.title')} onBack={navigation.goBack}>
        <StatusPanel
          illustration="map-marker-off-outline"
          title={translate('sharing.share.missing.title')}
          message={translate('sharing.share.missing.message')}
        />
      </ScreenLayout>
    );
  }
  if (upload) return <ShareUpload trip={trip} upload={upload} />;
  return liveShare ? <LiveShareView trip={trip} share={liveShare} /> : <ShareOffer trip={trip} />;
}
