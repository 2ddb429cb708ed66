import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { EmptyState, LoadState, Screen, StackHeader } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import type { MarketplaceItem } from '../../domain/marketplace';
import { useSubscription } from '../../hooks/useRemoteData';
import { subscribeToSharedRecord } from '../../services/marketplace';

interface SharedRecordLoaderProps<Item> extends MarketplaceItem {
  schema: z.ZodType<Item>;
  renderScreen: (record: Item) => ReactNode;
}

/** Renders a screen for another workgroup's record while it is on the marketplace. */
export function SharedRecordLoader<Item>({
  collection,
  id,
  schema,
  renderScreen,
}: SharedRecordLoaderProps<Item>) {
  const { t } = useTranslation();
  const session = useSession();
  const result = useSubscription<Item | null>(
    useCallback(
      (onData, onError) =>
        subscribeToSharedRecord(session, { collection, id }, schema, onData, onError),
      [session, collection, id, schema],
    ),
  );
  if (result.status === 'loaded' && result.data) return renderScreen(result.data);
  return (
    <Screen>
      <StackHeader />
      {result.status === 'loaded' ? (
        <EmptyState
          icon="globe-outline"
          title={t('common.missingTitle')}
          message={t('marketplace.withdrawnMessage')}
        />
      ) : (
        <LoadState status={result.status} onRetry={result.reload} />
      )}
    </Screen>
  );
}
