import type { ReactElement } from 'react';

import { EmptyTrips } from '../features/trips/EmptyTrips';
import { TripList } from '../features/trips/TripList';
import { TripSourceButtons } from '../features/trips/TripSourceButtons';
import { UnreadableNotice } from '../features/trips/UnreadableNotice';
import { useSavedTrips } from '../features/trips/useSavedTrips';
import { translate } from '../i18n/translate';
import { ScreenLayout } from '../ui/ScreenLayout';
import { useIsLandscape } from '../ui/windowSizeHooks';

export function TripsScreen(): ReactElement {
  const { trips, unreadableCount } = useSavedTrips();
  const isLandscape = useIsLandscape();
  const headerButtons = <TripSourceButtons placement="header" />;
  const title = translate('common.tabs.Trips');
  const notice = unreadableCount > 0 ? <UnreadableNotice subject="trips" count={unreadableCount} /> : null;

  if (trips.length === 0) {
    return (
      <ScreenLayout title={title} headerAction={isLandscape && headerButtons}>
        {notice}
        <EmptyTrips>{!isLandscape && <TripSourceButtons placement="content" />}</EmptyTrips>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title={title} headerAction={headerButtons} isScrollable={false}>
      <TripList trips={trips} notice={notice} />
    </ScreenLayout>
  );
}
