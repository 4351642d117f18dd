import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { getExportFormat } from '../../lib/package/fileNames';
import type { DirectoryFile } from '../../services/exportDirectory';
import { SPACE } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { FileSummary } from './FileSummary';
import { TILE_SIZE } from './IconSummary';
import { useShareFile } from './useShareFile';

interface DirectoryFileRowProps {
  file: DirectoryFile;
  onImport: (file: DirectoryFile) => void;
}

export function DirectoryFileRow({ file, onImport }: DirectoryFileRowProps): ReactElement {
  const { isSharing, shareFile } = useShareFile(file);
  return (
    <View style={styles.row}>
      <FileSummary file={file} />
      <View style={styles.actions}>
        <Button
          label={translate('packages.share.shortAction')}
          aria-label={translate('packages.share.shareFile', { name: file.name })}
          icon="share-variant-outline"
          variant="link"
          size="compact"
          isBusy={isSharing}
          onPress={shareFile}
        />
        {getExportFormat(file.name) === 'zip' && (
          <Button
            label={translate('packages.import.action')}
            aria-label={translate('packages.import.importFile', { name: file.name })}
            icon="tray-arrow-down"
            variant="link"
            size="compact"
            onPress={() => onImport(file)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACE.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, marginLeft: TILE_SIZE + SPACE.md },
});
