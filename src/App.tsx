import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext } from './context/AdaptersContext';
import { SessionManagerContext } from './context/SessionContext';
import { createI18n } from './i18n/createI18n';
import { getDeviceLocale } from './i18n/getDeviceLocale';
import { AppRoot } from './navigation/AppRoot';
import type { NavigatorProps } from './navigation/SignedInNavigator';
import type { Backend } from './services/backend';
import type { Adapters } from './services/device/Adapters';
import { SessionManager } from './services/session/SessionManager';
import { JsonStorage } from './services/storage/JsonStorage';
import { ThemeProvider } from './theme/ThemeContext';

interface AppProps extends NavigatorProps {
  backend: Backend;
  adapters: Adapters;
}

export function App({ backend, adapters, ...navigatorProps }: AppProps) {
  const [i18n] = useState(() => createI18n(getDeviceLocale()));
  const [storage] = useState(() => new JsonStorage(adapters.storage));
  const [sessionManager] = useState(() => new SessionManager(backend, adapters));

  useEffect(() => {
    void sessionManager.restore();
    return () => void sessionManager.dispose();
  }, [sessionManager]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <SessionManagerContext value={sessionManager}>
              <ThemeProvider storage={storage}>
                <AppRoot {...navigatorProps} />
              </ThemeProvider>
            </SessionManagerContext>
          </AdaptersContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
