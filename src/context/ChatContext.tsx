import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { getUnreadCount } from '../domain/conversation';
import {
  useConversationSubscription,
  type ConversationList,
} from '../hooks/useConversationSubscription';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { Outbox } from '../services/chat/Outbox';
import { useAdapters } from './AdaptersContext';
import { useSession } from './SessionContext';

const ConversationListContext = createContext<ConversationList | null>(null);
const OutboxContext = createContext<Outbox | null>(null);

export function ChatProvider({ children }: { children: ReactNode }) {
  const session = useSession();
  const { mediaStore } = useAdapters();
  const conversationList = useConversationSubscription();
  const outbox = useMemo(() => new Outbox(session, mediaStore), [session, mediaStore]);
  useEffect(() => void outbox.restore(), [outbox]);

  return (
    <ConversationListContext value={conversationList}>
      <OutboxContext value={outbox}>{children}</OutboxContext>
    </ConversationListContext>
  );
}

export function useConversationList(): ConversationList {
  return useRequiredContext(ConversationListContext);
}

export function useOutbox(): Outbox {
  return useRequiredContext(OutboxContext);
}

export function useUnreadMessageCount(): number {
  const { userId } = useSession();
  const { conversations } = useConversationList();
  return conversations.reduce((sum, conversation) => sum + getUnreadCount(conversation, userId), 0);
}
