import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { MissingRemoteRecordScreen } from '../../components/placeholders/MissingRemoteRecordScreen';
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
    <MissingRemoteRecordScreen
      request={result}
      icon="globe-outline"
      message={t('marketplace.withdrawnMessage')}
    />
  );
}
