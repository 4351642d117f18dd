import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SHARE_CODE_LENGTH } from '../../lib/share/shareCode';
import { RADIUS, SPACE } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { AppText } from '../../ui/AppText';

interface CodeTilesProps {
  code: string;
  /** `field` and `invalid` are outlined, as a text field is. */
  variant?: 'display' | 'field' | 'invalid';
  /** The tile that takes the next character. */
  activeIndex?: number;
}

/** Hidden from screen readers: the parent speaks the code. */
export function CodeTiles({ code, variant = 'display', activeIndex }: CodeTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: SHARE_CODE_LENGTH }, (_, index) => (
        <View key={index} style={[styles.tile, styles[variant], index === activeIndex && styles.active]}>
          {index < code.length && (
            <AppText variant="figureMd" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          )}
          {index >= code.length && variant === 'display' && <View style={styles.dot} />}
          {index >= code.length && index === activeIndex && <View style={styles.caret} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: 400, gap: SPACE.xs + 2 },
  tile: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.thumbnail,
    borderWidth: 1.5,
  },
  display: { backgroundColor: colors.tint, borderColor: colors.tint },
  field: { backgroundColor: colors.background, borderColor: colors.outline },
  invalid: { backgroundColor: colors.poorTint, borderColor: colors.poor },
  active: { borderColor: colors.primary, borderWidth: 3 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  caret: { width: 2, height: 28, backgroundColor: colors.primary },
}));
