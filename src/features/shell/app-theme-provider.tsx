import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '../../ui/theme';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { background } = theme.colors;
  const navigationTheme = useMemo(() => {
    const base = theme.dark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [theme.dark, background]);

  // The root view shows during rotation and overscroll.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return (
    <ThemeProvider theme={theme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style="auto" />
        <View style={{ flex: 1, backgroundColor: background }}>{children}</View>
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
