import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { PhotoViewer } from '../../components/media/PhotoViewer';
import { IconButton } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useOutbox } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import type { Conversation } from '../../domain/conversation';
import { useObservable } from '../../hooks/useObservable';
import type { ThreadState } from '../../services/chat/MessageThread';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { createMessageRows, type MessageRow } from './createMessageRows';
import { MessageListRow } from './MessageListRow';
import { ThreadPlaceholder } from './ThreadPlaceholder';

/** Within this fraction of the viewport from the end, the list follows new messages. */
const AUTOSCROLL_THRESHOLD = 0.2;
/** Leaves the preceding message visible above a search result. */
const ANCHOR_SCROLL_PARAMS = { viewOffset: -120 };

interface MessageListProps {
  listRef: Ref<FlashListRef<MessageRow>>;
  conversation: Conversation;
  state: ThreadState;
  anchorMessageId: string | undefined;
  onRequestPage: (direction: 'older' | 'newer') => void;
  onShowNewest: () => void;
}

function isFarFromEnd({
  contentOffset,
  contentSize,
  layoutMeasurement,
}: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height;
}

export function MessageList({
  listRef,
  conversation,
  state,
  anchorMessageId,
  onRequestPage,
  onShowNewest,
}: MessageListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const outboxEntries = useObservable(useOutbox().entries);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [photoUrl, setPhotoUrl] = useState<string | null>(null);
  const { messages, hasOlder, hasNewer } = state;
  const rows = useMemo(() => {
    const entries = outboxEntries.filter(
      ({ conversationId }) => conversationId === conversation.id,
    );
    return createMessageRows(messages ?? [], hasNewer ? [] : entries, userId);
  }, [messages, hasNewer, outboxEntries, conversation.id, userId]);

  if (rows.length === 0 || (anchorMessageId && !messages))
    return <ThreadPlaceholder isLoaded={messages !== null} />;

  const anchorIndex = rows.findIndex(({ message }) => message.id === anchorMessageId);
  const spinner = (
    <ActivityIndicator animating={isOnline} color={colors.primary} style={styles.spinner} />
  );
  return (
    <>
      <FlashList
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.attachment?.type ?? 'text'}
        renderItem={({ item }) => (
          <MessageListRow
            {...item}
            conversation={conversation}
            isHighlighted={item.message.id === anchorMessageId}
            onOpenPhoto={setPhotoUrl}
          />
        )}
        {...(anchorIndex >= 0 && {
          initialScrollIndex: anchorIndex,
          initialScrollIndexParams: ANCHOR_SCROLL_PARAMS,
        })}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          animateAutoScrollToBottom: false,
          autoscrollToBottomThreshold: hasNewer ? undefined : AUTOSCROLL_THRESHOLD,
        }}
        onStartReached={() => onRequestPage('older')}
        onStartReachedThreshold={0.5}
        onEndReached={() => onRequestPage('newer')}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isFarFromEnd(nativeEvent))}
        // The header keeps its height, or loading the oldest page would shift the rows.
        ListHeaderComponent={hasOlder ? spinner : <View style={styles.spinner} />}
        ListFooterComponent={hasNewer ? spinner : <View style={styles.footer} />}
        keyboardShouldPersistTaps="handled"
      />
      {(isScrolledUp || hasNewer) && (
        <View style={styles.newestButton}>
          <IconButton
            icon="chevron-down"
            variant="overlay"
            label={t('chat.showNewest')}
            onPress={onShowNewest}
          />
        </View>
      )}
      {photoUrl !== null && (
        <PhotoViewer urls={[photoUrl]} initialIndex={0} onClose={() => setPhotoUrl(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { height: spacing.xxxl },
  footer: { height: spacing.md },
  newestButton: { position: 'absolute', right: spacing.lg, bottom: spacing.md },
});
