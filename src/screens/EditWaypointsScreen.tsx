import type { ReactElement } from 'react';

import { AddWaypointButton } from '../features/waypoints/AddWaypointButton';
import { WaypointList } from '../features/waypoints/WaypointList';
import { useRuntime } from '../hooks/useRuntime';
import { useTrip } from '../hooks/useTrip';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { StatusPanel } from '../ui/StatusPanel';
import { useIsLandscape } from '../ui/windowSizeHooks';

export function EditWaypointsScreen({ navigation, route }: RouteProps<'EditWaypoints'>): ReactElement {
  const trip = useTrip(route.params.tripId);
  const { openSheet } = useRuntime().waypoints;
  const isLandscape = useIsLandscape();
  const layoutProps = { title: translate('capture.edit.title'), onBack: navigation.goBack };

  if (trip?.origin !== 'own') {
    return (
      <ScreenLayout {...layoutProps}>
        {trip ? (
          <StatusPanel
            illustration="lock-outline"
            title={translate('capture.edit.readOnlyTitle')}
            message={translate('capture.edit.readOnlyMessage')}
          />
        ) : (
          <StatusPanel illustration="map-marker-off-outline" title={translate('capture.edit.missingTitle')} />
        )}
      </ScreenLayout>
    );
  }

  const addButton = (
    <AddWaypointButton trip={trip} size={isLandscape ? 'compact' : 'regular'} onAdded={openSheet} />
  );
  return (
    <ScreenLayout
      {...layoutProps}
      isScrollable={false}
      headerAction={isLandscape && addButton}
      footer={!isLandscape && addButton}
    >
      <WaypointList trip={trip} onOpen={openSheet} />
    </ScreenLayout>
  );
}
