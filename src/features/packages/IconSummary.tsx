import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { AppText } from '../../ui/AppText';
import { Icon, type IconName } from '../../ui/Icon';

export const TILE_SIZE = 48;

interface IconSummaryProps {
  icon: IconName;
  title: string;
  detail: string;
}

/** An icon on a tinted tile, beside a title and its detail. */
export function IconSummary({ icon, title, detail }: IconSummaryProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.tile, { backgroundColor: colors.tint }]}>
        <Icon name={icon} size={26} color="primary" />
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
