import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

const IsDarkThemeContext = createContext(false);

/** Holds the app's one subscription to the system theme, so that every component changes together. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDarkTheme = useColorScheme() === 'dark';
  return <IsDarkThemeContext value={isDarkTheme}>{children}</IsDarkThemeContext>;
}

export function useIsDarkTheme(): boolean {
  return use(IsDarkThemeContext);
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
