import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { useNoteCount } from '../../hooks/useNoteCount';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { joinMeasurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { PressableSurface } from '../../ui/PressableSurface';
import { SwipeToDelete } from '../../ui/SwipeToDelete';
import { TripSummaryCard } from './TripSummaryCard';
import { describeTripDate, describeTripFigures } from './tripText';
import { useDeleteTrip } from './useDeleteTrip';

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { formatDate } = useRuntime();
  const unit = useSetting('units');
  const noteCount = useNoteCount(trip.id);
  const { requestDeletion, isDeleting } = useDeleteTrip();
  const spokenParts = [
    trip.name,
    ...(trip.origin === 'received' ? [translate('trips.received')] : []),
    describeTripDate(trip, noteCount, formatDate),
    ...describeTripFigures(trip, unit).map(joinMeasurement),
  ];

  return (
    <SwipeToDelete onDelete={() => requestDeletion(trip)}>
      <PressableSurface
        testID="trips.row"
        label={spokenParts.join(', ')}
        isDisabled={isDeleting}
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
        accessibilityActions={[{ name: 'delete', label: translate('common.delete') }]}
        onAccessibilityAction={() => void requestDeletion(trip)}
      >
        <TripSummaryCard trip={trip} />
      </PressableSurface>
    </SwipeToDelete>
  );
});
