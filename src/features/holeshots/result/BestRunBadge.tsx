import type { ReactElement } from 'react';

import { translate } from '../../../i18n/translate';
import { computeGapS, findBestRun } from '../../../lib/holeshot/comparison';
import type { Holeshot } from '../../../lib/model/holeshot';
import { Badge } from '../../../ui/Badge';
import { formatRunTime } from '../holeshotText';
import { useSavedHoleshots } from '../useHoleshots';

/** How a run that reached its target compares with the best other saved run to that target. */
export function BestRunBadge({ holeshot, isSaved }: { holeshot: Holeshot; isSaved: boolean }): ReactElement {
  const otherRuns = useSavedHoleshots().filter(({ id }) => id !== holeshot.id);
  const bestRun = findBestRun(otherRuns, holeshot.targetSpeedMps);
  if (!bestRun) {
    const label = translate(isSaved ? 'holeshots.result.only' : 'holeshots.result.first');
    return <Badge tone="info" icon="flag-checkered" label={label} />;
  }

  if (holeshot.isApproximate !== bestRun.isApproximate) {
    const label = translate(
      holeshot.isApproximate ? 'holeshots.result.unranked' : 'holeshots.result.onlyExact',
    );
    return <Badge tone="info" icon="timer-outline" label={label} />;
  }

  const gapS = computeGapS(holeshot.durationS, bestRun.durationS);
  const gap = formatRunTime(Math.abs(gapS));
  if (gapS > 0)
    return <Badge tone="info" icon="timer-outline" label={translate('holeshots.result.behind', { gap })} />;

  const leadLabel = translate(isSaved ? 'holeshots.result.best' : 'holeshots.result.newBest', { gap });
  return (
    <Badge
      tone="good"
      icon="trophy-outline"
      label={gapS === 0 ? translate('holeshots.result.equal') : leadLabel}
    />
  );
}
