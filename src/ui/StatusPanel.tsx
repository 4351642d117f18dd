import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { translate } from '../i18n/translate';
import { RADIUS, SPACE } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface StatusPanelProps {
  /** An icon's name, or a drawing. */
  illustration: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message?: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

/** Fills the space of missing content with what happened and what to do next. */
export function StatusPanel({
  illustration,
  tone = 'info',
  title,
  message,
  children,
}: StatusPanelProps): ReactElement {
  const { colors } = useTheme();
  const { content, fill } = TONES[tone];
  return (
    <View style={styles.panel}>
      {typeof illustration === 'string' ? (
        <View style={[styles.iconDisc, { backgroundColor: colors[fill] }]}>
          <Icon name={illustration} size={44} color={content} />
        </View>
      ) : (
        illustration
      )}
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="mutedText" isCentered>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function LoadingPanel(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.panel}>
      <ActivityIndicator size="large" color={colors.primary} aria-label={translate('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
  iconDisc: {
    width: 96,
    height: 96,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.sm },
});
