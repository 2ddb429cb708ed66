import { useCallback, useEffect, useMemo, useState } from 'react';
import { z } from 'zod';
import { useSession } from '../context/SessionContext';
import { conversationSchema, isListedFor, type Conversation } from '../domain/conversation';
import { readChatValue, writeChatValue } from '../services/chat/chatStorage';
import { subscribeToConversations } from '../services/chat/conversations';
import { RECONNECT_DELAY_MS } from '../services/chat/MessageThread';
import { useSubscription } from './useRemoteData';

const MAX_STORED_CONVERSATION_COUNT = 100;

export interface ConversationList {
  status: 'loading' | 'offline' | 'error' | 'loaded';
  /** Most recent first. */
  conversations: readonly Conversation[];
  /** Also holds the direct conversations that are not listed yet. */
  conversationsById: ReadonlyMap<string, Conversation>;
  isReconnecting: boolean;
  reload: () => void;
}

/** Follows the user's conversations, and falls back on the last list that this phone received. */
export function useConversationSubscription(): ConversationList {
  const session = useSession();
  const [lastList, setLastList] = useState<Conversation[] | null>(null);
  const remoteList = useSubscription<Conversation[]>(
    useCallback((onData, onError) => subscribeToConversations(session, onData, onError), [session]),
  );
  const { status, reload } = remoteList;
  const liveList = remoteList.status === 'loaded' ? remoteList.data : null;
  const list = liveList ?? lastList;

  useEffect(() => {
    void readChatValue(session, 'conversations', z.array(conversationSchema)).then(storedList =>
      setLastList(current => current ?? storedList),
    );
  }, [session]);

  useEffect(() => {
    if (!liveList) return;
    setLastList(liveList);
    writeChatValue(session, 'conversations', liveList.slice(0, MAX_STORED_CONVERSATION_COUNT));
  }, [session, liveList]);

  useEffect(() => {
    if (status !== 'error') return;
    const timer = setTimeout(reload, RECONNECT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, reload]);

  return useMemo(
    () => ({
      status: list ? 'loaded' : status,
      conversations: list?.filter(conversation => isListedFor(conversation, session.userId)) ?? [],
      conversationsById: new Map(list?.map(conversation => [conversation.id, conversation])),
      isReconnecting: list !== null && status === 'error',
      reload,
    }),
    [list, status, reload, session],
  );
}
