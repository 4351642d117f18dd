import { TEMPORARY_DIRECTORY, type FilePath } from '../../../src/lib/model/filePath';
import type { CaptureServices } from '../../../src/services/captureServices';
import type { MediaEncoder } from '../../../src/services/mediaEncoder';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import { eraseMemoryVideoMetadata } from './memoryVideo';
import { createSimulatedCaptureAccess, type SimulatedCaptureAccess } from './simulatedCaptureAccess';
import { createSimulatedMediaPicker, type SimulatedMediaPicker } from './simulatedMediaPicker';
import { createSimulatedVoiceRecorder, type SimulatedVoiceRecorder } from './simulatedVoiceRecorder';

export interface HeadlessCaptureServices extends CaptureServices {
  captureAccess: SimulatedCaptureAccess;
  mediaPicker: SimulatedMediaPicker;
  voiceRecorder: SimulatedVoiceRecorder;
}

/** Writes `<label> of <source content>` where the device writes a JPEG. */
function createSimulatedEncoder({ files, system }: HeadlessEnvironment): MediaEncoder {
  async function encodeFile(sourcePath: FilePath, label: string): Promise<FilePath> {
    const content = await files.readText(sourcePath);
    if (content === '') throw new Error(`${sourcePath} cannot be decoded`);
    const path: FilePath = `${TEMPORARY_DIRECTORY}/${system.createId()}.jpg`;
    await files.appendText(path, `${label} of ${content}`);
    return path;
  }

  return {
    encodePhoto: async (sourcePath) => ({
      photoPath: await encodeFile(sourcePath, 'JPEG'),
      thumbnailPath: await encodeFile(sourcePath, 'thumbnail'),
    }),
    encodePosterFrame: (videoPath) => encodeFile(videoPath, 'poster'),
    eraseVideoMetadata: (videoPath) => eraseMemoryVideoMetadata(files, videoPath),
  };
}

export function createHeadlessCaptureServices(environment: HeadlessEnvironment): HeadlessCaptureServices {
  const captureAccess = createSimulatedCaptureAccess(async () => true);
  return {
    captureAccess,
    mediaPicker: createSimulatedMediaPicker(environment, captureAccess),
    mediaEncoder: createSimulatedEncoder(environment),
    voiceRecorder: createSimulatedVoiceRecorder(environment, captureAccess),
  };
}
