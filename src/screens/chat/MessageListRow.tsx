import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Button, Inline, Text } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useOutbox } from '../../context/ChatContext';
import { useSession } from '../../context/SessionContext';
import { getProfile, isReadByAll, type Conversation } from '../../domain/conversation';
import type { OutboxEntry } from '../../services/chat/Outbox';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import type { MessageRow } from './createMessageRows';
import { MessageBubble } from './MessageBubble';
import { useChatLabels } from './useChatLabels';

function DaySeparator({ time }: { time: number }) {
  return (
    <View style={styles.daySeparator}>
      <Badge label={useChatLabels().formatDay(time)} />
    </View>
  );
}

function FailedMessageActions({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  return (
    <Inline wrap style={styles.failedActions}>
      <Text variant="small" color="error" role="alert">
        {t('chat.status.failed')}
      </Text>
      <Button
        variant="destructiveLink"
        label={t('common.delete')}
        onPress={() => outbox.removeEntry(entry.id)}
      />
      <Button
        variant="link"
        label={t('common.retry')}
        disabled={!isOnline}
        onPress={() => outbox.sendEntry(entry)}
      />
    </Inline>
  );
}

interface MessageListRowProps extends MessageRow {
  conversation: Conversation;
  isHighlighted: boolean;
  onOpenPhoto: (url: string) => void;
}

export const MessageListRow = memo(function MessageListRow({
  message,
  outboxEntry,
  isFirstOfDay,
  isFirstOfSender,
  conversation,
  isHighlighted,
  onOpenPhoto,
}: MessageListRowProps) {
  const { colors } = useTheme();
  const isOwn = message.senderId === useSession().userId;
  const hasSenderName = !isOwn && isFirstOfSender && conversation.kind === 'group';
  const status = outboxEntry?.status ?? (isReadByAll(conversation, message) ? 'read' : 'sent');
  return (
    <View style={isFirstOfSender && styles.firstOfSender}>
      {isFirstOfDay && <DaySeparator time={message.sentAt} />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[
          styles.message,
          isHighlighted && [styles.highlighted, { backgroundColor: colors.warningTint }],
        ]}
      >
        <MessageBubble
          message={message}
          senderName={hasSenderName ? getProfile(conversation, message.senderId).name : null}
          status={isOwn ? status : null}
          onOpenPhoto={onOpenPhoto}
        />
        {outboxEntry?.status === 'failed' && <FailedMessageActions entry={outboxEntry} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  firstOfSender: { paddingTop: spacing.sm },
  daySeparator: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  message: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  highlighted: { paddingVertical: spacing.sm },
  failedActions: { justifyContent: 'flex-end', columnGap: spacing.lg, rowGap: 0 },
});
