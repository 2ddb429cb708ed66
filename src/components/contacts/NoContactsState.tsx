import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../placeholders/EmptyCollectionState';
import { Button } from '../ui';

/** Replaces a list of contacts while the workgroup has none, or none has loaded. */
export function NoContactsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyCollectionState
      collection="contacts"
      icon="people-outline"
      title={t('contacts.emptyTitle')}
      message={t('contacts.emptyMessage')}
    >
      <Button
        icon="add"
        label={t('contacts.addContact')}
        onPress={() => navigation.navigate('ContactEditor', {})}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('common.import')}
        onPress={() => navigation.navigate('Import', { recordType: 'contacts' })}
      />
    </EmptyCollectionState>
  );
}
