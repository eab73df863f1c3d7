import { StyleSheet, useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

export function useTheme(): Theme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return scheme === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
