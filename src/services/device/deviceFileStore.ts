import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath } from '../../lib/model/filePath';
import type { FileStore } from '../fileStore';

function splitPath(path: FilePath): [Directory, ...string[]] {
  const [rootName, ...segments] = path.split('/');
  return [rootName === 'documents' ? Paths.document : Paths.cache, ...segments];
}

export function resolveFile(path: FilePath): File {
  return new File(...splitPath(path));
}

export function resolveDirectory(path: FilePath): Directory {
  return new Directory(...splitPath(path));
}

/** Returns the file at `path` after creating its parent directories. */
export function prepareDestination(path: FilePath): File {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function listFilePaths(directoryPath: FilePath): FilePath[] {
  const directory = resolveDirectory(directoryPath);
  if (!directory.exists) return [];
  return directory.list().flatMap((entry) => {
    const entryPath: FilePath = `${directoryPath}/${entry.name}`;
    return entry instanceof Directory ? listFilePaths(entryPath) : [entryPath];
  });
}

export const deviceFileStore: FileStore = {
  getUri: (path) => resolveFile(path).uri,
  async getSizeBytes(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  listFiles: async (directory) => listFilePaths(directory),
  readText: async (path) => resolveFile(path).text(),
  async appendText(path, text) {
    const file = prepareDestination(path);
    if (!file.exists) file.create();
    file.write(text, { append: true });
  },
  move: async (source, destination) => resolveFile(source).move(prepareDestination(destination)),
  copy: async (source, destination) => resolveFile(source).copy(prepareDestination(destination)),
  async remove(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(...splitPath(path)));
    if (exists) (isDirectory ? resolveDirectory(path) : resolveFile(path)).delete();
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
};
