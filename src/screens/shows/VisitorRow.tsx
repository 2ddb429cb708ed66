import { useNavigation } from '@react-navigation/native';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, ListRow } from '../../components/ui';
import { getBoatTitle } from '../../domain/boat';
import type { ShowVisit } from '../../domain/showVisit';
import { useBoat } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';

/** Opens the contact once the server has found or created it. */
export function VisitorRow({ visit }: { visit: ShowVisit }) {
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormat();
  const boat = useBoat(visit.boatId);
  const contact = useRecord('contacts', visit.contactId);
  return (
    <ListRow
      title={visit.name}
      subtitle={joinDetails(
        boat ? getBoatTitle(boat) : visit.phone || visit.email,
        formatTimeAgo(visit.at),
      )}
      leading={<Avatar name={visit.name} />}
      trailing={<SyncBadge collection="showVisits" id={visit.id} />}
      hasChevron={contact !== undefined}
      onPress={contact && (() => navigation.navigate('ContactDetail', { contactId: contact.id }))}
    />
  );
}
