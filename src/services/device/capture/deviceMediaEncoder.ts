import { FileMode } from 'expo-file-system';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';

import { TEMPORARY_DIRECTORY } from '../../../lib/model/filePath';
import { eraseVideoMetadata } from '../../../lib/waypoints/videoMetadata';
import type { MediaEncoder } from '../../mediaEncoder';
import { resolveFile } from '../deviceFileStore';
import { encodeJpeg, encodePhoto, THUMBNAIL_EDGE_PX } from './encodeJpeg';
import { importNativeFile } from './importNativeFile';

const VIDEO_LOAD_TIMEOUT_MS = 8000;

function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' || status === 'error') settle(status);
    });
    const timerId = setTimeout(() => settle(player.status), VIDEO_LOAD_TIMEOUT_MS);
    function settle(status: VideoPlayer['status']): void {
      subscription.remove();
      clearTimeout(timerId);
      if (status === 'readyToPlay') resolve();
      else reject(new Error(`the video player has status ${status}`));
    }
  });
}

export const deviceMediaEncoder: MediaEncoder = {
  encodePhoto: async (sourcePath) => encodePhoto(resolveFile(sourcePath).uri, importNativeFile),

  async encodePosterFrame(videoPath) {
    const player = createVideoPlayer({ uri: resolveFile(videoPath).uri });
    try {
      // iOS returns no frame before the item has loaded.
      if (player.status !== 'readyToPlay') await waitUntilReady(player);
      const [frame] = await player.generateThumbnailsAsync([0], {
        maxWidth: THUMBNAIL_EDGE_PX,
        maxHeight: THUMBNAIL_EDGE_PX,
      });
      if (!frame) throw new Error(`${videoPath} has no frame at time 0`);
      const posterUri = await encodeJpeg(frame, THUMBNAIL_EDGE_PX).finally(() => frame.release());
      return await importNativeFile(posterUri, TEMPORARY_DIRECTORY);
    } finally {
      player.release();
    }
  },

  async eraseVideoMetadata(videoPath) {
    const file = resolveFile(videoPath);
    const handle = file.open(FileMode.ReadWrite);
    try {
      eraseVideoMetadata({
        sizeBytes: file.size,
        readBytes(offset, byteCount) {
          handle.offset = offset;
          return handle.readBytes(byteCount);
        },
        writeBytes(offset, bytes) {
          handle.offset = offset;
          handle.writeBytes(bytes);
        },
      });
    } finally {
      handle.close();
    }
  },
};
