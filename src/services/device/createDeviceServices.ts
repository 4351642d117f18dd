import type { Services } from '../services';
import { createDeviceCaptureServices } from './capture/createDeviceCaptureServices';
import { createDeviceLocation } from './createDeviceLocation';
import { createDeviceMotionSensor } from './createDeviceMotionSensor';
import { createDeviceSystem } from './createDeviceSystem';
import { deviceClock } from './deviceClock';
import { deviceFileSharer } from './deviceFileSharer';
import { deviceFileStore } from './deviceFileStore';
import { deviceKeyValueStore } from './deviceKeyValueStore';
import { deviceLifecycle } from './deviceLifecycle';
import { deviceMailComposer } from './deviceMailComposer';
import { deviceMapAssets } from './deviceMapAssets';
import { createDevicePackageServices } from './package/createDevicePackageServices';
import { createDevicePlaybackServices } from './playback/createDevicePlaybackServices';
import { createDeviceSharingServices } from './sharing/createDeviceSharingServices';

/** Defines the background location task, so the entry module must call it at module scope. */
export function createDeviceServices(): Services {
  return {
    clock: deviceClock,
    keyValueStore: deviceKeyValueStore,
    files: deviceFileStore,
    fileSharer: deviceFileSharer,
    lifecycle: deviceLifecycle,
    system: createDeviceSystem(),
    location: createDeviceLocation(),
    motionSensor: createDeviceMotionSensor(),
    mapAssets: deviceMapAssets,
    mail: deviceMailComposer,
    ...createDeviceCaptureServices(),
    ...createDevicePlaybackServices(),
    ...createDevicePackageServices(),
    ...createDeviceSharingServices(),
  };
}
