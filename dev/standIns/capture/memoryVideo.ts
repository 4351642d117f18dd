import type { FilePath } from '../../../src/lib/model/filePath';
import { eraseVideoMetadata, type RandomAccessFile } from '../../../src/lib/waypoints/videoMetadata';
import type { MemoryFileStore } from '../memoryFileStore';

/** Writes change `content` in place. */
export function openMemoryFile(content: Uint8Array): RandomAccessFile {
  return {
    sizeBytes: content.length,
    readBytes: (offset, byteCount) => content.slice(offset, offset + byteCount),
    writeBytes: (offset, bytes) => content.set(bytes, offset),
  };
}

export async function eraseMemoryVideoMetadata(files: MemoryFileStore, videoPath: FilePath): Promise<void> {
  const content = await files.readBytes(videoPath);
  eraseVideoMetadata(openMemoryFile(content));
  await files.writeBytes(videoPath, content);
}
