import type { ReactElement } from 'react';

import { useTrip } from '../../hooks/useTrip';
import { translate } from '../../i18n/translate';
import type { ImportResult } from '../../store/packages/importArchive';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { TripSummaryCard } from '../trips/TripSummaryCard';
import { describePackageError } from './describePackageError';
import { IconSummary } from './IconSummary';
import { SuccessBadge } from './SuccessBadge';
import { TaskProgress } from './TaskProgress';
import type { PackageImport } from './usePackageImport';

function ImportSummary({ result }: { result: ImportResult }): ReactElement {
  const { type, id, name, isCopy, missingMediaCount } = result;
  const trip = useTrip(id);
  return (
    <>
      <SuccessBadge label={translate(`packages.import.succeeded.${type}`)} />
      {type === 'trip' && trip ? (
        <TripSummaryCard trip={trip} />
      ) : (
        <Card>
          <IconSummary
            icon="timer-outline"
            title={name}
            detail={translate('packages.import.holeshotLocation')}
          />
        </Card>
      )}
      {isCopy && <Notice tone="info" icon="content-copy" message={translate('packages.import.copy')} />}
      {missingMediaCount > 0 && (
        <Notice
          tone="fair"
          icon="image-off-outline"
          message={translate('packages.import.missingMedia', { count: missingMediaCount })}
        />
      )}
    </>
  );
}

export function ImportSheet({ packageImport }: { packageImport: PackageImport }): ReactElement {
  const { state, fileName, isSheetOpen, closeSheet, handleSheetClosed } = packageImport;
  return (
    <Sheet
      isOpen={isSheetOpen}
      isDismissible={state.status !== 'running'}
      title={translate('packages.import.action')}
      subtitle={fileName}
      onClose={closeSheet}
      onClosed={handleSheetClosed}
      testID="import.sheet"
    >
      {state.status === 'running' && (
        <TaskProgress
          label={translate('packages.import.progress')}
          fraction={state.fraction}
          onCancel={packageImport.cancelImport}
        />
      )}
      {state.status === 'succeeded' && (
        <>
          <ImportSummary result={state.result} />
          <ButtonRow>
            <Button
              label={translate(`packages.import.open.${state.result.type}`)}
              variant="primary"
              onPress={() => packageImport.openImported(state.result)}
            />
            <Button label={translate('common.done')} onPress={closeSheet} />
          </ButtonRow>
        </>
      )}
      {state.status === 'failed' && (
        <>
          <Notice tone="poor" icon="alert-circle-outline" {...describePackageError(state.error, 'import')} />
          <Button
            label={translate('packages.import.chooseAnother')}
            icon="folder-open-outline"
            variant="primary"
            onPress={packageImport.importPickedFile}
          />
        </>
      )}
    </Sheet>
  );
}
