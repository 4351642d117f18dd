import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecordingBanner } from '../features/recording/RecordingBanner';
import { translate } from '../i18n/translate';
import { SPACE } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { PressableSurface } from '../ui/PressableSurface';
import { useIsLandscape } from '../ui/windowSizeHooks';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'speedometer',
  Trips: 'map-marker-path',
  Holeshots: 'timer-outline',
  Settings: 'cog-outline',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();

  return (
    <View>
      <RecordingBanner />
      <View
        role="tablist"
        style={[
          styles.bar,
          { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const label = translate(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'mutedText';
          return (
            <PressableSurface
              key={route.key}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(name);
              }}
              style={[styles.tab, isLandscape && styles.landscapeTab, isSelected && styles.selectedTab]}
            >
              <Icon name={TAB_ICONS[name]} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  landscapeTab: { flexDirection: 'row', gap: SPACE.sm },
  selectedTab: { borderTopColor: colors.primary },
}));
