// Paper's Babel plugin has no short path for `MD3LightTheme` or for a type, and would bundle the whole library.
import { configureFonts, DefaultTheme } from 'react-native-paper';
import { palette, typeface } from './theme';

export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: typeface.semibold, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: palette.ink,
    onPrimary: palette.card,
    primaryContainer: palette.sage,
    onPrimaryContainer: palette.ink,
    secondaryContainer: palette.divider,
    onSecondaryContainer: palette.ink,
    background: palette.card,
    surface: palette.card,
    onSurface: palette.ink,
    surfaceVariant: palette.divider,
    onSurfaceVariant: palette.muted,
    outlineVariant: palette.divider,
    error: palette.alert,
    backdrop: palette.scrim,
    elevation: { ...DefaultTheme.colors.elevation, level3: palette.card },
  },
};
