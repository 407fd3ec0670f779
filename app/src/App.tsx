import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { SheetHost } from './components/SheetHost';
import { ThemeProvider } from './components/ThemeProvider';
import { Toasts } from './components/Toasts';
import { useFirstLaunch } from './hooks/useFirstLaunch';
import { PlatformProvider } from './hooks/usePlatform';
import { startI18n } from './i18n';
import { Navigator } from './navigation/Navigator';
import { WelcomeScreen } from './screens/WelcomeScreen';
import type { Platform } from './services/platform';
import { DataProvider } from './store/DataProvider';

function Screens() {
  return useFirstLaunch().isFirstLaunch ? <WelcomeScreen /> : <Navigator />;
}

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactNode {
  const [i18n] = useState(() => startI18n(platform.device.language));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformProvider value={platform}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <CrashBoundary>
                <DataProvider>
                  {/* Sheets open here, within reach of the store. */}
                  <SheetHost>
                    <Screens />
                  </SheetHost>
                </DataProvider>
              </CrashBoundary>
              <Toasts />
            </ThemeProvider>
          </I18nextProvider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
