import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { palette, typeface } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: typeface.semibold, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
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
    elevation: { ...MD3LightTheme.colors.elevation, level3: palette.card },
  },
};
