import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Services } from '../../src/services/services';
import {
  createHeadlessCaptureServices,
  type HeadlessCaptureServices,
} from './capture/createHeadlessCaptureServices';
import { addKeyValueFaults, createFaultInjector } from './faultInjector';
import type { Disk, HeadlessEnvironment } from './headlessEnvironment';
import { createManualClock } from './manualClock';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemoryKeyValueStore } from './memoryKeyValueStore';
import {
  createHeadlessPackageServices,
  type HeadlessPackageServices,
} from './package/createHeadlessPackageServices';
import {
  createHeadlessPlaybackServices,
  type HeadlessPlaybackServices,
} from './playback/createHeadlessPlaybackServices';
import {
  createHeadlessSharingServices,
  type HeadlessSharingServices,
} from './sharing/createHeadlessSharingServices';
import { createSimulatedLifecycle } from './simulatedLifecycle';
import { createSimulatedLocation, type SimulatedLocation } from './simulatedLocation';
import { createSimulatedMotionSensor, type SimulatedMotionSensor } from './simulatedMotionSensor';
import { createSimulatedSystem, type SimulatedSystem } from './simulatedSystem';

const MAP_DIRECTORY = join(__dirname, '../../assets/map');
const DEFAULT_START_TIME_MS = Date.UTC(2027, 0, 9, 14, 5);

export type HeadlessServices = HeadlessEnvironment &
  SimulatedSystem &
  HeadlessCaptureServices &
  HeadlessPlaybackServices &
  HeadlessPackageServices &
  HeadlessSharingServices & { location: SimulatedLocation; motionSensor: SimulatedMotionSensor } & Services;

export interface HeadlessOptions {
  /** Pass an earlier instance's disk to model a relaunch. */
  disk?: Disk;
  startTimeMs?: number;
  platform?: 'ios' | 'android';
  hasMailAccount?: boolean;
}

/** Services that run in plain Node, for tests, replay commands and benchmarks. */
export function createHeadlessServices({
  disk = { valuesByKey: new Map(), partsByPath: new Map() },
  startTimeMs = DEFAULT_START_TIME_MS,
  platform = 'ios',
  hasMailAccount = true,
}: HeadlessOptions = {}): HeadlessServices {
  const faults = createFaultInjector();
  const simulatedSystem = createSimulatedSystem({ platform, languageTag: 'en-AU', hasMailAccount });
  const environment: HeadlessEnvironment = {
    disk,
    faults,
    clock: createManualClock(startTimeMs),
    files: createMemoryFileStore({ partsByPath: disk.partsByPath, faults }),
    lifecycle: createSimulatedLifecycle(),
    system: simulatedSystem.system,
  };

  return {
    ...environment,
    ...simulatedSystem,
    keyValueStore: addKeyValueFaults(createMemoryKeyValueStore(disk.valuesByKey), faults),
    location: createSimulatedLocation(environment.lifecycle),
    motionSensor: createSimulatedMotionSensor(environment.lifecycle),
    mapAssets: {
      getCoastlineUri: async () => `file://${MAP_DIRECTORY}/coastline.pmtiles`,
      readPlaceList: () => readFile(join(MAP_DIRECTORY, 'places.tsv'), 'utf8'),
    },
    ...createHeadlessCaptureServices(environment),
    ...createHeadlessPlaybackServices(environment),
    ...createHeadlessPackageServices(environment),
    ...createHeadlessSharingServices(environment),
  };
}
