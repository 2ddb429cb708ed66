import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState, LoadState, Stack, Text } from '../../../components/ui';
import { useTheme } from '../../../theme/ThemeContext';

export function PdfLoadState(props: ComponentProps<typeof LoadState>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  switch (props.status) {
    case 'loading':
      return (
        <Stack fill gap="lg" style={styles.progress}>
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
          <Text color="textSecondary" align="center">
            {t('quotes.creatingPdf')}
          </Text>
        </Stack>
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('quotes.pdfWaiting')}
        />
      );
    case 'error':
      return <LoadState {...props} />;
  }
}

const styles = StyleSheet.create({ progress: { justifyContent: 'center' } });
