import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Inline, Text } from '../../components/ui';
import { useOutbox } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import { getUnreadCount, type Conversation } from '../../domain/conversation';
import { useFormat } from '../../hooks/useFormat';
import { useObservable } from '../../hooks/useObservable';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { ConversationRowFrame } from './ConversationRowFrame';
import { useChatLabels } from './useChatLabels';

const ATTACHMENT_ICONS = { image: 'image-outline', pdf: 'document-text-outline' } as const;

export function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { formatSenderPrefix } = useChatLabels();
  const unreadCount = getUnreadCount(conversation, useSession().userId);
  const isUnread = unreadCount > 0;
  const hasFailedMessage = useObservable(useOutbox().entries).some(
    ({ conversationId, status }) => conversationId === conversation.id && status === 'failed',
  );
  const { lastMessage } = conversation;
  const attachmentType = lastMessage?.attachmentType;

  function formatPreview(): string {
    if (hasFailedMessage) return t('chat.status.failed');
    if (!lastMessage) return t('chat.noMessagesTitle');
    const text = lastMessage.text || (attachmentType ? t(`chat.attachment.${attachmentType}`) : '');
    return formatSenderPrefix(conversation, lastMessage.senderId) + text;
  }

  const preview = formatPreview();
  return (
    <ConversationRowFrame
      conversation={conversation}
      time={conversation.lastMessageAt}
      description={
        isUnread ? `${t('chat.unreadCount', { count: unreadCount })}, ${preview}` : preview
      }
      isUnread={isUnread}
    >
      <Inline gap="xs">
        {hasFailedMessage && <Icon name="alert-circle" size={16} color="error" />}
        {!hasFailedMessage && attachmentType && (
          <Icon name={ATTACHMENT_ICONS[attachmentType]} size={16} color="textSecondary" />
        )}
        <Text
          variant={isUnread ? 'label' : 'small'}
          color={isUnread ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.preview}
        >
          {preview}
        </Text>
        {isUnread && (
          <View style={[styles.count, { backgroundColor: colors.primaryFill }]}>
            <Text variant="captionStrong" color="onFill">
              {formatNumber(unreadCount)}
            </Text>
          </View>
        )}
      </Inline>
    </ConversationRowFrame>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
