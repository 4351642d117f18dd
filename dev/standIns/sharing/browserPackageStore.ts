import { throwIfCancelled } from '../../../src/lib/async/task';
import { sendStoreRequest } from '../../../src/lib/share/sendStoreRequest';
import type { PackageTarget } from '../../../src/lib/share/shareContract';
import { createStoreStatusError, ShareError } from '../../../src/lib/share/shareError';
import type { PackageStore } from '../../../src/services/packageStore';
import type { MemoryFileStore } from '../memoryFileStore';

async function transferBytes({ url, headers }: PackageTarget, init: RequestInit): Promise<ArrayBuffer> {
  try {
    const response = await fetch(url, { ...init, headers });
    if (!response.ok) throw createStoreStatusError(response.status);
    return await response.arrayBuffer();
  } catch (error) {
    throwIfCancelled(init.signal ?? undefined);
    throw error instanceof ShareError ? error : new ShareError('unreachable', String(error));
  }
}

/** Uses the same signed targets as the phone. The browser's files are in memory, so nothing streams. */
export function createBrowserPackageStore(files: MemoryFileStore): PackageStore {
  return {
    async put(target, source, { onProgress, signal }) {
      await transferBytes(target, { method: 'PUT', body: await files.readBytes(source), signal });
      onProgress?.(1);
    },
    async get(target, destination, { onProgress, signal }) {
      await files.writeBytes(destination, new Uint8Array(await transferBytes(target, { signal })));
      onProgress?.(1);
    },
    delete: async (target) => void (await sendStoreRequest('DELETE', target)),
  };
}
