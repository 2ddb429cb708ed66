import { StyleSheet } from 'react-native';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { DeadlineBadge } from '../../components/deals/DeadlineBadge';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, Inline, Panel, Stack, Text } from '../../components/ui';
import { getBoatTitle, getCoverUrl } from '../../domain/boat';
import { isCardOpen, type Card } from '../../domain/card';
import { useBoat } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { PriorityBadge } from './PriorityBadge';

export function DealCard({ card }: { card: Card }) {
  const { colors } = useTheme();
  const { formatPrice } = useFormat();
  const contact = useRecord('contacts', card.contactId);
  const owner = useRecord('users', card.ownerUserId);
  const isOpen = isCardOpen(card, useRecord('boards', card.boardId));
  const boat = useBoat(card.boatId);
  const value = card.valueEur !== null && (
    <Text variant="label" color="primary">
      {formatPrice(card.valueEur)}
    </Text>
  );

  return (
    <Panel style={styles.card}>
      <Inline>
        <Stack fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {card.title}
          </Text>
          {contact && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {contact.name}
            </Text>
          )}
        </Stack>
        {owner && <Avatar name={owner.name} size={30} />}
      </Inline>
      {boat ? (
        <Inline style={[styles.boat, { backgroundColor: colors.inset }]}>
          <BoatThumbnail url={getCoverUrl(boat)} />
          <Stack fill>
            <Text variant="label" numberOfLines={1}>
              {getBoatTitle(boat)}
            </Text>
            {value}
          </Stack>
        </Inline>
      ) : (
        value
      )}
      <Inline wrap gap="xs" style={styles.badges}>
        <PriorityBadge priority={card.priority} />
        {isOpen && card.deadline !== null && <DeadlineBadge deadline={card.deadline} />}
        <SyncBadge collection="cards" id={card.id} />
      </Inline>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.md },
  boat: { padding: 6, borderRadius: radius.sm },
  badges: { paddingRight: spacing.xxxl },
});
