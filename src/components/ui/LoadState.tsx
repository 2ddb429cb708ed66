import { useTranslation } from 'react-i18next';
import type { Action } from '../../hooks/useAction';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScreenToolbar } from './Screen';
import { Skeleton } from './Skeleton';

interface LoadStateProps {
  status: 'loading' | 'offline' | 'error';
  onRetry: Action;
}

/** Fills a screen whose data has not loaded. */
export function LoadState({ status, onRetry }: LoadStateProps) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return (
        <ScreenToolbar>
          <Skeleton />
        </ScreenToolbar>
      );
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="warning"
          title={t('common.offlineTitle')}
          message={t('common.needsConnection')}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={t('common.loadFailedTitle')}
          message={t('common.loadFailedMessage')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      );
  }
}

/** Fills one section of a screen whose data has not loaded. */
export function SectionLoadState({ status, onRetry }: LoadStateProps) {
  const { t } = useTranslation();
  switch (status) {
    case 'loading':
      return <Skeleton rowCount={2} />;
    case 'offline':
      return (
        <Banner tone="warning" icon="cloud-offline-outline" message={t('common.needsConnection')} />
      );
    case 'error':
      return (
        <Banner
          tone="error"
          message={t('common.loadFailedTitle')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
  }
}
