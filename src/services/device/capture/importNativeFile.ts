import { File } from 'expo-file-system';

import type { FilePath } from '../../../lib/model/filePath';
import { prepareDestination } from '../deviceFileStore';

/** Moves a file that a native module wrote into `directory`, so that the app holds a relative path. */
export async function importNativeFile(uri: string, directory: FilePath): Promise<FilePath> {
  const file = new File(uri);
  const path: FilePath = `${directory}/${file.name}`;
  await file.move(prepareDestination(path));
  return path;
}
