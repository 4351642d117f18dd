import { FileMode } from 'expo-file-system';

import { READ_CHUNK_BYTES, type FileReader } from '../../packageServices';
import { resolveFile } from '../deviceFileStore';

export const deviceFileReader: FileReader = {
  async *readChunks(path) {
    const handle = resolveFile(path).open(FileMode.ReadOnly);
    try {
      for (;;) {
        const bytes = handle.readBytes(READ_CHUNK_BYTES);
        if (bytes.length === 0) return;
        yield bytes;
      }
    } finally {
      handle.close();
    }
  },
};
