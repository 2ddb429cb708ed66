import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressBar, Text } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import type { ImportProgress } from '../../domain/importContracts';
import type { Action } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';

/** `progress` is undefined until the server has read the file. */
export function ProgressStep({ progress }: { progress?: ImportProgress }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('imports.runningTitle')}
      message={t('imports.runningMessage')}
    >
      <ProgressBar
        progress={progress?.plannedCount ? progress.storedCount / progress.plannedCount : 0}
      />
      <Text variant="small" color="textSecondary" align="center">
        {progress
          ? t('imports.progress', {
              storedCount: formatNumber(progress.storedCount),
              plannedCount: formatNumber(progress.plannedCount),
            })
          : t('imports.sendingFile')}
      </Text>
    </EmptyState>
  );
}

export function InterruptedStep({ onRetry }: { onRetry: Action }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('imports.interruptedTitle')}
      message={t('imports.interruptedMessage')}
    >
      <Button label={t('common.retry')} icon="refresh" disabled={!isOnline} onPress={onRetry} />
    </EmptyState>
  );
}
