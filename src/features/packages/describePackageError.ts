import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { PackageError } from '../../lib/package/packageError';
import { MAX_ENTRY_COUNT, MAX_MANIFEST_BYTES, MAX_POINT_COUNT } from '../../lib/package/packageLimits';

/** Words any rejection of an import or an export, apart from a cancellation. */
export function describePackageError(
  error: unknown,
  task: 'import' | 'export',
): { title: string; message: string } {
  if (!(error instanceof PackageError)) {
    return {
      title: translate(`packages.error.failed.title.${task}`),
      message: translate('packages.error.failed.message'),
    };
  }
  const reason = translate(`packages.error.${error.code}.message`, {
    maxPointCount: MAX_POINT_COUNT.toLocaleString('en'),
    maxEntryCount: MAX_ENTRY_COUNT.toLocaleString('en'),
    maxManifestSize: formatFileSize(MAX_MANIFEST_BYTES),
    requiredSize: formatFileSize(error.requiredBytes),
  });
  return {
    title: translate(`packages.error.${error.code}.title`),
    message: `${reason} ${translate(`packages.error.unchanged.${task}`)}`,
  };
}
