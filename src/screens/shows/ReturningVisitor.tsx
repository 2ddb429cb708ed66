import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../components/form';
import { Avatar, Banner, ListRow, RowGroup } from '../../components/ui';
import type { Contact } from '../../domain/contact';
import { findDuplicates } from '../../domain/duplicates';
import { getVisitorIdentity } from '../../domain/showVisit';
import { useContactSearch } from '../../hooks/useContactSearch';
import { useRecords } from '../../hooks/useRecords';
import { useWorkgroupCountry } from '../../hooks/useWorkgroupCountry';

const MIN_NAME_LENGTH = 3;
/** A shorter number is incomplete, and would make nearly every contact a candidate. */
const MIN_PHONE_LENGTH = 6;
const MAX_SUGGESTION_COUNT = 2;

/** Names the contact that the server will match, or suggests contacts with the typed name. */
export function ReturningVisitor() {
  const { t } = useTranslation();
  const contacts = useRecords('contacts');
  const country = useWorkgroupCountry();
  const nameField = useFormField<string>('name');
  const phoneField = useFormField<string>('phone');
  const emailField = useFormField<string>('email');
  const name = useDeferredValue(nameField.value.trim());
  const phone = useDeferredValue(
    phoneField.value.length < MIN_PHONE_LENGTH ? '' : phoneField.value,
  );
  const email = useDeferredValue(emailField.value.includes('@') ? emailField.value : '');

  const [knownContact] = useMemo(
    () => findDuplicates(getVisitorIdentity({ name, phone, email }), contacts, country),
    [name, phone, email, contacts, country],
  );
  const suggestions = useContactSearch(name)
    .contacts.slice(0, MAX_SUGGESTION_COUNT)
    .filter(contact => contact.phones.length + contact.emails.length > 0);

  function fillFromContact(contact: Contact) {
    nameField.setValue(contact.name);
    phoneField.setValue(contact.phones[0] ?? '');
    emailField.setValue(contact.emails[0] ?? '');
  }

  if (knownContact)
    return (
      <Banner tone="success" message={t('shows.returningVisitor', { name: knownContact.name })} />
    );
  if (name.length < MIN_NAME_LENGTH || phone || email || suggestions.length === 0) return null;
  return (
    <RowGroup>
      {suggestions.map(contact => (
        <ListRow
          key={contact.id}
          title={contact.name}
          subtitle={contact.phones[0] ?? contact.emails[0]}
          leading={<Avatar name={contact.name} />}
          onPress={() => fillFromContact(contact)}
        />
      ))}
    </RowGroup>
  );
}
