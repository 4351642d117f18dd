import type { ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { getExportFormat } from '../../lib/package/fileNames';
import type { DirectoryFile } from '../../services/exportDirectory';
import { IconSummary } from './IconSummary';

export function FileSummary({
  file: { name, sizeBytes, modifiedAtMs },
}: {
  file: DirectoryFile;
}): ReactElement {
  const { formatDate, services } = useRuntime();
  const size = formatFileSize(sizeBytes);
  const date =
    modifiedAtMs && formatDate(modifiedAtMs, services.clock.getUtcOffsetMinutes(modifiedAtMs), 'shortDate');
  return (
    <IconSummary
      icon={getExportFormat(name) === 'gpx' ? 'map-marker-path' : 'folder-zip-outline'}
      title={name}
      detail={date ? translate('packages.fileDetails', { size, date }) : size}
    />
  );
}
