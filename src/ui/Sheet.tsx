import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useCallback, useEffect, type ReactElement, type ReactNode } from 'react';
import { BackHandler, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { translate } from '../i18n/translate';
import { MAX_CONTENT_WIDTH, RADIUS, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSheetPresentation } from './useSheetPresentation';
import { useIsShortWindow } from './windowSizeHooks';

/** Of the height below the status bar. A short window has none to spare. */
const MAX_HEIGHT_FRACTION = { regular: 0.9, short: 0.98 };

export const InsideSheetContext = createContext(false);

interface SheetProps {
  isOpen: boolean;
  /** The user asks to close the sheet. Set `isOpen` to false in response. */
  onClose: () => void;
  /** The sheet has left the screen. Navigate or unmount it here, not in `onClose`. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  /** False when the user must choose one of the sheet's actions. */
  isDismissible?: boolean;
  children: ReactNode;
  testID?: string;
}

/** Its content renders in a portal under the app's providers, so a screen's own contexts do not reach it. */
export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  isDismissible = true,
  children,
  testID,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const presentationProps = useSheetPresentation(isOpen, onClose, onClosed);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const maxHeightFraction = MAX_HEIGHT_FRACTION[useIsShortWindow() ? 'short' : 'regular'];

  useEffect(() => {
    if (!isOpen) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, isDismissible, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  return (
    <BottomSheetModal
      {...presentationProps}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      stackBehavior="push"
      enablePanDownToClose={isDismissible}
      // Dragging the content would compete with the hold and scrub gestures inside it.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      maxDynamicContentSize={(height - insets.top) * maxHeightFraction}
      backdropComponent={renderBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      style={{ marginHorizontal: Math.max((width - MAX_CONTENT_WIDTH) / 2, insets.left, insets.right) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          testID={testID}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="caption" color="mutedText">
                  {subtitle}
                </AppText>
              )}
            </View>
            {isDismissible && <IconButton label={translate('common.close')} icon="close" onPress={onClose} />}
          </View>
          <InsideSheetContext.Provider value>{children}</InsideSheetContext.Provider>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    backgroundColor: colors.surface,
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { paddingHorizontal: SPACE.lg, gap: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md },
  titles: { flex: 1, alignSelf: 'center' },
}));
