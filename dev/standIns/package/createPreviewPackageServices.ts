import { getDocumentAsync } from 'expo-document-picker';

import type { FileSharer } from '../../../src/services/fileSharer';
import type { PackageServices } from '../../../src/services/packageServices';
import type { PreviewEnvironment } from '../../preview/previewEnvironment';
import { createMemoryArchiver } from './createMemoryArchiver';
import { createMemoryExportDirectory } from './createMemoryExportDirectory';
import { createMemoryFileReader } from './createMemoryFileReader';

/** The browser's file chooser stands for the document picker, and a download for the share sheet. */
export function createPreviewPackageServices(
  environment: PreviewEnvironment,
): PackageServices & { fileSharer: FileSharer } {
  const { files } = environment;
  return {
    archiver: createMemoryArchiver(files),
    fileReader: createMemoryFileReader(files),
    exportDirectory: createMemoryExportDirectory(
      environment,
      async () => window.prompt('Android directory picker: use this folder?', 'Documents/Boat') || null,
    ),
    documentPicker: {
      async pickFile(destination) {
        const { assets } = await getDocumentAsync({ base64: false });
        const file = assets?.[0]?.file;
        if (file) await files.writeBytes(destination, new Uint8Array(await file.arrayBuffer()));
        return file?.name ?? null;
      },
    },
    fileSharer: {
      async shareFile(path) {
        const link = document.createElement('a');
        link.href = files.getUri(path);
        link.download = path.slice(path.lastIndexOf('/') + 1);
        link.click();
      },
    },
  };
}
