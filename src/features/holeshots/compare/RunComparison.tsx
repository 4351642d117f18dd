import { useCallback, type ReactElement } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { compareRuns, isCloseFinish, sortFastestFirst } from '../../../lib/holeshot/comparison';
import { findKeyMilestoneSpeed, getTargetKey } from '../../../lib/holeshot/target';
import type { HoleshotWithSamples } from '../../../lib/model/holeshot';
import { Notice } from '../../../ui/Notice';
import { RetryPanel } from '../../../ui/RetryViews';
import { LoadingPanel } from '../../../ui/StatusPanel';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { formatRoundSpeed } from '../holeshotText';
import { CompareChart } from './CompareChart';
import { ComparedRunCard } from './ComparedRunCard';
import { SplitTable } from './SplitTable';

function LoadedComparison({ runs }: { runs: readonly HoleshotWithSamples[] }): ReactElement {
  const unit = useSetting('units');
  const { milestoneRows, targetRow } = compareRuns(runs, unit);
  const keySpeedMps = findKeyMilestoneSpeed(targetRow.speedMps, unit);
  const keyRow = milestoneRows.find(({ speedMps }) => speedMps === keySpeedMps);
  const hasMixedTargets = new Set(runs.map(({ holeshot }) => getTargetKey(holeshot.targetSpeedMps))).size > 1;

  return (
    <>
      <CompareChart runs={runs} />
      {hasMixedTargets && (
        <Notice
          tone="info"
          icon="information-outline"
          message={translate('holeshots.compare.mixedTargets', {
            speed: formatRoundSpeed(targetRow.speedMps, unit),
          })}
        />
      )}
      {runs.map(({ holeshot }, index) => (
        <ComparedRunCard
          key={holeshot.id}
          holeshot={holeshot}
          runIndex={index}
          targetRow={targetRow}
          keyRow={keyRow}
        />
      ))}
      {isCloseFinish(targetRow) && (
        <Notice tone="info" icon="approximately-equal" message={translate('holeshots.compare.closeFinish')} />
      )}
      <SplitTable rows={[...milestoneRows, targetRow]} names={runs.map(({ holeshot }) => holeshot.name)} />
    </>
  );
}

export function RunComparison({ holeshotIds }: { holeshotIds: readonly string[] }): ReactElement {
  const { holeshots } = useRuntime();
  const runs = useAsyncValue(
    useCallback(async () => {
      const loadedRuns = await Promise.all(holeshotIds.map(holeshots.readHoleshot));
      return sortFastestFirst(loadedRuns);
    }, [holeshots, holeshotIds]),
  );
  if (runs.status === 'loading') return <LoadingPanel />;
  return runs.status === 'failed' ? (
    <RetryPanel
      title={translate('holeshots.result.loadFailedTitle')}
      message={translate('holeshots.result.loadFailedMessage')}
      onRetry={runs.retry}
    />
  ) : (
    <LoadedComparison runs={runs.value} />
  );
}
