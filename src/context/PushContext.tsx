import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { createContext, useContext, useEffect, type ReactNode } from 'react';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { joinDetails } from '../i18n/joinDetails';
import type { PushPermission } from '../services/pushTokens';
import { useAdapters } from './AdaptersContext';
import { useToast } from './FeedbackContext';

const PushPermissionContext = createContext<PushPermission | null>(null);

function showsConversation(
  route: { name: string; params?: object } | undefined,
  conversationId: string,
): boolean {
  const { name, params = {} } = route ?? {};
  return (
    name === 'Chats' || ('conversationId' in params && params.conversationId === conversationId)
  );
}

/** Opens the screen of a tapped push, and announces one that arrives while the app is open. */
export function PushProvider({ children }: { children: ReactNode }) {
  const { pushService } = useAdapters();
  const navigation = useNavigation();
  const container = useContext(NavigationContainerRefContext);
  const showToast = useToast();
  const permission = usePushRegistration();

  useEffect(
    () =>
      pushService.onMessage(({ title, body, data: { conversationId, contactId }, isOpened }) => {
        if (isOpened) {
          if (conversationId)
            navigation.navigate('Conversation', { conversationId }, { pop: true });
          else if (contactId)
            navigation.dispatch(StackActions.push('ContactDetail', { contactId }));
        } else if (
          !conversationId ||
          !showsConversation(container?.getCurrentRoute(), conversationId)
        ) {
          showToast(joinDetails(title, body), 'info');
        }
      }),
    [pushService, navigation, container, showToast],
  );

  return <PushPermissionContext value={permission}>{children}</PushPermissionContext>;
}

export function usePushPermission(): PushPermission {
  return useRequiredContext(PushPermissionContext);
}
