import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import type { ThemeName } from '../lib/model/settings';
import { PALETTES, SPEED_RAMPS, type Palette, type SpeedRamp } from './palettes';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Palette;
  speedRamp: SpeedRamp;
}

function createTheme(name: ThemeName): Theme {
  return { name, isDark: name === 'contrast-dark', colors: PALETTES[name], speedRamp: SPEED_RAMPS[name] };
}

export const THEMES: Record<ThemeName, Theme> = {
  'contrast-light': createTheme('contrast-light'),
  'contrast-dark': createTheme('contrast-dark'),
};

const ThemeContext = createContext(THEMES['contrast-light']);

export const ThemeProvider = ThemeContext.Provider;

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that depends on the palette. The sheet is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  return function useStyles() {
    const { name, colors } = useTheme();
    return (stylesByTheme[name] ??= StyleSheet.create(buildStyles(colors)));
  };
}
