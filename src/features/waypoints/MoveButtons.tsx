import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { translate } from '../../i18n/translate';
import type { MoveDirection } from '../../lib/waypoints/ordering';
import { IconButton } from '../../ui/IconButton';
import { useWaypointFailure } from './useWaypointFailure';

interface MoveButtonsProps {
  /** The spoken name of the item. */
  name: string;
  /** From 1. */
  position: number;
  total: number;
  onMove: (direction: MoveDirection) => Promise<void>;
}

/** Buttons rather than a drag, which fails with wet hands and with a screen reader. */
export function MoveButtons({ name, position, total, onMove }: MoveButtonsProps): ReactElement {
  const showFailure = useWaypointFailure();

  function moveItem(direction: MoveDirection, targetPosition: number): void {
    const announcement = translate('capture.order.moved', { position: targetPosition, total });
    onMove(direction).then(() => AccessibilityInfo.announceForAccessibility(announcement), showFailure);
  }

  return (
    <>
      <IconButton
        label={translate('capture.order.moveUp', { name })}
        icon="arrow-up"
        isDisabled={position === 1}
        onPress={() => moveItem('up', position - 1)}
      />
      <IconButton
        label={translate('capture.order.moveDown', { name })}
        icon="arrow-down"
        isDisabled={position === total}
        onPress={() => moveItem('down', position + 1)}
      />
    </>
  );
}
