import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { getExportFormat } from '../../lib/package/fileNames';
import type { DirectoryFile } from '../../services/exportDirectory';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../../ui/IconButton';
import { FileSummary } from './FileSummary';
import { useShareFile } from './useShareFile';

/** Below this width for the name, the buttons move to their own line. */
const MIN_SUMMARY_WIDTH = 190;

interface DirectoryFileRowProps {
  file: DirectoryFile;
  onImport: (file: DirectoryFile) => void;
}

export function DirectoryFileRow({ file, onImport }: DirectoryFileRowProps): ReactElement {
  const { isSharing, shareFile } = useShareFile(file);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <FileSummary file={file} />
      </View>
      <View style={styles.actions}>
        {getExportFormat(file.name) === 'zip' && (
          <IconButton
            label={translate('packages.import.importFile', { name: file.name })}
            icon="tray-arrow-down"
            onPress={() => onImport(file)}
          />
        )}
        <IconButton
          label={translate('packages.share.shareFile', { name: file.name })}
          icon="share-variant-outline"
          isDisabled={isSharing}
          onPress={shareFile}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SUMMARY_WIDTH },
  actions: { flexDirection: 'row', gap: SPACE.sm },
});
