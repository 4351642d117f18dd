import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';

export function SectionHeading({ title, action }: { title: string; action?: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.accentBar} />
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  accentBar: { width: 4, height: 22, backgroundColor: colors.primary },
  title: { flex: 1 },
}));
