import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Screen, Stack } from '../../components/ui';
import { useOutbox } from '../../context/ChatContext';
import type { Conversation } from '../../domain/conversation';
import type { ScreenProps } from '../../navigation/routes';
import type { LocalFile } from '../../services/device/LocalFile';
import { Composer } from './Composer';
import { ConversationHeader } from './ConversationHeader';
import { ConversationLoader } from './ConversationLoader';
import type { MessageRow } from './createMessageRows';
import { MessageList } from './MessageList';
import { ReconnectingBanner } from './ReconnectingBanner';
import { useMessageThread } from './useMessageThread';

function ConversationView({
  conversation,
  navigation,
  route,
}: ScreenProps<'Conversation'> & { conversation: Conversation }) {
  const { conversationId, messageId, draft } = route.params;
  const outbox = useOutbox();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const { thread, state } = useMessageThread(conversationId, messageId);

  function showNewestMessage() {
    if (state.hasNewer) navigation.setParams({ messageId: undefined });
    else listRef.current?.scrollToEnd({ animated: false });
  }

  function sendMessage(text: string, file: LocalFile | null) {
    outbox.addMessage(conversationId, text, file);
    // By the next frame the list has the new row.
    requestAnimationFrame(showNewestMessage);
  }

  return (
    <Screen>
      <ConversationHeader conversation={conversation} />
      {state.connection === 'reconnecting' && <ReconnectingBanner />}
      <Stack fill>
        <MessageList
          key={messageId}
          listRef={listRef}
          conversation={conversation}
          state={state}
          anchorMessageId={messageId}
          onRequestPage={direction => thread.requestPage(direction)}
          onShowNewest={showNewestMessage}
        />
      </Stack>
      <Composer conversationId={conversationId} suggestedText={draft} onSend={sendMessage} />
    </Screen>
  );
}

export function ConversationScreen(props: ScreenProps<'Conversation'>) {
  return (
    <ConversationLoader conversationId={props.route.params.conversationId}>
      {conversation => <ConversationView {...props} conversation={conversation} />}
    </ConversationLoader>
  );
}
