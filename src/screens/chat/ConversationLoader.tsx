import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRemoteRecordScreen } from '../../components/placeholders/MissingRemoteRecordScreen';
import { Button } from '../../components/ui';
import { useConversationList } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import type { Conversation } from '../../domain/conversation';
import { useFetch } from '../../hooks/useRemoteData';
import { fetchConversation } from '../../services/chat/conversations';

interface ConversationLoaderProps {
  conversationId: string;
  children: (conversation: Conversation) => ReactNode;
}

/** Renders a conversation's screen, or the reason why it is not available. */
export function ConversationLoader({ conversationId, children }: ConversationLoaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const knownConversation = useConversationList().conversationsById.get(conversationId);
  const isKnown = knownConversation !== undefined;
  // The list may not have a new conversation yet, so only the server can say that access is gone.
  const request = useFetch(
    useCallback(
      async () => (isKnown ? null : await fetchConversation(session, conversationId)),
      [session, conversationId, isKnown],
    ),
  );
  const conversation = knownConversation ?? (request.status === 'loaded' ? request.data : null);

  if (conversation) return children(conversation);
  return (
    <MissingRemoteRecordScreen
      request={request}
      icon="lock-closed-outline"
      message={t('chat.notMember')}
    >
      <Button
        label={t('chat.backToChats')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
      />
    </MissingRemoteRecordScreen>
  );
}
