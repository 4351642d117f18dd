import type { ReactElement } from 'react';

import { translate } from '../i18n/translate';
import { Button } from './Button';
import { Notice } from './Notice';
import { StatusPanel } from './StatusPanel';

interface RetryViewProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** Stands in for one part of a screen that failed to load. */
export function RetryNotice({ title, message, onRetry }: RetryViewProps): ReactElement {
  return (
    <Notice tone="poor" icon="alert-circle-outline" title={title} message={message}>
      <Button label={translate('common.retry')} size="compact" onPress={onRetry} />
    </Notice>
  );
}

/** Stands in for a screen's whole content that failed to load. */
export function RetryPanel({ title, message, onRetry }: RetryViewProps): ReactElement {
  return (
    <StatusPanel illustration="alert-circle-outline" tone="poor" title={title} message={message}>
      <Button label={translate('common.retry')} variant="primary" onPress={onRetry} />
    </StatusPanel>
  );
}
