import type { ReactElement } from 'react';

import { useScreenAwake } from '../../hooks/useScreenAwake';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { TaskProgress } from '../packages/TaskProgress';

interface TransferProgressProps {
  label: string;
  fraction: number;
  sizeBytes?: number;
}

/** Keeps the screen on, since a locked phone can suspend the transfer. */
export function TransferProgress({ label, fraction, sizeBytes }: TransferProgressProps): ReactElement {
  useScreenAwake('sharing', true);
  // A blank detail holds the line's height between the phases.
  const detail =
    sizeBytes === undefined || fraction === 0
      ? ' '
      : translate('sharing.transferred', {
          transferredSize: formatFileSize(sizeBytes * fraction),
          totalSize: formatFileSize(sizeBytes),
        });
  return <TaskProgress label={label} fraction={fraction} detail={detail} />;
}
