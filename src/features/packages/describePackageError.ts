import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { PackageError } from '../../lib/package/packageError';
import { MAX_ENTRY_COUNT, MAX_MANIFEST_BYTES, MAX_POINT_COUNT } from '../../lib/package/packageLimits';

export interface ErrorText {
  title: string;
  message: string;
}

/** `outcomeText` says what became of the user's data. */
export function describeRefusal({ code, requiredBytes }: PackageError, outcomeText: string): ErrorText {
  const reason = translate(`packages.error.${code}.message`, {
    maxPointCount: MAX_POINT_COUNT.toLocaleString('en'),
    maxEntryCount: MAX_ENTRY_COUNT.toLocaleString('en'),
    maxManifestSize: formatFileSize(MAX_MANIFEST_BYTES),
    requiredSize: formatFileSize(requiredBytes),
  });
  return { title: translate(`packages.error.${code}.title`), message: `${reason} ${outcomeText}` };
}

/** Words any rejection of an import or an export, apart from a cancellation. */
export function describePackageError(error: unknown, task: 'import' | 'export'): ErrorText {
  if (error instanceof PackageError)
    return describeRefusal(error, translate(`packages.error.unchanged.${task}`));
  return {
    title: translate(`packages.error.failed.title.${task}`),
    message: translate('packages.error.failed.message'),
  };
}
