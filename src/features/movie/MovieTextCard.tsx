import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { translate } from '../../i18n/translate';
import { clampValue } from '../../lib/math/clamp';
import type { TextCard } from '../../lib/movie/movieItems';
import { SPACE } from '../../theme/metrics';
import { FONT_FAMILY, TEXT_STYLES } from '../../theme/textStyles';
import { AppText } from '../../ui/AppText';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { QuoteMark } from '../media/QuoteMark';

/** The short side of the screen on which a card is set at the title size. */
const REFERENCE_SIZE = 390;

/** Set in proportion to the screen, as a television enlarges it, so a full card always fits. */
export function MovieTextCard({ card }: { card: TextCard }): ReactElement {
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const scale = clampValue(Math.min(width, height) / REFERENCE_SIZE, 0.7, 1.6);
  const fontSize = TEXT_STYLES.title.fontSize * scale;

  return (
    <View style={isLandscape && styles.row}>
      <QuoteMark size={fontSize * 1.6} />
      <View style={[styles.text, isLandscape && styles.textBesideIcon]}>
        <AppText allowFontScaling={false} style={[styles.quote, { fontSize, lineHeight: fontSize * 1.25 }]}>
          {card.text}
        </AppText>
        {card.total > 1 && (
          <AppText variant="label" color="mutedText" maxFontSizeMultiplier={1.3}>
            {translate('playback.movie.cardPosition', { number: card.number, total: card.total })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  text: { gap: SPACE.sm },
  textBesideIcon: { flex: 1 },
  quote: { fontFamily: FONT_FAMILY.semiBold },
});
