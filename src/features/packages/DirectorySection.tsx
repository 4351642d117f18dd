import { useState, type ReactElement } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { DirectoryFile } from '../../services/exportDirectory';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { LoadingPanel } from '../../ui/StatusPanel';
import { useFailureToast } from '../../ui/useFailureToast';
import { DirectoryFileRow } from './DirectoryFileRow';
import { DirectoryLocation } from './DirectoryLocation';
import { IconSummary } from './IconSummary';
import { useExportDirectory } from './useExportDirectory';

/** Keeps the computer instructions below the list within reach. */
const INITIAL_ROW_COUNT = 5;
const ROWS_PER_PAGE = 25;

interface FileListProps {
  files: readonly DirectoryFile[];
  onImport: (file: DirectoryFile) => void;
}

function FileList({ files, onImport }: FileListProps): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (files.length === 0) {
    return (
      <Card>
        <IconSummary
          icon="folder-open-outline"
          title={translate('packages.directory.emptyTitle')}
          detail={translate('packages.directory.empty')}
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {files.slice(0, rowCount).map((file) => (
        <DirectoryFileRow key={file.uri} file={file} onImport={onImport} />
      ))}
      {files.length > rowCount && (
        <Button
          label={translate('packages.directory.showOlder', { count: files.length - rowCount })}
          variant="link"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </RowGroup>
  );
}

export function DirectorySection({ onImport }: Pick<FileListProps, 'onImport'>): ReactElement {
  const { packages } = useRuntime();
  const view = useExportDirectory();
  const { directory, isChoosable } = view;
  const showFailure = useFailureToast('packages.directory.changeFailed');
  const chooseDirectory = (): void => void packages.chooseDirectory().catch(showFailure);

  return (
    <>
      <SectionHeading
        title={translate('packages.directory.heading')}
        action={
          isChoosable &&
          directory.status === 'ready' && (
            <Button
              label={translate('packages.directory.change')}
              variant="link"
              size="compact"
              onPress={chooseDirectory}
            />
          )
        }
      />
      <DirectoryLocation view={view}>
        {isChoosable ? (
          <Button label={translate('packages.directory.choose')} size="compact" onPress={chooseDirectory} />
        ) : (
          <Button
            label={translate('common.retry')}
            size="compact"
            onPress={() => void packages.refreshDirectory()}
          />
        )}
      </DirectoryLocation>
      {directory.status === 'loading' && <LoadingPanel />}
      {directory.status === 'ready' && <FileList files={directory.files} onImport={onImport} />}
    </>
  );
}
