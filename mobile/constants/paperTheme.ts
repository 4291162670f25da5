// Paper's Babel plugin has no short path for `MD3LightTheme` or for a type, and would bundle the whole library.
import { DefaultTheme } from 'react-native-paper';
import { palette } from './theme';

/** Only what `Badge`, `ProgressLine` and `Rule` read. Another Paper part needs its colours added here. */
export const paperTheme: typeof DefaultTheme = {
  ...DefaultTheme,
  // A recycled list row would slide from another row's value, and the web animates by rendering every frame.
  animation: { scale: 0 },
  colors: {
    ...DefaultTheme.colors,
    primary: palette.progress,
    surfaceVariant: palette.divider,
    outlineVariant: palette.divider,
    error: palette.alert,
    onError: palette.card,
  },
};
