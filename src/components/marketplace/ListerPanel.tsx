import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import type { MarketplaceItem } from '../../domain/marketplace';
import { useOpenDirectConversation } from '../../hooks/useOpenDirectConversation';
import { useFetch } from '../../hooks/useRemoteData';
import { fetchLister } from '../../services/marketplace';
import { Avatar, Banner, Button, Inline, Panel, SectionLoadState, Stack, Text } from '../ui';

/** Names who lists a shared record, and opens a chat whose draft names it by `title`. */
export function ListerPanel({ collection, id, title }: MarketplaceItem & { title: string }) {
  const { t } = useTranslation();
  const session = useSession();
  const openConversation = useOpenDirectConversation();
  const result = useFetch(
    useCallback(() => fetchLister(session, { collection, id }), [session, collection, id]),
  );
  if (result.status !== 'loaded')
    return <SectionLoadState status={result.status} onRetry={result.reload} />;

  const lister = result.data;
  if (!lister) return <Banner tone="warning" message={t('marketplace.listerUnavailable')} />;
  return (
    <Panel>
      <Inline gap="md">
        <Avatar name={lister.name} />
        <Stack fill>
          <Text variant="rowTitle">{lister.company}</Text>
          <Text variant="small" color="textSecondary">
            {lister.name}
          </Text>
        </Stack>
      </Inline>
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('marketplace.contactLister')}
        onPress={() => openConversation(lister.userId, t('marketplace.messageDraft', { title }))}
      />
    </Panel>
  );
}
