import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../fileSharer';
import { resolveFile } from './deviceFileStore';

export const deviceFileSharer: FileSharer = {
  shareFile: (path, mimeType) => shareAsync(resolveFile(path).uri, { mimeType }),
};
