import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { groups } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { useRuntime } from '../../../hooks/useRuntime';
import { useSetting } from '../../../hooks/useSetting';
import { translate } from '../../../i18n/translate';
import { findBestRuns, MAX_COMPARED_RUN_COUNT } from '../../../lib/holeshot/comparison';
import { getTargetKey } from '../../../lib/holeshot/target';
import { shiftToLocalTime } from '../../../lib/time/localTime';
import type { HoleshotRecord } from '../../../storage/holeshotRepository';
import { SPACE } from '../../../theme/metrics';
import { SectionHeading } from '../../../ui/SectionHeading';
import { StatusPanel } from '../../../ui/StatusPanel';
import { formatRoundSpeed } from '../holeshotText';
import { useSavedRecords, useTargetSpeedMps } from '../useHoleshots';
import { HoleshotNotices } from './HoleshotNotices';
import { HoleshotRow } from './HoleshotRow';
import { Sparkline } from './Sparkline';
import type { CompareSelection } from './useCompareSelection';

/** The shape of a launch: the jump, the hump, then on plane. */
const ILLUSTRATION_SPEEDS = [0, 0.24, 0.4, 0.5, 0.66, 0.86, 1];

function getLocalDayIndex({ holeshot }: HoleshotRecord): number {
  return Math.floor(
    shiftToLocalTime(holeshot.startedAt, holeshot.utcOffsetMinutes).getTime() / millisecondsInDay,
  );
}

function EmptyList(): ReactElement {
  const targetSpeed = formatRoundSpeed(useTargetSpeedMps(), useSetting('units'));
  return (
    <StatusPanel
      illustration={<Sparkline speedsMps={ILLUSTRATION_SPEEDS} targetSpeedMps={1} width={200} height={120} />}
      title={translate('holeshots.list.emptyTitle')}
      message={translate('holeshots.list.emptyMessage', { targetSpeed })}
    />
  );
}

/** The saved runs by day, newest first. */
export function HoleshotList({ selection }: { selection: CompareSelection }): ReactElement {
  const { selectedIds, toggleRun } = selection;
  const { formatDate } = useRuntime();
  const navigation = useNavigation();
  const records = useSavedRecords();
  const listRef = useRef<SectionList<HoleshotRecord, { dayIndex: number }>>(null);
  const newestId = records[0]?.holeshot.id;

  const sections = useMemo(
    () =>
      groups(records, getLocalDayIndex).map(([dayIndex, data]) => ({
        key: String(dayIndex),
        dayIndex,
        data,
      })),
    [records],
  );
  const bestRuns = useMemo(() => findBestRuns(records.map(({ holeshot }) => holeshot)), [records]);
  const openRun = useCallback(
    (holeshotId: string) => navigation.navigate('HoleshotResult', { holeshotId }),
    [navigation],
  );

  useScrollToTop(listRef);
  // Brings a run that was just saved into view.
  useEffect(() => listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false }), [newestId]);

  function renderRow({ item: record }: { item: HoleshotRecord }): ReactElement {
    const isSelected = selectedIds?.includes(record.holeshot.id) ?? null;
    return (
      <HoleshotRow
        record={record}
        bestRun={bestRuns.get(getTargetKey(record.holeshot.targetSpeedMps))}
        isSelected={isSelected}
        isDisabled={!isSelected && selectedIds?.length === MAX_COMPARED_RUN_COUNT}
        onPress={selectedIds ? toggleRun : openRun}
      />
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      keyExtractor={({ holeshot }) => holeshot.id}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <SectionHeading title={formatDate(section.dayIndex * millisecondsInDay, 0, 'fullDate')} />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={HoleshotNotices}
      ListEmptyComponent={EmptyList}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xs, gap: SPACE.sm },
});
