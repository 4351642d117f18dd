import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { useTrip } from '../../hooks/useTrip';
import { translate } from '../../i18n/translate';
import type { ExportFormat } from '../../lib/package/fileNames';
import type { ExportResult } from '../../store/packages/createPackageModule';
import type { PackageSubject } from '../../store/packages/packageContext';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { describePackageError } from './describePackageError';
import { DirectoryLocation } from './DirectoryLocation';
import { FileSummary } from './FileSummary';
import { FormatOptions } from './FormatOptions';
import { IconSummary } from './IconSummary';
import { SuccessBadge } from './SuccessBadge';
import { TaskProgress } from './TaskProgress';
import { useExportDirectory, type ExportDirectoryView } from './useExportDirectory';
import { usePackageTask } from './usePackageTask';
import { useShareFile } from './useShareFile';

function useSubjectName({ type, id }: PackageSubject): string | undefined {
  const tripName = useTrip(id)?.name;
  const holeshotName = useStore(
    useRuntime().holeshots.state,
    ({ records }) => records.find(({ holeshot }) => holeshot.id === id)?.holeshot.name,
  );
  return type === 'trip' ? tripName : holeshotName;
}

interface ExportSummaryProps {
  result: ExportResult;
  directoryView: ExportDirectoryView;
  onDone: () => void;
}

function ExportSummary({ result, directoryView, onDone }: ExportSummaryProps): ReactElement {
  const { file, missingMediaCount, unreadableRecordCount } = result;
  const { isSharing, shareFile } = useShareFile(file);
  return (
    <>
      <SuccessBadge label={translate('packages.export.succeeded')} />
      <Card>
        <FileSummary file={file} />
        <DirectoryLocation view={directoryView} />
      </Card>
      {missingMediaCount > 0 && (
        <Notice
          tone="fair"
          icon="image-off-outline"
          message={translate('packages.export.missingMedia', { count: missingMediaCount })}
        />
      )}
      {unreadableRecordCount > 0 && (
        <Notice tone="fair" icon="alert-outline" message={translate('packages.export.damagedRecords')} />
      )}
      <ButtonRow>
        <Button
          label={translate('packages.share.action')}
          icon="share-variant-outline"
          variant="primary"
          isBusy={isSharing}
          onPress={shareFile}
        />
        <Button label={translate('common.done')} onPress={onDone} />
      </ButtonRow>
    </>
  );
}

/** Opens when it mounts. Unmount it in `onClosed`. */
export function ExportSheet({
  subject,
  onClosed,
}: {
  subject: PackageSubject;
  onClosed: () => void;
}): ReactElement {
  const { packages } = useRuntime();
  const [isOpen, setIsOpen] = useState(true);
  const [format, setFormat] = useState<ExportFormat>('zip');
  const { state, startTask, cancelTask } = usePackageTask<ExportResult>();
  const directoryView = useExportDirectory();
  const { status: directoryStatus } = directoryView.directory;
  const needsDirectory = directoryView.isChoosable && ['unchosen', 'unavailable'].includes(directoryStatus);
  const closeSheet = (): void => setIsOpen(false);

  function startExport(): void {
    startTask(async (options) => {
      if (needsDirectory && !(await packages.chooseDirectory())) return null;
      return packages.exportFile(subject, format, options);
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      isDismissible={state.status !== 'running'}
      title={translate(`packages.export.sheetTitle.${subject.type}`)}
      subtitle={useSubjectName(subject)}
      onClose={closeSheet}
      onClosed={onClosed}
      testID="export.sheet"
    >
      {state.status === 'running' && (
        <TaskProgress
          label={translate('packages.export.progress')}
          fraction={state.fraction}
          onCancel={cancelTask}
        />
      )}
      {state.status === 'succeeded' && (
        <ExportSummary result={state.result} directoryView={directoryView} onDone={closeSheet} />
      )}
      {(state.status === 'idle' || state.status === 'failed') && (
        <>
          {state.status === 'failed' && directoryStatus !== 'unavailable' && (
            <Notice
              tone="poor"
              icon="alert-circle-outline"
              {...describePackageError(state.error, 'export')}
            />
          )}
          {subject.type === 'trip' ? (
            <FormatOptions tripId={subject.id} format={format} onChange={setFormat} />
          ) : (
            <Card>
              <IconSummary
                icon="folder-zip-outline"
                title={translate('packages.export.package')}
                detail={translate('packages.export.packageHint.holeshot')}
              />
            </Card>
          )}
          <DirectoryLocation view={directoryView} />
          <Button
            label={translate(needsDirectory ? 'packages.export.chooseAndStart' : 'packages.export.start')}
            icon="tray-arrow-up"
            variant="primary"
            isDisabled={directoryStatus === 'loading'}
            onPress={startExport}
          />
        </>
      )}
    </Sheet>
  );
}
