import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { getExportFormat } from '../../../lib/package/fileNames';
import type { DirectoryListing, ExportDirectory } from '../../exportDirectory';
import { prepareDestination, resolveFile } from '../deviceFileStore';

/** Android's provider of local storage. Its document ids are `<volume>:<path>`; those of others are opaque. */
const LOCAL_STORAGE_URI_PATTERN = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)/;

function getDisplayPath(directoryUri: string): string | null {
  const documentId = LOCAL_STORAGE_URI_PATTERN.exec(directoryUri)?.[1];
  return documentId ? decodeURIComponent(documentId).replace(/^[^:]*:/, '') || null : null;
}

function listDirectory(directoryUri: string): DirectoryListing | null {
  const directory = new Directory(directoryUri);
  if (!directory.exists) return null;
  const displayPath = getDisplayPath(directoryUri);
  const entries = directory.list();
  // `name` is read from the URI. `info` asks the provider, but also walks the whole tree, so it comes second.
  const hasOpaqueIds = directoryUri.startsWith('content:') && displayPath === null;
  const names = hasOpaqueIds ? (directory.info().files ?? []) : entries.map(({ name }) => name);
  const files = entries.flatMap((entry, index) => {
    const name = names[index] ?? entry.name;
    if (entry instanceof Directory || getExportFormat(name) === null) return [];
    return [{ uri: entry.uri, name, sizeBytes: entry.size, modifiedAtMs: entry.lastModified }];
  });
  return { displayPath, files };
}

const isPickerCancellation = (error: unknown): boolean =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';

export function createDeviceExportDirectory(): ExportDirectory {
  return {
    // Finder lists the root of Documents, and drops files there, but cannot open a subdirectory.
    fixedUri: Platform.OS === 'ios' ? Paths.document.uri : null,
    async pickDirectory() {
      try {
        return (await Directory.pickDirectoryAsync()).uri;
      } catch (error) {
        if (isPickerCancellation(error)) return null;
        throw error;
      }
    },
    listDirectory: async (directoryUri) => listDirectory(directoryUri),
    async addFile(directoryUri, source) {
      const file = resolveFile(source);
      const { name } = file;
      const findAddedFile = () => listDirectory(directoryUri)?.files.find((listed) => listed.name === name);
      if (findAddedFile()) throw new Error(`directory already holds ${name}`);
      try {
        // The destination is the directory: Android cannot write onto a document that does not exist yet.
        await file.move(new Directory(directoryUri));
      } catch (error) {
        // On Android the move is a copy, which can stop halfway.
        const partialFile = findAddedFile();
        if (partialFile) new File(partialFile.uri).delete();
        throw error;
      }
    },
    copyFile: async (fileUri, destination) => new File(fileUri).copy(prepareDestination(destination)),
  };
}
