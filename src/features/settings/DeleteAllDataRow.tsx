import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { deleteAllData } from '../../store/workflows/deleteAllData';
import { ActionRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useConfirm } from '../../ui/SheetHost';
import { LoadingPanel } from '../../ui/StatusPanel';
import { useToast } from '../../ui/ToastHost';
import { useFailureToast } from '../../ui/useFailureToast';

export function DeleteAllDataRow(): ReactElement {
  const runtime = useRuntime();
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureToast('settings.deleteAll.failed');
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('settings.deleteAll.confirmTitle'),
      message: translate('settings.deleteAll.confirmMessage'),
      confirmLabel: translate('settings.deleteAll.confirmAction'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    const { hasLiveShare } = await deleteAllData(runtime).finally(() => setIsDeleting(false));
    showToast(
      hasLiveShare
        ? { kind: 'error', message: translate('settings.deleteAll.doneWithLiveShare') }
        : { kind: 'success', message: translate('settings.deleteAll.done') },
    );
  }

  return (
    <>
      <ActionRow
        icon="trash-can-outline"
        title={translate('settings.deleteAll.title')}
        isDestructive
        onPress={() => void confirmAndDelete().catch(showFailure)}
      />
      {/* Blocks the app, so that nothing is recorded into storage that is about to be wiped. */}
      <Sheet
        isOpen={isDeleting}
        isDismissible={false}
        onClose={() => {}}
        title={translate('settings.deleteAll.working')}
      >
        <LoadingPanel />
      </Sheet>
    </>
  );
}
