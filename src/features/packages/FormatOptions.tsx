import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFileSize } from '../../i18n/measurements';
import { translate } from '../../i18n/translate';
import { logError } from '../../lib/async/logError';
import type { ExportFormat } from '../../lib/package/fileNames';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { PressableSurface } from '../../ui/PressableSurface';

interface FormatOptionProps {
  title: string;
  tag: string;
  hint: string;
  isSelected: boolean;
  onSelect: () => void;
}

function FormatOption({ title, tag, hint, isSelected, onSelect }: FormatOptionProps): ReactElement {
  const styles = useStyles();
  return (
    <PressableSurface
      role="radio"
      label={title}
      accessibilityHint={`${tag}. ${hint}`}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'primary' : 'mutedText'}
      />
      <View style={styles.text}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="unit" color="mutedText">
            {tag}
          </AppText>
        </View>
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      </View>
    </PressableSurface>
  );
}

interface FormatOptionsProps {
  tripId: string;
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatOptions({ tripId, format, onChange }: FormatOptionsProps): ReactElement {
  const { packages } = useRuntime();
  const [sizeBytes, setSizeBytes] = useState<number | null>(null);
  useEffect(
    () => void packages.estimateTripPackageSize(tripId).then(setSizeBytes, logError),
    [packages, tripId],
  );

  return (
    <View role="radiogroup" aria-label={translate('packages.export.format')} style={useStyles().group}>
      <FormatOption
        title={translate('packages.export.package')}
        tag={
          sizeBytes === null
            ? '.zip'
            : translate('packages.export.estimatedSize', { size: formatFileSize(sizeBytes) })
        }
        hint={translate('packages.export.packageHint.trip')}
        isSelected={format === 'zip'}
        onSelect={() => onChange('zip')}
      />
      <FormatOption
        title={translate('packages.export.gpx')}
        tag=".gpx"
        hint={translate('packages.export.gpxHint')}
        isSelected={format === 'gpx'}
        onSelect={() => onChange('gpx')}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACE.sm },
  option: {
    flexDirection: 'row',
    gap: SPACE.md,
    padding: SPACE.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.tint },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
}));
