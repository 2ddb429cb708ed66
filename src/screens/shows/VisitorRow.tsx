import { useNavigation } from '@react-navigation/native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, ListRow, Text } from '../../components/ui';
import { getBoatTitle } from '../../domain/boat';
import type { ShowVisit } from '../../domain/showVisit';
import { useBoat } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';

/** Opens the contact once the server has found or created it. */
export function VisitorRow({ visit }: { visit: ShowVisit }) {
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormat();
  const boat = useBoat(visit.boatId);
  const contact = useRecord('contacts', visit.contactId);
  return (
    <ListRow
      title={visit.name}
      subtitle={boat ? getBoatTitle(boat) : visit.phone || visit.email}
      leading={<Avatar name={visit.name} />}
      trailing={<SyncBadge collection="showVisits" id={visit.id} />}
      hasChevron={contact !== undefined}
      onPress={contact && (() => navigation.navigate('ContactDetail', { contactId: contact.id }))}
    >
      <Text variant="caption" color="textSecondary">
        {formatTimeAgo(visit.at)}
      </Text>
    </ListRow>
  );
}
