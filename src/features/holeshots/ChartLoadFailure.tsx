import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function ChartLoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Notice
      tone="poor"
      icon="alert-circle-outline"
      title={translate('holeshots.result.loadFailedTitle')}
      message={translate('holeshots.result.loadFailedMessage')}
    >
      <Button label={translate('common.retry')} size="compact" onPress={onRetry} />
    </Notice>
  );
}
