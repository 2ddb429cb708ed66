import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
