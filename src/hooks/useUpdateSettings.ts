import type { Settings } from '../lib/model/settings';
import { useFailureToast } from '../ui/useFailureToast';
import { useRuntime } from './useRuntime';

/** Returns a function that applies `changes` and shows an error if they cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { settings } = useRuntime();
  const showFailure = useFailureToast('settings.saveFailed');
  return (changes) => void settings.updateSettings(changes).catch(showFailure);
}
