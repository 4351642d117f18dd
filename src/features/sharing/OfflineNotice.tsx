import type { ReactElement } from 'react';

import { Notice } from '../../ui/Notice';
import { describeShareReason } from './describeShareError';

export function OfflineNotice(): ReactElement {
  return <Notice tone="fair" icon="wifi-off" {...describeShareReason('offline')} />;
}
