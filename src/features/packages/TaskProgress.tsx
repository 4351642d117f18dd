import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { SPACE } from '../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

interface TaskProgressProps {
  label: string;
  /** In [0, 1]. */
  fraction: number;
  detail?: string;
  /** Shows a Cancel button. */
  onCancel?: () => void;
}

export function TaskProgress({ label, fraction, detail, onCancel }: TaskProgressProps): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.heading}>
        <AppText variant="section" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="figureMd" maxFontSizeMultiplier={1} aria-hidden>
          {translate('packages.percent', { percent: Math.round(fraction * 100) })}
        </AppText>
      </View>
      <ProgressBar label={label} fraction={fraction} />
      {detail !== undefined && (
        <AppText variant="caption" color="mutedText">
          {detail}
        </AppText>
      )}
      {onCancel && <Button label={translate('common.cancel')} onPress={onCancel} style={styles.cancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch', gap: SPACE.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.md },
  label: { flexGrow: 1 },
  cancel: { marginTop: SPACE.md },
});
