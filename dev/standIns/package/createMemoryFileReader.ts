import { READ_CHUNK_BYTES, type FileReader } from '../../../src/services/packageServices';
import type { MemoryFileStore } from '../memoryFileStore';

export function createMemoryFileReader(files: MemoryFileStore): FileReader {
  return {
    async *readChunks(path) {
      const bytes = await files.readBytes(path);
      for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
        yield bytes.subarray(offset, offset + READ_CHUNK_BYTES);
      }
    },
  };
}
