import { useMemo } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { PaperIcon } from '../components/ui/PaperIcon';
import { ToastProvider } from '../components/ui/ToastProvider';
import { SessionContext, useSessionManager } from '../context/SessionContext';
import { useObservable } from '../hooks/useObservable';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CrashScreen } from '../screens/CrashScreen';
import { createPaperTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import { SignedInNavigator, type NavigatorProps } from './SignedInNavigator';

const PAPER_SETTINGS = { icon: PaperIcon };

/** Chooses between the launch screen, sign-in and the signed-in app. */
export function AppRoot(navigatorProps: NavigatorProps) {
  const { colors, isDark } = useTheme();
  const state = useObservable(useSessionManager().state);
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);

  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          {state.status === 'restoring' && <LaunchScreen />}
          {state.status === 'signedOut' && <SignInScreen error={state.error} />}
          {state.status === 'signedIn' && (
            <SessionContext value={state.session}>
              <SignedInNavigator {...navigatorProps} />
            </SessionContext>
          )}
        </ErrorBoundary>
      </ToastProvider>
    </PaperProvider>
  );
}
