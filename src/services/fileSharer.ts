import type { FilePath } from '../lib/model/filePath';

export interface FileSharer {
  /** Opens the system share sheet. Resolves whether or not the user shares. */
  shareFile(path: FilePath, mimeType: string): Promise<void>;
}
