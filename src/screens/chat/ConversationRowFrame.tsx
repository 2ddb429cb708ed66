import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConversationAvatar } from '../../components/chat/ConversationAvatar';
import { ExternalBadge } from '../../components/chat/ExternalBadge';
import { Inline, Stack, Text, Touchable } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import {
  getConversationTitle,
  hasExternalMember,
  type Conversation,
} from '../../domain/conversation';
import { spacing } from '../../theme/tokens';
import { useChatLabels } from './useChatLabels';

interface ConversationRowFrameProps {
  conversation: Conversation;
  /** The message at which the thread opens. Defaults to the newest. */
  messageId?: string;
  time: number;
  /** What a screen reader announces for `children`. */
  description: string;
  isUnread?: boolean;
  children: ReactNode;
}

/** The avatar, title and time that a conversation's row and a search result share. */
export function ConversationRowFrame({
  conversation,
  messageId,
  time,
  description,
  isUnread,
  children,
}: ConversationRowFrameProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, workgroupId } = useSession();
  const timeLabel = useChatLabels().formatTimeOrDay(time);
  const title = getConversationTitle(conversation, userId);
  const isExternal = hasExternalMember(conversation, workgroupId);
  return (
    <Touchable
      label={[title, isExternal && t('chat.external'), description, timeLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: conversation.id, messageId })
      }
      style={styles.row}
    >
      <ConversationAvatar kind={conversation.kind} title={title} size={48} />
      <Stack fill gap="xs">
        <Inline style={styles.heading}>
          <Inline fill wrap style={styles.titleLine}>
            <Text
              variant="rowTitle"
              numberOfLines={1}
              style={[styles.title, isUnread && styles.unreadTitle]}
            >
              {title}
            </Text>
            {isExternal && <ExternalBadge />}
          </Inline>
          <Text
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'primary' : 'textSecondary'}
            style={styles.time}
          >
            {timeLabel}
          </Text>
        </Inline>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  heading: { alignItems: 'flex-start' },
  titleLine: { rowGap: 2 },
  title: { maxWidth: '100%' },
  unreadTitle: { fontWeight: '700' },
  time: { paddingTop: spacing.xs },
});
