import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n/translate';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenLayoutProps {
  title: string;
  /** Shows a back button and a smaller title. */
  onBack?: () => void;
  headerAction?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a virtualized list. It then pads itself too. */
  isScrollable?: boolean;
  /** Lifts the width limit, for a screen with its own landscape layout. */
  isFullWidth?: boolean;
  children: ReactNode;
  testID?: string;
}

export function ScreenLayout(props: ScreenLayoutProps): ReactElement {
  const { title, onBack, headerAction, footer, isScrollable = true, isFullWidth, children, testID } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const columnStyle = !isFullWidth && styles.column;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer the content scrolls under the home indicator, and ends clear of it.
  const contentInset = isScrollable && !footer ? bottomInset : 0;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset - contentInset,
  };

  // Android draws edge to edge and no longer resizes the window, so both platforms pad for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={[styles.header, columnStyle]}>
          {onBack && <IconButton label={translate('common.back')} icon="chevron-left" onPress={onBack} />}
          <AppText
            variant={onBack ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
            style={styles.fill}
          >
            {title}
          </AppText>
          {headerAction ? <View style={styles.headerAction}>{headerAction}</View> : null}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, columnStyle, { paddingBottom: SPACE.md + contentInset }]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, columnStyle]}>{children}</View>
        )}
        {footer ? <View style={[styles.footer, columnStyle]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: CONTROL_HEIGHT.touchTarget + 2 * SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  headerAction: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  content: { flexGrow: 1, paddingHorizontal: SPACE.lg, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md, gap: SPACE.sm },
}));
