import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useMemo } from 'react';
import { RejectedEditDialog } from '../components/sync/RejectedEditDialog';
import { ConfirmationProvider } from '../components/ui/ConfirmationProvider';
import { ChatProvider } from '../context/ChatContext';
import { PhotoUploadProvider } from '../context/PhotoUploadContext';
import { PushProvider } from '../context/PushContext';
import { useForegroundReconnect } from '../hooks/useForegroundReconnect';
import { useUserLocale } from '../hooks/useUserLocale';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeContext';
import { StackNavigator } from './StackNavigator';

export interface NavigatorProps {
  /** The screens to open after sign-in. Defaults to Today. */
  initialNavigationState?: InitialState;
}

export function SignedInNavigator({ initialNavigationState }: NavigatorProps) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => createNavigationTheme(colors, isDark), [colors, isDark]);
  useUserLocale();
  useForegroundReconnect();

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialNavigationState}
      documentTitle={{ enabled: false }}
    >
      <PushProvider>
        <ChatProvider>
          <PhotoUploadProvider>
            <ConfirmationProvider>
              <StackNavigator />
              <RejectedEditDialog />
            </ConfirmationProvider>
          </PhotoUploadProvider>
        </ChatProvider>
      </PushProvider>
    </NavigationContainer>
  );
}
