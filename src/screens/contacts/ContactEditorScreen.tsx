import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Banner } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { EMPTY_CONTACT_INPUT, type Contact, type ContactInput } from '../../domain/contact';
import { createContactFormSchema, createContactFormValues } from '../../domain/contactForm';
import { useEditedRecord, useIsLoaded } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createContact, listKnownTags, updateContact } from '../../services/contacts';
import { ContactFields } from './ContactFields';
import { useDuplicateWarning } from './useDuplicateWarning';

interface ContactFormProps extends Pick<ScreenProps<'ContactEditor'>, 'navigation'> {
  contact: Contact | undefined;
}

/** Subscribes to no collection, so that a save does not render the form again before it closes. */
function ContactForm({ contact, navigation }: ContactFormProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [knownTags] = useState(() => listKnownTags(session));
  const schema = useMemo(() => createContactFormSchema(knownTags), [knownTags]);
  const { duplicate, confirmSave } = useDuplicateWarning(contact);

  async function saveContact(input: ContactInput) {
    if (!(await confirmSave(input))) return;
    if (contact) {
      await updateContact(session, contact, input);
      navigation.goBack();
    } else {
      navigation.replace('ContactDetail', { contactId: await createContact(session, input) });
    }
  }

  return (
    <FormScreen
      title={t(contact ? 'contacts.editContact' : 'contacts.newContact')}
      schema={schema}
      initialValues={createContactFormValues(contact ?? EMPTY_CONTACT_INPUT)}
      onSubmit={saveContact}
    >
      {duplicate && (
        <Banner
          tone="warning"
          message={t('contacts.duplicateMessage', { name: duplicate.name })}
          action={{
            label: t('contacts.openContact'),
            onPress: () => navigation.push('ContactDetail', { contactId: duplicate.id }),
          }}
        />
      )}
      <ContactFields contact={contact} knownTags={knownTags} />
    </FormScreen>
  );
}

export function ContactEditorScreen({ route, navigation }: ScreenProps<'ContactEditor'>) {
  const contact = useEditedRecord('contacts', route.params.contactId);
  // The tag suggestions and the duplicate warning need the existing contacts.
  const isLoaded = useIsLoaded('contacts');
  if (!isLoaded || (route.params.contactId && !contact))
    return <MissingRecordScreen collection="contacts" />;
  return <ContactForm contact={contact} navigation={navigation} />;
}
