import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import type { CollectionName } from '../../domain/cachedCollections';
import { useSyncStatus } from '../../hooks/useRecords';
import { Badge, Touchable } from '../ui';

/** Shows that a record has an unsent edit, and offers Retry for a failed one. */
export function SyncBadge({ collection, id }: { collection: CollectionName; id: string }) {
  const { t } = useTranslation();
  const { sync } = useSession();
  const status = useSyncStatus(collection, id);
  if (status === 'synced') return null;
  if (status === 'pending')
    return <Badge tone="warning" icon="cloud-upload-outline" label={t('common.pending')} />;
  return (
    <Touchable
      label={t('common.notSynced')}
      hitSlop={10}
      onPress={() => sync.retryFailedMutations()}
    >
      <Badge tone="error" icon="refresh" label={t('common.notSynced')} />
    </Touchable>
  );
}
