import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { translate } from '../../i18n/translate';
import { toSearchKey } from '../../lib/text/searchKey';
import type { PackageSubject } from '../../store/packages/packageContext';
import { AppText } from '../../ui/AppText';
import { ActionRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { RowGroup } from '../../ui/RowGroup';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';

/** A sheet's list is not virtualized, so older entries are reached by search. */
const MAX_ROW_COUNT = 20;
/** A list this short is read faster than it is searched. */
const MAX_UNSEARCHABLE_COUNT = 6;

export const SUBJECT_ICONS = { trip: 'map-marker-path', holeshot: 'timer-outline' } as const;

function useSavedEntities(type: PackageSubject['type']) {
  const runtime = useRuntime();
  const { trips } = useStore(runtime.trips.state);
  const { records } = useStore(runtime.holeshots.state);
  return type === 'trip'
    ? trips.filter(({ status }) => status === 'saved')
    : records.filter(({ isSaved }) => isSaved).map(({ holeshot }) => holeshot);
}

interface SubjectPickerSheetProps {
  type: PackageSubject['type'];
  /** `subject` is null when nothing was picked. */
  onClosed: (subject: PackageSubject | null) => void;
}

/** Opens when it mounts. Unmount it in `onClosed`. */
export function SubjectPickerSheet({ type, onClosed }: SubjectPickerSheetProps): ReactElement {
  const { formatDate } = useRuntime();
  const [isOpen, setIsOpen] = useState(true);
  const [subject, setSubject] = useState<PackageSubject | null>(null);
  const [query, setQuery] = useState('');
  const entities = useSavedEntities(type);
  const queryKey = toSearchKey(query.trim());
  const matches = entities.filter(({ name }) => toSearchKey(name).includes(queryKey));

  function pickSubject(id: string): void {
    setSubject({ type, id });
    setIsOpen(false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={translate(`packages.export.choose.${type}`)}
      onClose={() => setIsOpen(false)}
      onClosed={() => onClosed(subject)}
    >
      {entities.length > MAX_UNSEARCHABLE_COUNT && (
        <TextField
          label={translate('packages.export.search')}
          placeholder={translate('packages.export.search')}
          isLabelHidden
          icon="magnify"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Notice
          tone="info"
          icon={SUBJECT_ICONS[type]}
          message={translate(
            entities.length === 0 ? `packages.export.noneSaved.${type}` : 'packages.export.noMatch',
          )}
        />
      ) : (
        <RowGroup>
          {matches.slice(0, MAX_ROW_COUNT).map(({ id, name, startedAt, utcOffsetMinutes }) => (
            <ActionRow
              key={id}
              icon={SUBJECT_ICONS[type]}
              title={name}
              hint={`${formatDate(startedAt, utcOffsetMinutes, 'fullDate')}, ${formatDate(startedAt, utcOffsetMinutes, 'time')}`}
              onPress={() => pickSubject(id)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > MAX_ROW_COUNT && (
        <AppText variant="caption" color="mutedText" isCentered>
          {translate('packages.export.moreMatches', {
            shownCount: MAX_ROW_COUNT,
            totalCount: matches.length,
          })}
        </AppText>
      )}
    </Sheet>
  );
}
