import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, Inline, ListRow } from '../../components/ui';
import type { Contact } from '../../domain/contact';

interface ContactRowProps {
  contact: Contact;
  subtitle: string;
}

export const ContactRow = memo(function ContactRow({ contact, subtitle }: ContactRowProps) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={contact.name}
      subtitle={subtitle}
      leading={<Avatar name={contact.name} />}
      onPress={() => navigation.navigate('ContactDetail', { contactId: contact.id })}
    >
      <Inline>
        <SyncBadge collection="contacts" id={contact.id} />
      </Inline>
    </ListRow>
  );
});
