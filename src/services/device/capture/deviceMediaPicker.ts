import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { CAPTURE_DIRECTORY, MAX_VIDEO_DURATION_S } from '../../../lib/waypoints/attachment';
import type { MediaPicker, PickedMedia } from '../../mediaPicker';
import { importNativeFile } from './importNativeFile';

const MAX_SELECTION_COUNT = 20;

/** Android registers the picker's result callback asynchronously, after the new activity has resumed. */
const PENDING_RESULT_RETRY_DELAY_MS = 1500;

const PICKER_OPTIONS: ImagePickerOptions = {
  // Any lower quality compresses a photo once before the encoder does.
  quality: 1,
  videoMaxDuration: MAX_VIDEO_DURATION_S,
  // The default passes HEVC through, which some Android phones cannot play in a received trip.
  videoExportPreset: VideoExportPreset.H264_1280x720,
};

async function importAsset({ type, uri, duration: durationMs }: ImagePickerAsset): Promise<PickedMedia> {
  const cachePath = await importNativeFile(uri, CAPTURE_DIRECTORY);
  if (type !== 'video') return { kind: 'photo', cachePath, durationS: null };
  return { kind: 'video', cachePath, durationS: durationMs ? durationMs / 1000 : null };
}

async function importResult({ assets }: ImagePickerResult): Promise<PickedMedia[]> {
  // Android returns an item of unknown type as a content address, without a copy in the cache.
  const copiedAssets = assets?.filter(({ type }) => type) ?? [];
  if (assets?.length && copiedAssets.length === 0) throw new Error('no picked asset has a media type');
  return Promise.all(copiedAssets.map(importAsset));
}

export const deviceMediaPicker: MediaPicker = {
  openCamera: (kind) =>
    launchCameraAsync({ ...PICKER_OPTIONS, mediaTypes: kind === 'photo' ? ['images'] : ['videos'] }).then(
      importResult,
    ),

  openLibrary: () =>
    launchImageLibraryAsync({
      ...PICKER_OPTIONS,
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: MAX_SELECTION_COUNT,
    }).then(importResult),

  async takePendingResult() {
    if (Platform.OS !== 'android') return [];
    let result = await getPendingResultAsync();
    if (result === null) {
      await new Promise((resolve) => setTimeout(resolve, PENDING_RESULT_RETRY_DELAY_MS));
      result = await getPendingResultAsync();
    }
    if (result === null) return [];
    if ('code' in result) throw new Error(`the pending picker result has error code ${result.code}`);
    return importResult(result);
  },
};
