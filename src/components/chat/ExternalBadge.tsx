import { useTranslation } from 'react-i18next';
import { Badge } from '../ui';

export function ExternalBadge() {
  const { t } = useTranslation();
  return <Badge tone="info" label={t('chat.external')} />;
}
