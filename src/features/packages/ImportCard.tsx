import type { ReactElement } from 'react';

import { translate } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconSummary } from './IconSummary';
import type { PackageImport } from './usePackageImport';

export function ImportCard({ packageImport }: { packageImport: PackageImport }): ReactElement {
  return (
    <Card>
      <IconSummary
        icon="tray-arrow-down"
        title={translate('packages.import.heading')}
        detail={translate('packages.import.description')}
      />
      <Button
        label={translate('packages.import.chooseFile')}
        icon="folder-open-outline"
        variant="primary"
        isBusy={packageImport.state.status === 'running'}
        onPress={packageImport.importPickedFile}
      />
    </Card>
  );
}
