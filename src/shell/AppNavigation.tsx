import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { UnsavedHoleshotPrompt } from '../features/holeshots/UnsavedHoleshotPrompt';
import { RecordingPrompts } from '../features/recording/RecordingPrompts';
import { WaypointNotices } from '../features/waypoints/WaypointNotices';
import { StackNavigator } from '../navigation/StackNavigator';
import { useTheme, type Theme } from '../theme/theme';
import { SheetHost } from '../ui/SheetHost';
import { ToastHost } from '../ui/ToastHost';

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, poor } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: poor },
  };
}

export function AppNavigation({ initialState }: { initialState?: InitialState }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState} onReady={() => setIsReady(true)}>
      <ToastHost>
        <SheetHost>
          <StackNavigator />
          {isReady && (
            <>
              <RecordingPrompts />
              <WaypointNotices />
              <UnsavedHoleshotPrompt />
            </>
          )}
        </SheetHost>
      </ToastHost>
    </NavigationContainer>
  );
}
