import { useStore } from 'zustand';

import type { Settings } from '../lib/model/settings';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settings.state, (settings) => settings[key]);
}
