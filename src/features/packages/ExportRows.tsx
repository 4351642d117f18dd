import { useState, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { PackageSubject } from '../../store/packages/packageContext';
import { ActionRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ExportSheet } from './ExportSheet';
import { SUBJECT_ICONS, SubjectPickerSheet } from './SubjectPickerSheet';

const SUBJECT_TYPES = ['trip', 'holeshot'] as const;

/** Leads from the choice of a trip or holeshot to its export. */
export function ExportRows(): ReactElement {
  const [pickerType, setPickerType] = useState<PackageSubject['type'] | null>(null);
  const [subject, setSubject] = useState<PackageSubject | null>(null);

  function handlePickerClosed(pickedSubject: PackageSubject | null): void {
    setPickerType(null);
    setSubject(pickedSubject);
  }

  return (
    <>
      <RowGroup>
        {SUBJECT_TYPES.map((type) => (
          <ActionRow
            key={type}
            icon={SUBJECT_ICONS[type]}
            title={translate(`packages.export.choose.${type}`)}
            hint={translate(`packages.export.chooseHint.${type}`)}
            onPress={() => setPickerType(type)}
          />
        ))}
      </RowGroup>
      {pickerType && <SubjectPickerSheet type={pickerType} onClosed={handlePickerClosed} />}
      {subject && <ExportSheet subject={subject} onClosed={() => setSubject(null)} />}
    </>
  );
}
