import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BadgeLine } from '../../components/publishing/BadgeLine';
import { Banner, Button, IconAvatar, ListRow, Stack, Text, Toggle } from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import type { Boat } from '../../domain/boat';
import { isPortal } from '../../domain/channel';
import { isAwaitingFetch, type ChannelStatus, type RequiredBoatField } from '../../domain/listing';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { StateBadge } from './StateBadge';
import { useListingActions } from './useListingActions';

function formatFieldNames(fields: RequiredBoatField[], t: TFunction): string {
  return fields
    .map(field =>
      field === 'englishDescription'
        ? t('publishing.englishDescription')
        : t(`boats.field.${field}`),
    )
    .join(', ');
}

export function ChannelRow({ boat, status }: { boat: Boat; status: ChannelStatus }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isPublished, setPublished, retryDelivery } = useListingActions(boat, status);
  const { channel, listing, state, error } = status;
  const name = isPortal(channel) ? channel.name : t('publishing.website');
  // Only an edit supplies a missing field, and the edit queues the listing again.
  const needsEdit = error === 'missingFields';
  const canRetry = isOnline && !needsEdit;

  function formatDetail(): string {
    if (!listing) return t('publishing.awaitingWithdrawal');
    if (isAwaitingFetch(channel, listing)) return t('publishing.awaitingFetch');
    return state === 'synced' && listing.syncedAt ? formatTimeAgo(listing.syncedAt) : '';
  }

  return (
    <Stack>
      <ListRow
        title={name}
        subtitle={state ? undefined : t('publishing.notPublished')}
        leading={
          <IconAvatar
            icon={isPortal(channel) ? 'globe-outline' : 'desktop-outline'}
            tone={isPublished ? 'primary' : 'neutral'}
          />
        }
        control={
          <Toggle label={name} value={isPublished} onChange={setPublished} disabled={!isOnline} />
        }
      >
        {state && (
          <BadgeLine>
            <StateBadge state={state} />
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {formatDetail()}
            </Text>
          </BadgeLine>
        )}
      </ListRow>
      {error && (
        <Stack style={styles.error}>
          <Banner
            tone="error"
            message={t(`publishing.error.${error}`, {
              fields: formatFieldNames(listing?.missingFields ?? [], t),
            })}
            action={canRetry ? { label: t('common.retry'), onPress: retryDelivery } : undefined}
          />
          {needsEdit && (
            <Button
              variant="link"
              label={t('boats.editBoat')}
              onPress={() => navigation.navigate('BoatEditor', { boatId: boat.id })}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 1 },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
