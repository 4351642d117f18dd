import { useNavigation } from '@react-navigation/native';

import { useRuntime } from '../../../hooks/useRuntime';
import { useConfirm } from '../../../ui/SheetHost';
import { useFailureToast } from '../../../ui/useFailureToast';

/** Returns a function that asks `question`, removes the run and leaves the screen. */
export function useRemoveHoleshot(
  holeshotId: string,
  question: { title: string; message: string; confirmLabel: string },
): () => void {
  const { holeshots } = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showFailure = useFailureToast('holeshots.result.deleteFailed');

  async function removeHoleshot(): Promise<void> {
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    await holeshots.removeHoleshot(holeshotId);
    navigation.goBack();
  }

  return () => void removeHoleshot().catch(showFailure);
}
