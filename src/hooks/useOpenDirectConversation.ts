import { useNavigation } from '@react-navigation/native';
import { useConversationList } from '../context/ChatContext';
import { useSession } from '../context/SessionContext';
import { openDirectConversation } from '../services/chat/conversations';

/** Returns a function that finds or creates a direct conversation. A known one needs no request. */
export function useDirectConversationId(): (userId: string) => Promise<string> {
  const session = useSession();
  const { conversations } = useConversationList();
  return async userId => {
    const conversation = conversations.find(
      ({ kind, memberIds }) =>
        kind === 'direct' && memberIds.find(id => id !== session.userId) === userId,
    );
    return conversation?.id ?? (await openDirectConversation(session, userId));
  };
}

/** Returns a function that opens the thread with a user, with `draft` in the composer. */
export function useOpenDirectConversation(): (userId: string, draft?: string) => Promise<void> {
  const navigation = useNavigation();
  const getConversationId = useDirectConversationId();
  return async (userId, draft) =>
    navigation.navigate(
      'Conversation',
      { conversationId: await getConversationId(userId), draft },
      { pop: true },
    );
}
