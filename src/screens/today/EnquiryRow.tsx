import { useNavigation } from '@react-navigation/native';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { ListRow, Text } from '../../components/ui';
import type { OpenEnquiry } from '../../domain/agenda';
import { getBoatTitle, getCoverUrl } from '../../domain/boat';
import { useBoat } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/joinDetails';

export function EnquiryRow({ enquiry, contact }: OpenEnquiry) {
  const navigation = useNavigation();
  const { formatTimeAgo } = useFormat();
  const boat = useBoat(enquiry.boatId);
  return (
    <ListRow
      title={contact.name}
      subtitle={joinDetails(boat && getBoatTitle(boat), formatTimeAgo(enquiry.at))}
      leading={<BoatThumbnail url={boat ? getCoverUrl(boat) : null} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
    >
      {enquiry.text !== '' && (
        <Text variant="small" numberOfLines={3}>
          {enquiry.text}
        </Text>
      )}
    </ListRow>
  );
}
