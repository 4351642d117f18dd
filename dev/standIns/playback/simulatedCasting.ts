import type { CastingService } from '../../../src/services/casting';
import type { SystemService } from '../../../src/services/system';

export interface SimulatedCasting extends CastingService {
  getOpenCount(): number;
  /** Models an Android phone whose maker removed the cast settings page. */
  removeCastSettings(): void;
}

export function createSimulatedCasting(platform: SystemService['platform']): SimulatedCasting {
  let hasCastSettings = platform === 'android';
  let openCount = 0;
  return {
    async openCastSettings() {
      if (!hasCastSettings) throw new Error(`no cast settings page on this ${platform} device`);
      openCount++;
    },
    getOpenCount: () => openCount,
    removeCastSettings() {
      hasCastSettings = false;
    },
  };
}
