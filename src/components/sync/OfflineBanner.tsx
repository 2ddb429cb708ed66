import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../context/AdaptersContext';
import { Banner, ScreenToolbar } from '../ui';

/** Goes below a screen's header. Pass `message` when the screen's feature needs a connection. */
export function OfflineBanner({ message }: { message?: string }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <ScreenToolbar>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={message ?? t('common.offlineBanner')}
      />
    </ScreenToolbar>
  );
}
