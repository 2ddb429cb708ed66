import { StyleSheet } from 'react-native';
import {
  LoadState,
  NoResultsState,
  RowGroupItem,
  ScreenList,
  SectionLoadState,
  Text,
} from '../../components/ui';
import { useConversationList } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import type { MessageSearchResult } from '../../domain/chatContracts';
import { getConversationTitle, type Conversation } from '../../domain/conversation';
import { createMessageExcerpt } from '../../domain/messageExcerpt';
import { filterByQuery } from '../../domain/searchText';
import { spacing } from '../../theme/tokens';
import { ConversationRow } from './ConversationRow';
import { ConversationRowFrame } from './ConversationRowFrame';
import { useChatLabels } from './useChatLabels';
import { useMessageSearch } from './useMessageSearch';

interface MessageResultRowProps {
  conversation: Conversation;
  result: MessageSearchResult;
  query: string;
}

function MessageResultRow({ conversation, result, query }: MessageResultRowProps) {
  const { formatSenderPrefix } = useChatLabels();
  return (
    <ConversationRowFrame
      conversation={conversation}
      messageId={result.messageId}
      time={result.sentAt}
      description={result.text}
    >
      <Text variant="small" color="textSecondary" numberOfLines={2}>
        {formatSenderPrefix(conversation, result.senderId)}
        {createMessageExcerpt(result.text, query).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="label" color="primary">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </ConversationRowFrame>
  );
}

/** The conversations whose title matches `query`, then the matching messages. */
export function SearchResults({ query }: { query: string }) {
  const { userId } = useSession();
  const { conversations, conversationsById } = useConversationList();
  const { status, results, reload, loadNextPage } = useMessageSearch(query);
  const titleMatches = filterByQuery(conversations, query, item =>
    getConversationTitle(item, userId),
  );
  const rows = [
    ...titleMatches.map(conversation => ({ conversation, result: null })),
    ...results.flatMap(result => {
      const conversation = conversationsById.get(result.conversationId);
      return conversation ? [{ conversation, result }] : [];
    }),
  ];

  if (rows.length === 0) {
    return status === 'loaded' ? (
      <NoResultsState />
    ) : (
      <LoadState status={status} onRetry={reload} />
    );
  }
  return (
    <ScreenList
      data={rows}
      keyExtractor={({ conversation, result }) => `${conversation.id}/${result?.messageId ?? ''}`}
      onEndReached={loadNextPage}
      ListFooterComponent={
        status === 'loaded' ? null : <SectionLoadState status={status} onRetry={reload} />
      }
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item: { conversation, result }, index }) => (
        <RowGroupItem index={index} rowCount={rows.length}>
          {result ? (
            <MessageResultRow conversation={conversation} result={result} query={query} />
          ) : (
            <ConversationRow conversation={conversation} />
          )}
        </RowGroupItem>
      )}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
