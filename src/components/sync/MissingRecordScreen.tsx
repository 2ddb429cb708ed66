import { useTranslation } from 'react-i18next';
import type { CollectionName } from '../../domain/cachedCollections';
import { useIsLoaded } from '../../hooks/useRecords';
import { EmptyState, Screen, StackHeader } from '../ui';
import { CacheLoadState } from './CacheLoadState';

/** Replaces a detail screen whose record is still loading or was deleted. */
export function MissingRecordScreen({ collection }: { collection: CollectionName }) {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded(collection);
  return (
    <Screen>
      <StackHeader />
      {isLoaded ? (
        <EmptyState
          icon="trash-outline"
          title={t('common.missingTitle')}
          message={t('common.missingMessage')}
        />
      ) : (
        <CacheLoadState />
      )}
    </Screen>
  );
}
