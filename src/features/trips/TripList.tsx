import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import type { Trip } from '../../lib/model/trip';
import { buildTripListRows, searchTrips, type TripListRow } from '../../lib/trips/tripList';
import { SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { SectionHeading } from '../../ui/SectionHeading';
import { StatusPanel } from '../../ui/StatusPanel';
import { TextField } from '../../ui/TextField';
import { TripRow } from './TripRow';

function MonthHeading({ trip }: { trip: Trip }): ReactElement {
  const { formatDate } = useRuntime();
  return <SectionHeading title={formatDate(trip.startedAt, trip.utcOffsetMinutes, 'monthYear')} />;
}

function renderRow({ item: { type, trip } }: ListRenderItemInfo<TripListRow>): ReactElement {
  return type === 'month' ? <MonthHeading trip={trip} /> : <TripRow trip={trip} />;
}

/** A search field over a virtualized list. `notice` scrolls with the rows. */
export function TripList({
  trips,
  notice,
}: {
  trips: readonly Trip[];
  notice: ReactElement | null;
}): ReactElement {
  const listRef = useRef<FlatList<TripListRow>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(() => buildTripListRows(searchTrips(trips, deferredQuery)), [trips, deferredQuery]);
  useScrollToTop(listRef);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          label={translate('trips.search.label')}
          placeholder={translate('trips.search.label')}
          isLabelHidden
          icon="magnify"
          value={query}
          onChangeText={changeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          returnKeyType="search"
        />
      </View>
      <FlatList
        ref={listRef}
        testID="trips.list"
        data={rows}
        keyExtractor={({ type, trip }) => `${type}-${trip.id}`}
        renderItem={renderRow}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={notice}
        ListEmptyComponent={
          <StatusPanel
            illustration="magnify"
            title={translate('trips.search.noMatch')}
            message={translate('trips.search.noMatchHint', { query: deferredQuery.trim() })}
          >
            <Button label={translate('trips.search.clear')} onPress={() => changeQuery('')} />
          </StatusPanel>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
    gap: SPACE.md,
  },
});
