import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Notice } from '../../ui/Notice';

interface UnreadableNoticeProps {
  subject: 'trips' | 'track' | 'waypoints';
  count: number;
}

/** Says that stored records are left out because they cannot be read. */
export function UnreadableNotice({ subject, count }: UnreadableNoticeProps): ReactElement {
  return (
    <Notice
      tone="fair"
      icon="alert-outline"
      title={translate(`trips.unreadable.${subject}`, { count })}
      message={translate('trips.unreadable.message')}
    />
  );
}
