import { useState, type ComponentProps, type ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import type { PackageSubject } from '../../store/packages/packageContext';
import { Button } from '../../ui/Button';
import { ExportSheet } from './ExportSheet';

type ExportButtonProps = { subject: PackageSubject } & Pick<ComponentProps<typeof Button>, 'size' | 'style'>;

export function ExportButton({ subject, ...buttonProps }: ExportButtonProps): ReactElement {
  const [isSheetShown, setIsSheetShown] = useState(false);
  return (
    <>
      <Button
        label={translate('packages.export.action')}
        icon="tray-arrow-up"
        onPress={() => setIsSheetShown(true)}
        {...buttonProps}
      />
      {isSheetShown && <ExportSheet subject={subject} onClosed={() => setIsSheetShown(false)} />}
    </>
  );
}
