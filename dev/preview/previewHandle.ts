import type { StoreApi } from 'zustand/vanilla';

import type { Runtime } from '../../src/store/runtime';
import type { Scenario } from '../simulator/scenario';
import type { PreviewServices } from './createPreviewServices';

/** How the control panel and the browser tests reach a running preview. */
export interface PreviewHandle {
  scenario: StoreApi<Scenario>;
  services: PreviewServices;
  runtime: Runtime;
  /** Replays a CSV track log from now. */
  playTrackLog(csvText: string): void;
}

declare global {
  interface Window {
    wakereel?: PreviewHandle;
  }
}
