import { getStringAsync } from 'expo-clipboard';

import type { SharingServices } from '../../../src/services/sharingServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';
import { createBrowserPackageStore } from './browserPackageStore';
import { createLocalShareApi } from './createLocalShareApi';
import { simulateNetwork } from './simulatedNetwork';

export function createPreviewSharingServices({
  scenario,
  clock,
  files,
}: PreviewEnvironment): SharingServices {
  const remote = { shareApi: createLocalShareApi(), packageStore: createBrowserPackageStore(files) };
  return { ...simulateNetwork(remote, scenario, clock), readClipboardText: () => getStringAsync() };
}
