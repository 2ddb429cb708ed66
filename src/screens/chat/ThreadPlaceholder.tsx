import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, LoadState, Stack } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

const SKELETON_BUBBLES = [
  { width: '62%', alignSelf: 'flex-start', opacity: 0.4 },
  { width: '48%', alignSelf: 'flex-end', opacity: 0.6 },
  { width: '74%', alignSelf: 'flex-start', opacity: 0.8 },
  { width: '58%', alignSelf: 'flex-end', opacity: 1 },
] as const;

/** Fills a thread that has no message to show. */
export function ThreadPlaceholder({ isLoaded }: { isLoaded: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();

  if (isLoaded) {
    return (
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title={t('chat.noMessagesTitle')}
        message={t('chat.noMessagesMessage')}
      />
    );
  }
  // The thread loads by itself on reconnect, so there is nothing to retry.
  if (!isOnline) return <LoadState status="offline" onRetry={() => undefined} />;
  return (
    <Stack
      fill
      gap="md"
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.skeleton}
    >
      {SKELETON_BUBBLES.map(bubble => (
        <View
          key={bubble.width}
          style={[styles.bubble, bubble, { backgroundColor: colors.border }]}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  skeleton: { justifyContent: 'flex-end', padding: spacing.lg, overflow: 'hidden' },
  bubble: { height: 56, borderRadius: radius.xl },
});
