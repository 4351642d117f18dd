import type { PackageServices } from '../../../src/services/packageServices';
import type { HeadlessEnvironment } from '../headlessEnvironment';
import { createMemoryArchiver } from './createMemoryArchiver';
import { createMemoryExportDirectory, type MemoryExportDirectory } from './createMemoryExportDirectory';
import { createMemoryFileReader } from './createMemoryFileReader';

/** What the user chooses when a picker opens. Null cancels. */
interface PickerChoices {
  document: { name: string; bytes: Uint8Array<ArrayBuffer> } | null;
  directory: string | null;
}

export interface HeadlessPackageServices extends PackageServices {
  exportDirectory: MemoryExportDirectory;
  packagePickerChoices: PickerChoices;
}

export function createHeadlessPackageServices(environment: HeadlessEnvironment): HeadlessPackageServices {
  const { files } = environment;
  const choices: PickerChoices = { document: null, directory: 'Documents/Boat' };
  return {
    packagePickerChoices: choices,
    archiver: createMemoryArchiver(files),
    fileReader: createMemoryFileReader(files),
    exportDirectory: createMemoryExportDirectory(environment, async () => choices.directory),
    documentPicker: {
      async pickFile(destination) {
        const { document } = choices;
        if (document) await files.writeBytes(destination, document.bytes);
        return document?.name ?? null;
      },
    },
  };
}
