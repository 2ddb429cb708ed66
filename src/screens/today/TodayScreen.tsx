import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../components/ui';

export function TodayScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.today')} />
    </Screen>
  );
}
