import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useObservable } from '../../hooks/useObservable';
import { MessageThread } from '../../services/chat/MessageThread';

/** Follows a thread while online, and marks it as read while the user can see it. */
export function useMessageThread(conversationId: string, anchorMessageId: string | undefined) {
  const session = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const thread = useMemo(
    () => new MessageThread(session, conversationId, anchorMessageId),
    [session, conversationId, anchorMessageId],
  );
  const state = useObservable(thread.state);

  useEffect(() => void thread.restore(), [thread]);

  useEffect(() => {
    if (!isOnline) return;
    thread.start();
    return () => thread.stop();
  }, [thread, isOnline]);

  useEffect(() => {
    if (isFocused && isForeground) thread.markAsRead();
  }, [thread, state, isFocused, isForeground]);

  return { thread, state };
}
