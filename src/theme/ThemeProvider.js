import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors } from './colors';

const THEMES = {
  dark: { scheme: 'dark', colors: darkColors },
  light: { scheme: 'light', colors: lightColors },
};

const ThemeContext = createContext(THEMES.dark);

/** Nest one with a fixed `scheme` around a part that looks the same in both themes. */
export function ThemeProvider({ scheme, children }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet `buildStyles(colors)` for the current theme. */
export function createStyles(buildStyles) {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(darkColors)),
    light: StyleSheet.create(buildStyles(lightColors)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
