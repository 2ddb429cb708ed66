import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageWithPlaceholder } from '../../components/media/ImageWithPlaceholder';
import { Icon, Inline, Text, Touchable } from '../../components/ui';
import type { Attachment, Message } from '../../domain/message';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { FileSummary } from './FileSummary';

const STATUS_ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
} as const;

interface MessageBubbleProps {
  message: Message;
  senderName: string | null;
  /** Null for another member's message. */
  status: keyof typeof STATUS_ICONS | null;
  onOpenPhoto: (url: string) => void;
}

export function MessageBubble({ message, senderName, status, onOpenPhoto }: MessageBubbleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const navigation = useNavigation();
  const { text, attachment, sentAt } = message;
  const isOwn = status !== null;
  const surfaceStyle = isOwn
    ? [styles.own, { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill }]
    : [styles.received, { backgroundColor: colors.surface, borderColor: colors.border }];

  function renderAttachment({ type, url, name, sizeBytes }: Attachment) {
    if (type === 'image') {
      return (
        <Touchable label={t('chat.attachment.image')} onPress={() => onOpenPhoto(url)}>
          <ImageWithPlaceholder url={url} icon="image-outline" style={styles.image} />
        </Touchable>
      );
    }
    const fileName = name || t('chat.attachment.pdf');
    const summary = <FileSummary name={fileName} sizeBytes={sizeBytes} isOnFill={isOwn} />;
    if (status === 'sending' || status === 'failed') return summary;
    return (
      <Touchable
        label={fileName}
        onPress={() => navigation.navigate('PdfAttachment', { url, name: fileName })}
      >
        {summary}
      </Touchable>
    );
  }

  return (
    <View style={[styles.bubble, surfaceStyle, attachment?.type === 'image' && styles.imageBubble]}>
      {senderName !== null && (
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      {attachment && renderAttachment(attachment)}
      {text !== '' && (
        <Text selectable color={isOwn ? 'onFill' : 'text'}>
          {text}
        </Text>
      )}
      <Inline gap="xs" style={styles.footer}>
        <Text variant="caption" color={isOwn ? 'onFillSecondary' : 'textSecondary'}>
          {formatTime(sentAt)}
        </Text>
        {status && (
          <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
            <Icon name={STATUS_ICONS[status]} size={16} color="onFill" />
          </View>
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
  imageBubble: { width: 272 },
  image: { aspectRatio: 3 / 2, marginVertical: spacing.xs, borderRadius: radius.md },
  footer: { alignSelf: 'flex-end' },
});
