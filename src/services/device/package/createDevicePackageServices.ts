import type { PackageServices } from '../../packageServices';
import { createDeviceExportDirectory } from './createDeviceExportDirectory';
import { deviceArchiver } from './deviceArchiver';
import { deviceDocumentPicker } from './deviceDocumentPicker';
import { deviceFileReader } from './deviceFileReader';

export function createDevicePackageServices(): PackageServices {
  return {
    archiver: deviceArchiver,
    documentPicker: deviceDocumentPicker,
    exportDirectory: createDeviceExportDirectory(),
    fileReader: deviceFileReader,
  };
}
