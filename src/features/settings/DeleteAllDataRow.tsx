import type { ReactElement } from 'react';

import { ActionRow } from '../../ui/ListRow';
import { useConfirm } from '../../ui/SheetHost';

export function DeleteAllDataRow(): ReactElement {
  const confirm = useConfirm();
  return (
    <ActionRow
      icon="trash-can-outline"
      title="Delete All Data"
      isDestructive
      onPress={() =>
        void confirm({
          title: 'Delete all data?',
          message: 'Everything goes.',
          confirmLabel: 'Delete',
          isDestructive: true,
        })
      }
    />
  );
}
