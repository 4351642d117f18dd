import type { CaptureServices } from './captureServices';
import type { Clock } from './clock';
import type { FileSharer } from './fileSharer';
import type { FileStore } from './fileStore';
import type { KeyValueStore } from './keyValueStore';
import type { LocationService } from './location';
import type { MailComposer } from './mailComposer';
import type { MapAssets } from './mapAssets';
import type { MotionSensor } from './motionSensor';
import type { PackageServices } from './packageServices';
import type { PlaybackServices } from './playbackServices';
import type { SharingServices } from './sharingServices';
import type { AppLifecycle, SystemService } from './system';

/** Every device capability. The entry point supplies the implementations. */
export interface Services extends CaptureServices, PlaybackServices, PackageServices, SharingServices {
  clock: Clock;
  keyValueStore: KeyValueStore;
  files: FileStore;
  fileSharer: FileSharer;
  lifecycle: AppLifecycle;
  system: SystemService;
  location: LocationService;
  motionSensor: MotionSensor;
  mapAssets: MapAssets;
  mail: MailComposer;
}
