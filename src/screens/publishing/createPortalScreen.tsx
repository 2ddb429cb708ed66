import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRemoteRecordScreen } from '../../components/placeholders/MissingRemoteRecordScreen';
import type { Portal } from '../../domain/channel';
import { usePortals } from '../../hooks/usePublishing';

/** Returns a screen that renders `Content` while the portal in its route exists. */
export function createPortalScreen(Content: ComponentType<{ portal: Portal }>) {
  return function PortalScreen({ route }: { route: { params: { channelId: string } } }) {
    const { t } = useTranslation();
    const portals = usePortals();
    const portal =
      portals.status === 'loaded' && portals.data.find(({ id }) => id === route.params.channelId);
    if (portal) return <Content portal={portal} />;
    return (
      <MissingRemoteRecordScreen
        request={portals}
        icon="globe-outline"
        message={t('common.missingMessage')}
      />
    );
  };
}
