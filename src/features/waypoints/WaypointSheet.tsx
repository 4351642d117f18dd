import { useEffect, type ReactElement } from 'react';

import { useSetting } from '../../hooks/useSetting';
import { useTrip } from '../../hooks/useTrip';
import { useTripWaypoints } from '../../hooks/useTripWaypoints';
import { describeDistance, joinMeasurement } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import type { WaypointRef } from '../../store/waypoints/waypointEditor';
import { Sheet } from '../../ui/Sheet';
import { useToast } from '../../ui/ToastHost';
import { bindUnits } from '../media/bindUnits';
import { useWaypointDetails } from '../media/useWaypointDetails';
import { useUnsavedContent } from './useUnsavedContent';
import { WaypointForm, type WaypointFormProps } from './WaypointForm';

interface LoadedSheetProps extends Omit<WaypointFormProps, 'unsavedContent'> {
  isOpen: boolean;
  onClosed: () => void;
}

function LoadedSheet({ isOpen, onClosed, ...formProps }: LoadedSheetProps): ReactElement {
  const { trip, waypoint, onClose } = formProps;
  const unsavedContent = useUnsavedContent(waypoint);
  const details = useWaypointDetails(trip, waypoint);
  const distance = joinMeasurement(describeDistance(waypoint.distanceM, useSetting('units')));
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={onClosed}
      title={translate('common.waypointNumber', { number: waypoint.number })}
      subtitle={bindUnits(translate('capture.sheet.subtitle', { details, distance }))}
      testID="waypoint.sheet"
    >
      <WaypointForm {...formProps} unsavedContent={unsavedContent} />
    </Sheet>
  );
}

type WaypointSheetProps = WaypointRef & Omit<LoadedSheetProps, 'trip' | 'waypoint'>;

export function WaypointSheet({ tripId, waypointId, ...props }: WaypointSheetProps): ReactElement | null {
  const trip = useTrip(tripId);
  const { status, waypoints } = useTripWaypoints(tripId);
  const waypoint = waypoints.find(({ id }) => id === waypointId);
  const isUnavailable = !trip || (status !== 'loading' && !waypoint);
  const { isOpen, onClose } = props;
  const showToast = useToast();

  // A toast can ask for a waypoint that has been deleted since.
  useEffect(() => {
    if (!isOpen || !isUnavailable) return;
    onClose();
    const messageKey = status === 'failed' ? 'capture.edit.loadFailedTitle' : 'capture.error.deleted';
    showToast({ kind: 'info', message: translate(messageKey) });
  }, [isOpen, isUnavailable, status, onClose, showToast]);

  return trip && waypoint ? <LoadedSheet trip={trip} waypoint={waypoint} {...props} /> : null;
}
