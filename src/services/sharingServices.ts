import type { Connectivity } from './connectivity';
import type { PackageStore } from './packageStore';
import type { ShareApi } from './shareApi';

export interface SharingServices {
  shareApi: ShareApi;
  packageStore: PackageStore;
  connectivity: Connectivity;
  /** Resolves to an empty string when the clipboard holds no text or the user refuses access. */
  readClipboardText(): Promise<string>;
}
