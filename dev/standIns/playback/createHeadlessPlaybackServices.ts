import type { PlaybackServices } from '../../../src/services/playbackServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import { createSimulatedCasting, type SimulatedCasting } from './simulatedCasting';
import { createSimulatedMediaPlayers, type SimulatedMediaPlayers } from './simulatedMediaPlayers';

export interface HeadlessPlaybackServices extends PlaybackServices {
  mediaPlayers: SimulatedMediaPlayers;
  casting: SimulatedCasting;
}

export function createHeadlessPlaybackServices(environment: HeadlessEnvironment): HeadlessPlaybackServices {
  return {
    mediaPlayers: createSimulatedMediaPlayers(environment),
    casting: createSimulatedCasting(environment.system.platform),
  };
}
