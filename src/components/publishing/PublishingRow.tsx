import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Boat } from '../../domain/boat';
import type { ListingState } from '../../domain/listing';
import { useChannelStatuses } from '../../hooks/usePublishing';
import { joinDetails } from '../../i18n/joinDetails';
import { Badge, IconAvatar, ListRow } from '../ui';
import { BadgeLine } from './BadgeLine';
import { LOAD_STATUS_KEYS } from './loadStatusKeys';

export function PublishingRow({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const statuses = useChannelStatuses(boat.id);
  const countChannels = (state: ListingState) =>
    statuses.status === 'loaded'
      ? statuses.data.filter(status => status.state === state).length
      : 0;
  const syncedCount = countChannels('synced');
  const queuedCount = countChannels('queued');
  const errorCount = countChannels('error');
  const summary = joinDetails(
    syncedCount > 0 && t('publishing.syncedCount', { count: syncedCount }),
    queuedCount > 0 && t('publishing.queuedCount', { number: queuedCount }),
    syncedCount + queuedCount + errorCount === 0 && t('publishing.notPublished'),
  );
  return (
    <ListRow
      title={t('publishing.title')}
      subtitle={statuses.status === 'loaded' ? summary : t(LOAD_STATUS_KEYS[statuses.status])}
      leading={<IconAvatar icon="globe-outline" tone={errorCount > 0 ? 'error' : 'info'} />}
      hasChevron
      onPress={() => navigation.navigate('Publishing', { boatId: boat.id })}
    >
      {errorCount > 0 && (
        <BadgeLine>
          <Badge tone="error" label={t('publishing.errorCount', { count: errorCount })} />
        </BadgeLine>
      )}
    </ListRow>
  );
}
