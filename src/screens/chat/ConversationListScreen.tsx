import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/ui';

export function ConversationListScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.chats')} />
    </Screen>
  );
}
