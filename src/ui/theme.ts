import { Platform } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { wheel: 4, control: 10, card: 16, sheet: 24 };
export const TOUCH_TARGET = 48;
export const NARROW_CONTENT_WIDTH = 640;
export const WIDE_CONTENT_WIDTH = 1200;

export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, system-ui, sans-serif',
  ios: 'System',
  default: 'sans-serif',
});

const SEMIBOLD = { fontFamily: FONT_FAMILY, fontWeight: '600', letterSpacing: 0 } as const;
const REGULAR = { fontFamily: FONT_FAMILY, letterSpacing: 0 };

const fonts = configureFonts({
  config: {
    headlineLarge: SEMIBOLD,
    headlineMedium: SEMIBOLD,
    headlineSmall: SEMIBOLD,
    titleLarge: SEMIBOLD,
    titleMedium: SEMIBOLD,
    titleSmall: SEMIBOLD,
    labelLarge: SEMIBOLD,
    labelMedium: SEMIBOLD,
    labelSmall: SEMIBOLD,
    bodyLarge: REGULAR,
    bodyMedium: REGULAR,
    bodySmall: REGULAR,
  },
});

const LIGHT_PALETTE = {
  background: '#f2f3f5',
  surface: '#ffffff',
  surfaceVariant: '#e6e8ec',
  onSurface: '#16191d',
  onSurfaceVariant: '#555c66',
  primary: '#20252c',
  onPrimary: '#ffffff',
  outline: '#7b838e',
  outlineVariant: '#dcdfe4',
  positive: '#17703a',
  positiveContainer: '#ddf3e4',
  warning: '#8a4b00',
  warningContainer: '#ffefd6',
  error: '#b3261e',
  errorContainer: '#fde7e5',
  wheel: '#20252c',
  onWheel: '#ffffff',
  backdrop: 'rgba(15, 17, 20, 0.45)',
};

type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#0f1114',
  surface: '#1b1e23',
  surfaceVariant: '#2a2e35',
  onSurface: '#e9ebee',
  onSurfaceVariant: '#a6adb8',
  primary: '#e9ebee',
  onPrimary: '#16191d',
  outline: '#7d8591',
  outlineVariant: '#343941',
  positive: '#7bd69a',
  positiveContainer: '#16301f',
  warning: '#ffc078',
  warningContainer: '#38280f',
  error: '#ffb4ab',
  errorContainer: '#421a17',
  wheel: '#30353d',
  onWheel: '#f4f5f7',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export type AppTheme = MD3Theme & { colors: Palette };

function createTheme(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      primaryContainer: palette.primary,
      onPrimaryContainer: palette.onPrimary,
      secondaryContainer: palette.surfaceVariant,
      onSecondaryContainer: palette.onSurface,
      inverseSurface: palette.primary,
      inverseOnSurface: palette.onPrimary,
      inversePrimary: palette.onPrimary,
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
