import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { computeMilestones } from '../../../lib/holeshot/milestones';
import type { Holeshot } from '../../../lib/model/holeshot';
import { AppText } from '../../../ui/AppText';
import { Notice } from '../../../ui/Notice';
import { RetryNotice } from '../../../ui/RetryViews';
import { LoadingPanel } from '../../../ui/StatusPanel';
import { useAsyncValue } from '../../../ui/useAsyncValue';
import { MilestoneCard } from './MilestoneCard';
import { ResultCharts } from './ResultCharts';
import { ResultSummary } from './ResultSummary';

interface ResultAnalysisProps {
  holeshot: Holeshot;
  isSaved: boolean;
  /** Shown between the figures and the charts. */
  children: ReactNode;
}

/** The figures of one run, which show at once, and its charts, which wait for the samples. */
export function ResultAnalysis({ holeshot, isSaved, children }: ResultAnalysisProps): ReactElement {
  const { holeshots } = useRuntime();
  const unit = useSetting('units');
  const run = useAsyncValue(useCallback(() => holeshots.readHoleshot(holeshot.id), [holeshots, holeshot.id]));
  const milestones = run.status === 'ready' ? computeMilestones(run.value, unit) : holeshot.milestones;

  return (
    <>
      <ResultSummary holeshot={holeshot} isSaved={isSaved} milestones={milestones} />
      {holeshot.isApproximate && (
        <Notice
          tone="fair"
          icon="approximately-equal"
          title={translate('holeshots.approximate')}
          message={translate('holeshots.result.approximateMessage')}
        />
      )}
      {children}
      {run.status === 'loading' && <LoadingPanel />}
      {run.status === 'failed' && (
        <RetryNotice
          title={translate('holeshots.result.loadFailedTitle')}
          message={translate('holeshots.result.loadFailedMessage')}
          onRetry={run.retry}
        />
      )}
      {run.status === 'ready' && (
        <>
          <ResultCharts samples={run.value.samples} milestones={milestones} />
          {milestones.length > 0 && <MilestoneCard milestones={milestones} />}
        </>
      )}
      <AppText variant="caption" color="mutedText">
        {translate(`holeshots.result.method.${holeshot.method}`)}
      </AppText>
    </>
  );
}
