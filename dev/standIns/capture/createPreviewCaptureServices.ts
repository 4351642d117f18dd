import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';

import { TEMPORARY_DIRECTORY, type FilePath } from '../../../src/lib/model/filePath';
import { CAPTURE_DIRECTORY } from '../../../src/lib/waypoints/attachment';
import type { CaptureServices } from '../../../src/services/captureServices';
import { createVoiceRecorder } from '../../../src/services/device/capture/createVoiceRecorder';
import { encodeJpeg, encodePhoto, THUMBNAIL_EDGE_PX } from '../../../src/services/device/capture/encodeJpeg';
import type { PickedKind, PickedMedia } from '../../../src/services/mediaPicker';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';
import type { Scenario } from '../../simulator/scenario';
import { drawFirstFrame, readVideoDurationS } from './browserVideo';
import { eraseMemoryVideoMetadata } from './memoryVideo';
import { createSimulatedCaptureAccess } from './simulatedCaptureAccess';
import { showPermissionDialog, showPickerDialog, type Selection } from './systemDialog';

/** expo-audio's browser build exports its recorder under another name, which its types omit. */
function createRecorder(options: RecordingOptions): AudioRecorder {
  const { AudioRecorderWeb } = AudioModule as unknown as {
    AudioRecorderWeb: typeof AudioModule.AudioRecorder;
  };
  return new AudioRecorderWeb(options);
}

/** The phone's photo encoder and voice recorder, with a picker and permissions that the preview steers. */
export function createPreviewCaptureServices({
  scenario,
  files,
  system,
}: PreviewEnvironment): CaptureServices {
  const captureAccess = createSimulatedCaptureAccess(async (device) => {
    const isAllowed = await showPermissionDialog(device);
    scenario.setState({ [device]: isAllowed ? 'granted' : 'denied' });
    return isAllowed;
  });

  function applyScenario({ camera, microphone }: Scenario): void {
    captureAccess.setAccess('camera', camera);
    captureAccess.setAccess('microphone', microphone);
  }

  applyScenario(scenario.getState());
  scenario.subscribe(applyScenario);

  async function importFile(uri: string, directory: FilePath, extension: string): Promise<FilePath> {
    const path: FilePath = `${directory}/${system.createId()}.${extension}`;
    await files.writeBytes(path, new Uint8Array(await (await fetch(uri)).arrayBuffer()));
    return path;
  }

  const importJpeg = (uri: string): Promise<FilePath> => importFile(uri, TEMPORARY_DIRECTORY, 'jpg');

  async function importSelection({ kind, uri, extension }: Selection): Promise<PickedMedia> {
    const cachePath = await importFile(uri, CAPTURE_DIRECTORY, extension);
    const durationS = kind === 'video' ? await readVideoDurationS(files.getUri(cachePath)) : null;
    return { kind, cachePath, durationS };
  }

  async function openPicker(cameraKind: PickedKind | null): Promise<PickedMedia[]> {
    if (cameraKind) captureAccess.checkAccess('camera');
    return Promise.all((await showPickerDialog(cameraKind)).map(importSelection));
  }

  return {
    captureAccess,
    mediaPicker: {
      openCamera: openPicker,
      openLibrary: () => openPicker(null),
      // A reload ends the picker too.
      takePendingResult: async () => [],
    },
    mediaEncoder: {
      encodePhoto: (sourcePath) => encodePhoto(files.getUri(sourcePath), importJpeg),
      encodePosterFrame: async (videoPath) =>
        importJpeg(await encodeJpeg(await drawFirstFrame(files.getUri(videoPath)), THUMBNAIL_EDGE_PX)),
      eraseVideoMetadata: (videoPath) => eraseMemoryVideoMetadata(files, videoPath),
    },
    voiceRecorder: createVoiceRecorder({
      createRecorder,
      importFile: (uri, directory) => importFile(uri, directory, 'webm'),
    }),
  };
}
