import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme/tokens';
import { IconAvatar } from './Avatar';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconAvatar icon={icon} tone={tone} size={96} />
      <Text variant="section" align="center" role="heading">
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
      <Stack gap="md" style={styles.actions}>
        {children}
      </Stack>
    </ScrollView>
  );
}

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('common.noResultsTitle')}
      message={t('common.noResultsMessage')}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xxxl,
  },
  actions: { width: '100%', maxWidth: 300, marginTop: spacing.sm },
});
