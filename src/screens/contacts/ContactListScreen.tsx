import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/ui';

export function ContactListScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.contacts')} />
    </Screen>
  );
}
