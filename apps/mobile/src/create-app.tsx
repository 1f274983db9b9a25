import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ComponentType, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './create-services';
import { LaunchScreen } from './features/session/launch-screen';
import { RootNavigator } from './navigation/root-navigator';
import { ServicesContext } from './services-context';
import { ConfirmationProvider } from './ui/confirmation';
import { FONT_FAMILIES, IsDarkContext } from './ui/theme';
import { ToastProvider } from './ui/toast';

const FONTS = {
  [FONT_FAMILIES.regular]: IBMPlexSans_400Regular,
  [FONT_FAMILIES.semibold]: IBMPlexSans_600SemiBold,
  [FONT_FAMILIES.mono]: IBMPlexMono_500Medium,
};

export function createApp(services: Services): ComponentType {
  return function App(): ReactNode {
    const [areFontsLoaded, fontError] = useFonts(FONTS);
    const colorScheme = useColorScheme();
    return (
      <ServicesContext value={services}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar style="light" />
              <IsDarkContext value={colorScheme === 'dark'}>
                <ToastProvider>
                  <ConfirmationProvider>
                    {areFontsLoaded || fontError ? <RootNavigator /> : <LaunchScreen />}
                  </ConfirmationProvider>
                </ToastProvider>
              </IsDarkContext>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}
