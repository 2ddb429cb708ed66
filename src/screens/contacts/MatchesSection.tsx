import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BoatImage, BoatThumbnail } from '../../components/boats/BoatImage';
import { EmptySection } from '../../components/sections/EmptySection';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { NetworkBadge } from '../../components/marketplace/NetworkBadge';
import { CacheSectionLoadState } from '../../components/sync/CacheLoadState';
import {
  Banner,
  Inline,
  ListRow,
  Panel,
  Section,
  Stack,
  Text,
  Touchable,
} from '../../components/ui';
import { getBoatTitle, getCoverUrl, type Boat } from '../../domain/boat';
import type { Contact } from '../../domain/contact';
import { findMatchingBoats, hasMatchCriteria } from '../../domain/matching';
import { useBoats } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useOwnershipIndex } from '../../hooks/useOwnershipIndex';
import { useIsLoaded } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { spacing } from '../../theme/tokens';

const CAROUSEL_BOAT_COUNT = 8;

export function MatchesSection({ contact, isOwner }: { contact: Contact; isOwner: boolean }) {
  const { t } = useTranslation();
  const { formatLength, formatPrice } = useFormat();
  const navigation = useNavigation();
  const boats = useBoats();
  const ownership = useOwnershipIndex();
  const matches = useMemo(
    () => findMatchingBoats(contact, boats, ownership).sort((a, b) => b.createdAt - a.createdAt),
    [contact, boats, ownership],
  );
  if (!useIsLoaded('boats', 'contactBoatLinks', 'networkOffers')) {
    return (
      <Section title={t('contacts.matches')}>
        <CacheSectionLoadState />
      </Section>
    );
  }

  const hasCriteria = hasMatchCriteria(contact.habits);
  const getPriceText = ({ priceEur }: Boat) => (priceEur === null ? '–' : formatPrice(priceEur));
  const openBoat = (boat: Boat) => navigation.navigate('BoatDetail', { boatId: boat.id });
  const addHabitsAction = {
    label: t('contacts.addHabits'),
    onPress: () => navigation.navigate('ContactEditor', { contactId: contact.id }),
  };

  return (
    <PreviewSection
      title={t('contacts.matches')}
      items={matches}
      previewCount={0}
      getKey={boat => boat.id}
      renderRow={boat => (
        <ListRow
          title={getBoatTitle(boat)}
          subtitle={joinDetails(
            boat.year,
            boat.lengthM && formatLength(boat.lengthM),
            getPriceText(boat),
          )}
          leading={<BoatThumbnail url={getCoverUrl(boat)} />}
          hasChevron
          onPress={() => openBoat(boat)}
        >
          <Inline>
            <NetworkBadge boat={boat} />
          </Inline>
        </ListRow>
      )}
    >
      {!hasCriteria && (
        <Banner
          tone="info"
          message={t('contacts.noHabits')}
          action={isOwner ? addHabitsAction : undefined}
        />
      )}
      {hasCriteria && matches.length === 0 && (
        <EmptySection icon="boat-outline" message={t('contacts.noMatches')} />
      )}
      {matches.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {matches.slice(0, CAROUSEL_BOAT_COUNT).map(boat => (
            <Touchable
              key={boat.id}
              label={`${getBoatTitle(boat)}, ${getPriceText(boat)}`}
              onPress={() => openBoat(boat)}
            >
              <Panel isPadded={false} style={styles.card}>
                <BoatImage url={getCoverUrl(boat)} iconSize={32} style={styles.photo} />
                <Stack style={styles.badge}>
                  <NetworkBadge boat={boat} />
                </Stack>
                <Stack style={styles.caption}>
                  <Text variant="label" numberOfLines={2}>
                    {getBoatTitle(boat)}
                  </Text>
                  <Text variant="label" color="primary">
                    {getPriceText(boat)}
                  </Text>
                </Stack>
              </Panel>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </PreviewSection>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  carouselContent: { gap: spacing.md, paddingHorizontal: spacing.lg },
  card: { width: 156, flexGrow: 1 },
  photo: { height: 92 },
  badge: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  caption: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
