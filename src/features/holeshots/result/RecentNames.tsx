import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { translate } from '../../../i18n/translate';
import { RADIUS, SPACE } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { PressableSurface } from '../../../ui/PressableSurface';
import { isDefaultRunName } from '../defaultRunName';
import { useSavedHoleshots } from '../useHoleshots';

const MAX_NAME_COUNT = 5;

/** The names last given to runs, so that a repeat with the same setup needs no typing. */
export function RecentNames({ onSelect }: { onSelect: (name: string) => void }): ReactElement | null {
  const styles = useStyles();
  const givenNames = useSavedHoleshots()
    .map(({ name }) => name)
    .filter((name) => !isDefaultRunName(name));
  const names = [...new Set(givenNames)].slice(0, MAX_NAME_COUNT);
  if (names.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {names.map((name) => (
        <PressableSurface
          key={name}
          label={translate('holeshots.result.useName', { name })}
          onPress={() => onSelect(name)}
          style={styles.chip}
        >
          <AppText variant="captionStrong" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {name}
          </AppText>
        </PressableSurface>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { marginHorizontal: -SPACE.lg },
  row: { paddingHorizontal: SPACE.lg, gap: SPACE.sm },
  chip: {
    maxWidth: 240,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
}));
