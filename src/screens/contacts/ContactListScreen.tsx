import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CacheLoadState } from '../../components/sync/CacheLoadState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button, EmptyState, IconButton, Screen, TabHeader } from '../../components/ui';
import { useIsLoaded, useRecordsById } from '../../hooks/useRecords';
import { ContactList } from './ContactList';

export function ContactListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLoaded = useIsLoaded('contacts');
  const hasContacts = useRecordsById('contacts').size > 0;
  const openEditor = () => navigation.navigate('ContactEditor', {});

  return (
    <Screen>
      <TabHeader title={t('common.contacts')}>
        <IconButton
          icon="add"
          variant="primary"
          label={t('contacts.newContact')}
          onPress={openEditor}
        />
      </TabHeader>
      <OfflineBanner />
      {hasContacts && <ContactList />}
      {!hasContacts && !isLoaded && <CacheLoadState />}
      {!hasContacts && isLoaded && (
        <EmptyState
          icon="people-outline"
          title={t('contacts.emptyTitle')}
          message={t('contacts.emptyMessage')}
        >
          <Button icon="add" label={t('contacts.addContact')} onPress={openEditor} />
          <Button
            variant="secondary"
            icon="download-outline"
            label={t('common.import')}
            onPress={() => navigation.navigate('Import', { recordType: 'contacts' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
