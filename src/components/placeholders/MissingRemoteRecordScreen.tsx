import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteData } from '../../hooks/useRemoteData';
import { EmptyState, LoadState, Screen, StackHeader, type IconName } from '../ui';

interface MissingRemoteRecordScreenProps {
  /** The request for the record. `loaded` means that the server has none. */
  request: RemoteData<unknown>;
  icon: IconName;
  /** Says why the record is absent. */
  message: string;
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** Replaces the screen of an uncached record that has not loaded or no longer exists. */
export function MissingRemoteRecordScreen({
  request,
  ...emptyStateProps
}: MissingRemoteRecordScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader />
      {request.status === 'loaded' ? (
        <EmptyState title={t('common.missingTitle')} {...emptyStateProps} />
      ) : (
        <LoadState status={request.status} onRetry={request.reload} />
      )}
    </Screen>
  );
}
