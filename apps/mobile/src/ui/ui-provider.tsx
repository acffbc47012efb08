import { Archivo_500Medium } from '@expo-google-fonts/archivo/500Medium';
import { Archivo_700Bold } from '@expo-google-fonts/archivo/700Bold';
import { Archivo_800ExtraBold } from '@expo-google-fonts/archivo/800ExtraBold';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PageStyles, usePageLanguage } from './browser-page';
import { ConfirmProvider } from './confirm';
import { darkTheme, lightTheme, ThemeContext } from './theme';
import { ToastHost } from './toast';

const fonts = { Archivo_500Medium, Archivo_700Bold, Archivo_800ExtraBold };

export function UiProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { colors, dark } = theme;
  const [fontsLoaded, fontError] = useFonts(fonts);
  usePageLanguage();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.ground },
    }),
    [colors, dark],
  );

  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.ground }}>
        <SafeAreaProvider>
          <ThemeProvider value={navigationTheme}>
            <StatusBar style="light" />
            <PageStyles />
            <ConfirmProvider>{(fontsLoaded || fontError) && children}</ConfirmProvider>
          </ThemeProvider>
        </SafeAreaProvider>
        <ToastHost />
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
