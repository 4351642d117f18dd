import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { ExportButton } from '../packages/ExportButton';

interface TripActionsProps {
  trip: Trip;
  isDeleting: boolean;
  onDelete: () => void;
}

export function TripActions({ trip, isDeleting, onDelete }: TripActionsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ButtonRow>
      {trip.origin === 'own' && (
        <Button
          label={translate('trips.share')}
          icon="share-variant-outline"
          isDisabled={isDeleting}
          onPress={() => navigation.navigate('ShareTrip', { tripId: trip.id })}
        />
      )}
      <ExportButton subject={{ type: 'trip', id: trip.id }} />
      <Button
        label={translate('common.delete')}
        icon="trash-can-outline"
        variant="destructive"
        isBusy={isDeleting}
        onPress={onDelete}
      />
    </ButtonRow>
  );
}
