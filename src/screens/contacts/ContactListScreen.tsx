import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { NoContactsState } from '../../components/contacts/NoContactsState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconButton, Screen, TabHeader } from '../../components/ui';
import { useRecordsById } from '../../hooks/useRecords';
import { ContactList } from './ContactList';

export function ContactListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContacts = useRecordsById('contacts').size > 0;

  return (
    <Screen>
      <TabHeader title={t('common.contacts')}>
        <IconButton
          icon="add"
          variant="primary"
          label={t('contacts.newContact')}
          onPress={() => navigation.navigate('ContactEditor', {})}
        />
      </TabHeader>
      <OfflineBanner />
      {hasContacts ? <ContactList /> : <NoContactsState />}
    </Screen>
  );
}
