import type { ReactElement } from 'react';

import { TripActions } from '../features/trips/TripActions';
import { TripDetail } from '../features/trips/TripDetail';
import { useDeleteTrip } from '../features/trips/useDeleteTrip';
import { useTrip } from '../hooks/useTrip';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { LoadingPanel, StatusPanel } from '../ui/StatusPanel';

export function TripDetailScreen({ navigation, route }: RouteProps<'TripDetail'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  const { requestDeletion, isDeleting } = useDeleteTrip(() => {
    if (navigation.isFocused()) navigation.goBack();
  });

  if (!trip) {
    return (
      <ScreenLayout title={translate('trips.missing.screenTitle')} onBack={navigation.goBack}>
        {isDeleting ? (
          <LoadingPanel />
        ) : (
          <StatusPanel
            illustration="map-marker-off-outline"
            title={translate('trips.missing.title')}
            message={translate('trips.missing.message')}
          />
        )}
      </ScreenLayout>
    );
  }
  return (
    <TripDetail
      key={trip.id}
      trip={trip}
      actions={
        <TripActions trip={trip} isDeleting={isDeleting} onDelete={() => void requestDeletion(trip)} />
      }
      onBack={navigation.goBack}
    />
  );
}
