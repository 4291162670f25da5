import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { DataProvider } from '@/components/shell/DataProvider';
import { PlatformRoot } from '@/components/shell/PlatformRoot';
import { Screens } from '@/components/shell/Screens';
import { paperTheme } from '@/constants/paperTheme';

export default function RootLayout(): ReactNode {
  const [fontsLoaded, fontError] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, Figtree_700Bold });
  // A browser swaps the font in when it arrives; a phone has to have it first.
  if (!fontsLoaded && !fontError && Platform.OS !== 'web') return null;
  return (
    <DataProvider>
      <ThemeProvider theme={paperTheme}>
        <PlatformRoot>
          <Screens />
        </PlatformRoot>
      </ThemeProvider>
    </DataProvider>
  );
}
