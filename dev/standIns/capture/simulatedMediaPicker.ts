import type { FilePath } from '../../../src/lib/model/filePath';
import { CAPTURE_DIRECTORY } from '../../../src/lib/waypoints/attachment';
import type { MediaPicker, PickedKind, PickedMedia } from '../../../src/services/mediaPicker';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import type { SimulatedCaptureAccess } from './simulatedCaptureAccess';

export interface SimulatedMedia {
  kind: PickedKind;
  /** The file's content. The simulated encoder rejects an empty file. */
  content?: BlobPart;
  /** A video lasts 10 s unless this is given. */
  durationS?: number | null;
}

export interface SimulatedMediaPicker extends MediaPicker {
  /** Sets what the next picker returns. A promise keeps it open until it settles. By default the user cancels. */
  setNextResult(result: SimulatedMedia[] | Promise<SimulatedMedia[]>): void;
  /** Sets what Android holds for an app that it killed behind the picker. */
  setPendingResult(result: SimulatedMedia[]): void;
  getOpenCount(): number;
}

export function createSimulatedMediaPicker(
  { disk, system }: HeadlessEnvironment,
  access: SimulatedCaptureAccess,
): SimulatedMediaPicker {
  let nextResult: SimulatedMedia[] | Promise<SimulatedMedia[]> = [];
  let pendingResult: SimulatedMedia[] = [];
  let openCount = 0;

  // The system writes this file, so the app's injected faults do not apply.
  function writeCacheFile({ kind, content = kind, durationS = 10 }: SimulatedMedia): PickedMedia {
    const cachePath: FilePath = `${CAPTURE_DIRECTORY}/${system.createId()}.${kind === 'photo' ? 'heic' : 'mp4'}`;
    disk.partsByPath.set(cachePath, [new Blob([content])]);
    return { kind, cachePath, durationS: kind === 'video' ? durationS : null };
  }

  async function openPicker(): Promise<PickedMedia[]> {
    const result = nextResult;
    nextResult = [];
    openCount++;
    return (await result).map(writeCacheFile);
  }

  return {
    async openCamera() {
      access.checkAccess('camera');
      return openPicker();
    },
    openLibrary: openPicker,
    takePendingResult: async () =>
      system.platform === 'android' ? pendingResult.splice(0).map(writeCacheFile) : [],
    setNextResult(result) {
      nextResult = result;
    },
    setPendingResult(result) {
      pendingResult = [...result];
    },
    getOpenCount: () => openCount,
  };
}
