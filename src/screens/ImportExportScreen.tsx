import type { ReactElement } from 'react';

import { ComputerGuide } from '../features/packages/ComputerGuide';
import { DirectorySection } from '../features/packages/DirectorySection';
import { ExportRows } from '../features/packages/ExportRows';
import { ImportCard } from '../features/packages/ImportCard';
import { ImportSheet } from '../features/packages/ImportSheet';
import { usePackageImport } from '../features/packages/usePackageImport';
import { translate } from '../i18n/translate';
import type { RouteProps } from '../navigation/routes';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SectionHeading } from '../ui/SectionHeading';

export function ImportExportScreen({ navigation }: RouteProps<'ImportExport'>): ReactElement {
  const packageImport = usePackageImport();
  return (
    <ScreenLayout title={translate('packages.title')} onBack={() => navigation.goBack()}>
      <ImportCard packageImport={packageImport} />
      <ExportRows />
      <DirectorySection onImport={packageImport.importDirectoryFile} />
      <SectionHeading title={translate('packages.computer.heading')} />
      <ComputerGuide />
      <ImportSheet packageImport={packageImport} />
    </ScreenLayout>
  );
}
