import { Asset } from 'expo-asset';
import type { StoreApi } from 'zustand/vanilla';

import coastlineAsset from '../../assets/map/coastline.pmtiles';
import placeListAsset from '../../assets/map/places.tsv';
import { deviceKeyValueStore } from '../../src/services/device/deviceKeyValueStore';
import type { Services } from '../../src/services/services';
import { startBoatSimulator, type BoatSimulator } from '../simulator/boatSimulator';
import type { Scenario } from '../simulator/scenario';
import { createPreviewCaptureServices } from '../standIns/capture/createPreviewCaptureServices';
import { addKeyValueFaults, createFaultInjector } from '../standIns/faultInjector';
import type { MemoryFileStore } from '../standIns/memoryFileStore';
import { createPreviewPackageServices } from '../standIns/package/createPreviewPackageServices';
import { createPreviewPlaybackServices } from '../standIns/playback/createPreviewPlaybackServices';
import { createPreviewSharingServices } from '../standIns/sharing/createPreviewSharingServices';
import { createSimulatedLifecycle } from '../standIns/simulatedLifecycle';
import { createSimulatedSystem, type SystemLog } from '../standIns/simulatedSystem';
import { createBrowserFileStore } from './createBrowserFileStore';
import type { PreviewEnvironment } from './previewEnvironment';
import { loadSnapshot, saveSnapshot } from './previewStorage';

export type PreviewServices = Services & {
  files: MemoryFileStore;
  simulator: BoatSimulator;
  systemLog: SystemLog;
};

const getAssetUrl = (assetModuleId: number): string =>
  new URL(Asset.fromModule(assetModuleId).uri, window.location.href).href;

/** The phone's services, with those replaced that a browser lacks or that the scenario steers. */
export async function createPreviewServices(scenario: StoreApi<Scenario>): Promise<PreviewServices> {
  const { os: platform, mailAccount } = scenario.getState();
  const faults = createFaultInjector();
  const files = await createBrowserFileStore(faults);
  const lifecycle = createSimulatedLifecycle();
  const simulator = startBoatSimulator({
    getScenario: scenario.getState,
    lifecycle,
    snapshot: loadSnapshot(),
    saveSnapshot,
  });
  const { clock, location, motionSensor } = simulator;
  const simulatedSystem = createSimulatedSystem({
    platform,
    languageTag: navigator.language,
    hasMailAccount: mailAccount === 'present',
  });

  function applyScenario(current: Scenario, previous?: Scenario): void {
    faults.setPlan(current.storage === 'failing' ? () => 'reject' : null);
    files.setAvailableBytes(current.storage === 'full' ? 0 : null);
    motionSensor.setAvailability(current.mount !== 'noSensor');
    if (current.location !== previous?.location) {
      location.setAccess(current.location);
      // On a phone, access changes in Settings, while the app is not active.
      lifecycle.setVisibility('inactive');
    }
    lifecycle.setVisibility(current.visibility);
  }

  applyScenario(scenario.getState());
  scenario.subscribe(applyScenario);

  const environment: PreviewEnvironment = {
    scenario,
    clock,
    files,
    lifecycle,
    system: simulatedSystem.system,
  };
  return {
    ...simulatedSystem,
    simulator,
    clock,
    files,
    lifecycle,
    location,
    motionSensor,
    keyValueStore: addKeyValueFaults(deviceKeyValueStore, faults),
    mapAssets: {
      getCoastlineUri: async () => getAssetUrl(coastlineAsset),
      readPlaceList: async () => (await fetch(getAssetUrl(placeListAsset))).text(),
    },
    ...createPreviewCaptureServices(environment),
    ...createPreviewPlaybackServices(environment),
    ...createPreviewPackageServices(environment),
    ...createPreviewSharingServices(environment),
  };
}
