import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
  testID?: string;
}

/** An inline explanation or error that stays until its cause is gone. */
export function Notice({ tone, icon, title, message, children, testID }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View
      testID={testID}
      role={tone === 'poor' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.row}>
        <Icon name={icon} color={content} size={22} />
        <View style={styles.text}>
          {title !== undefined && (
            <AppText variant="bodyStrong" color={content}>
              {title}
            </AppText>
          )}
          <AppText variant={title === undefined ? 'body' : 'caption'}>{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.card, padding: SPACE.md, gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.sm },
  text: { flex: 1, gap: 2 },
});
