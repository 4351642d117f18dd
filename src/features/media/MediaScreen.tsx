import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEDIA_BACKGROUND } from '../../theme/palettes';
import { ThemeProvider } from '../../theme/theme';
import { useIsLandscape } from '../../ui/windowSizeHooks';
import { MEDIA_THEME } from './mediaTheme';

/** A black, full-bleed screen in the dark theme. Render sheets beside it, as they keep the app's theme. */
export function MediaScreen({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeProvider value={MEDIA_THEME}>
      <StatusBar style="light" hidden={useIsLandscape()} />
      <View style={styles.screen}>{children}</View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', overflow: 'hidden', backgroundColor: MEDIA_BACKGROUND },
});
