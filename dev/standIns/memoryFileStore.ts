import type { FilePath } from '../../src/lib/model/filePath';
import type { FileStore } from '../../src/services/fileStore';
import type { FaultInjector } from './faultInjector';

const DEFAULT_AVAILABLE_BYTES = 20e9;

/** Other stand-ins use the byte methods where a native module would touch the disk itself. */
export interface MemoryFileStore extends FileStore {
  readBytes(path: FilePath): Promise<Uint8Array<ArrayBuffer>>;
  writeBytes(path: FilePath, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A write larger than this rejects. Null restores the default. */
  setAvailableBytes(byteCount: number | null): void;
}

interface MemoryFileStoreOptions {
  /** The content of each file. An append adds a part, so its cost does not grow with the file. */
  partsByPath: Map<FilePath, Blob[]>;
  faults: FaultInjector;
  /** Called after the file at `path` was written or removed. */
  persistChange?: (path: FilePath) => Promise<void>;
  createUri?: (path: FilePath) => string;
}

export function createMemoryFileStore({
  partsByPath,
  faults,
  persistChange,
  createUri,
}: MemoryFileStoreOptions): MemoryFileStore {
  let availableBytes = DEFAULT_AVAILABLE_BYTES;

  const listFilePaths = (directory: FilePath): FilePath[] =>
    [...partsByPath.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readBlob(path: FilePath): Blob {
    const parts = partsByPath.get(path);
    if (!parts) throw new Error(`no file at ${path}`);
    return new Blob(parts);
  }

  function checkFreeSpace(path: FilePath, blob: Blob): Blob {
    if (blob.size > availableBytes) throw new Error(`no space for ${blob.size} bytes at ${path}`);
    return blob;
  }

  function checkDestination(path: FilePath): void {
    if (partsByPath.has(path)) throw new Error(`destination ${path} already exists`);
  }

  async function setParts(path: FilePath, parts: Blob[] | null): Promise<void> {
    if (parts) partsByPath.set(path, parts);
    else partsByPath.delete(path);
    await persistChange?.(path);
  }

  return {
    getUri: createUri ?? ((path) => `file:///container/${path}`),
    getSizeBytes: async (path) => (partsByPath.has(path) ? readBlob(path).size : null),
    listFiles: async (directory) => listFilePaths(directory),
    readText: async (path) => readBlob(path).text(),
    readBytes: async (path) => new Uint8Array(await readBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) =>
      faults.runWrite(path, () => setParts(path, [checkFreeSpace(path, new Blob([bytes]))])),
    appendText: (path, text) =>
      faults.runWrite(path, () =>
        setParts(path, [...(partsByPath.get(path) ?? []), checkFreeSpace(path, new Blob([text]))]),
      ),
    move: (source, destination) =>
      faults.runWrite(destination, async () => {
        checkDestination(destination);
        await setParts(destination, [readBlob(source)]);
        await setParts(source, null);
      }),
    copy: (source, destination) =>
      faults.runWrite(destination, () => {
        checkDestination(destination);
        return setParts(destination, [checkFreeSpace(destination, readBlob(source))]);
      }),
    async remove(path) {
      for (const filePath of partsByPath.has(path) ? [path] : listFilePaths(path)) {
        await faults.runWrite(filePath, () => setParts(filePath, null));
      }
    },
    getAvailableBytes: () => availableBytes,
    setAvailableBytes(byteCount) {
      availableBytes = byteCount ?? DEFAULT_AVAILABLE_BYTES;
    },
  };
}
