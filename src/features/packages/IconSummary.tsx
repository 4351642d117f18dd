import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';
import { TONES, type Tone } from '../../ui/tones';

const TILE_SIZE = 48;

interface IconSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

/** An icon on a tinted tile, beside a title and its detail. */
export function IconSummary({ icon, tone = 'info', title, detail }: IconSummaryProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={26} color={content} />
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="mutedText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: RADIUS.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 2 },
});
