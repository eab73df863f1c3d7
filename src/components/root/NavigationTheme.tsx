import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren } from 'react';

import { useTheme } from '@/design';

/** Applies the app's theme to the navigators, the status bar and the window behind them. */
export function NavigationTheme({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const { background } = colors;
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background } }),
    [background, isDark],
  );

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
