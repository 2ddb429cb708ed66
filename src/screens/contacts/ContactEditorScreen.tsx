import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { Banner } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { EMPTY_CONTACT_INPUT, type ContactInput } from '../../domain/contact';
import { createContactFormSchema, createContactFormValues } from '../../domain/contactForm';
import { useEditedRecord, useIsLoaded } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createContact, updateContact } from '../../services/contacts';
import { ContactFields } from './ContactFields';
import { useDuplicateWarning } from './useDuplicateWarning';
import { useTags } from './useTags';

export function ContactEditorScreen({ route, navigation }: ScreenProps<'ContactEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const contact = useEditedRecord('contacts', route.params.contactId);
  const knownTags = useTags();
  const schema = useMemo(() => createContactFormSchema(knownTags), [knownTags]);
  const { duplicate, confirmSave } = useDuplicateWarning(contact);
  // The duplicate warning needs the existing contacts.
  const isLoaded = useIsLoaded('contacts');
  if (!isLoaded || (route.params.contactId && !contact))
    return <MissingRecordScreen collection="contacts" />;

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
