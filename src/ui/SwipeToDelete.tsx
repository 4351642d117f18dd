import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { translate } from '../i18n/translate';
import { RADIUS, SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface SwipeToDeleteProps {
  /** Asks for confirmation and never rejects. The row slides back when it resolves. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** The row must offer screen readers the same deletion as an accessibility action. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootFriction={4}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => void onDelete().then(() => swipeableRef.current?.close())}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon name="trash-can-outline" color="poor" />
          <AppText variant="captionStrong" color="poor" maxFontSizeMultiplier={1.4}>
            {translate('common.delete')}
          </AppText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { overflow: 'visible' },
  action: {
    width: 96,
    marginLeft: SPACE.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderWidth: 1.5,
    borderRadius: RADIUS.card,
    borderColor: colors.poor,
    backgroundColor: colors.poorTint,
  },
}));
