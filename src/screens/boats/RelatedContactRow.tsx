import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '../../components/ui';
import type { Contact } from '../../domain/contact';

export function RelatedContactRow({
  contact,
  subtitle = contact.company,
}: {
  contact: Contact;
  subtitle?: string;
}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={contact.name}
      subtitle={subtitle}
      leading={<Avatar name={contact.name} />}
      hasChevron
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
    />
  );
}
