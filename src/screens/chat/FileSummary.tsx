import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ImageWithPlaceholder } from '../../components/media/ImageWithPlaceholder';
import { Icon, Inline, Stack, Text } from '../../components/ui';
import { useFormat } from '../../hooks/useFormat';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';

interface FileSummaryProps {
  name: string;
  sizeBytes: number | null;
  /** Replaces the document icon. */
  thumbnailUrl?: string;
  isOnFill?: boolean;
}

export function FileSummary({ name, sizeBytes, thumbnailUrl, isOnFill }: FileSummaryProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();

  function formatSize(byteCount: number): string {
    const kilobytes = Math.ceil(byteCount / 1024);
    return kilobytes < 1000
      ? t('chat.kilobytes', { size: formatNumber(kilobytes) })
      : t('chat.megabytes', { size: formatNumber(Number((kilobytes / 1024).toFixed(1))) });
  }

  return (
    <Inline style={styles.summary}>
      {thumbnailUrl ? (
        <ImageWithPlaceholder
          url={thumbnailUrl}
          icon="image-outline"
          iconSize={28}
          style={styles.thumbnail}
        />
      ) : (
        <Icon name="document-text" size={28} color={isOnFill ? 'onFill' : 'primary'} />
      )}
      <Stack style={styles.labels}>
        <Text variant="rowTitle" color={isOnFill ? 'onFill' : 'text'} numberOfLines={2}>
          {name}
        </Text>
        {sizeBytes ? (
          <Text variant="caption" color={isOnFill ? 'onFillSecondary' : 'textSecondary'}>
            {formatSize(sizeBytes)}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: MIN_TOUCH_SIZE },
  thumbnail: { width: 56, height: 56, borderRadius: radius.md },
  labels: { flexShrink: 1 },
});
