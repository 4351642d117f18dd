import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Holeshot } from '../../lib/model/holeshot';
import { useConfirm } from '../../ui/SheetHost';
import { useFailureToast } from '../../ui/useFailureToast';

/** Returns a function that asks for confirmation, removes the run and calls `onRemoved`. It never rejects. */
export function useRemoveHoleshot(
  { id, name }: Holeshot,
  wording: 'delete' | 'discard',
  onRemoved?: () => void,
): () => Promise<void> {
  const { holeshots } = useRuntime();
  const confirm = useConfirm();
  const showFailure = useFailureToast('holeshots.result.removeFailed');

  return async () => {
    const isConfirmed = await confirm({
      title: translate(`holeshots.${wording}.title`),
      message: translate(`holeshots.${wording}.message`, { name }),
      confirmLabel: translate(`holeshots.${wording}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await holeshots.removeHoleshot(id).then(onRemoved, showFailure);
  };
}
