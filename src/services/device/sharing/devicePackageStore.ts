import { File } from 'expo-file-system';

import { throwIfCancelled } from '../../../lib/async/task';
import { sendStoreRequest } from '../../../lib/share/sendStoreRequest';
import { createStoreStatusError, ShareError } from '../../../lib/share/shareError';
import type { PackageStore } from '../../packageStore';
import { prepareDestination, resolveFile } from '../deviceFileStore';

function throwTransferError(error: unknown, signal: AbortSignal | undefined): never {
  throwIfCancelled(signal);
  // A download reports its status only in the message, as "HTTP 403" on both platforms.
  const statusText = /\bHTTP (\d{3})\b/.exec(String(error))?.[1];
  throw statusText
    ? createStoreStatusError(Number(statusText))
    : new ShareError('unreachable', String(error));
}

/** The native tasks stream between the network and the disk. On iOS they continue in the background. */
export const devicePackageStore: PackageStore = {
  async put({ url, headers }, source, { onProgress, signal }) {
    const { status } = await resolveFile(source)
      .upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent, totalBytes }) => onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
      })
      .catch((error: unknown) => throwTransferError(error, signal));
    if (status < 200 || status >= 300) throw createStoreStatusError(status);
  },
  async get({ url, headers }, destination, { onProgress, signal }) {
    await File.createDownloadTask(url, prepareDestination(destination), {
      headers,
      signal,
      // totalBytes is -1 for a response without Content-Length.
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    })
      .downloadAsync()
      .catch((error: unknown) => throwTransferError(error, signal));
  },
  delete: async (target) => void (await sendStoreRequest('DELETE', target)),
};
