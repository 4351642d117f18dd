import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import type { ReceiveTripModel } from './useReceiveTrip';

export function ReceiveActions({ model }: { model: ReceiveTripModel }): ReactElement {
  const { reception, isOnline, findTrip, saveTrip, cancelSave } = model;
  const cancelButton = <Button label={translate('common.cancel')} onPress={cancelSave} />;
  const saveProps = { variant: 'primary', isDisabled: !isOnline, onPress: saveTrip } as const;

  switch (reception.phase) {
    case 'entering':
    case 'resolving':
    case 'lookupFailed':
      return (
        <Button
          label={translate(
            reception.phase === 'resolving' ? 'sharing.receive.finding' : 'sharing.receive.find',
          )}
          variant="primary"
          icon="magnify"
          isBusy={reception.phase === 'resolving'}
          isDisabled={!isOnline}
          onPress={findTrip}
        />
      );
    case 'previewing':
      return <Button label={translate('common.save')} icon="tray-arrow-down" {...saveProps} />;
    case 'downloading':
    case 'saving':
      return cancelButton;
    case 'saveFailed':
      return (
        <ButtonRow>
          {cancelButton}
          <Button label={translate('common.retry')} icon="refresh" {...saveProps} />
        </ButtonRow>
      );
  }
}
