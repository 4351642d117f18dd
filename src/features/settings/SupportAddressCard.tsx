import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';

export function SupportAddressCard({ address }: { address: string }): ReactElement {
  const { system } = useRuntime().services;
  const showToast = useToast();
  const showFailure = useFailureToast('settings.feedback.copyFailed');

  function copyAddress(): void {
    system
      .copyText(address)
      .then(
        () => showToast({ kind: 'success', message: translate('settings.feedback.copied') }),
        showFailure,
      );
  }

  return (
    <Card>
      <AppText variant="section" isCentered selectable>
        {address}
      </AppText>
      <Button label={translate('settings.feedback.copy')} icon="content-copy" onPress={copyAddress} />
    </Card>
  );
}
