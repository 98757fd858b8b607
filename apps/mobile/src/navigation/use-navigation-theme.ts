import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useColors, useIsDarkTheme } from '@wardroom/design';
import { useMemo } from 'react';

/** Gives native transitions the app's background, so that no white frame shows in the dark theme. */
export function useNavigationTheme(): Theme {
  const { background, surface } = useColors();
  const dark = useIsDarkTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background, card: surface },
    }),
    [dark, background, surface],
  );
}
