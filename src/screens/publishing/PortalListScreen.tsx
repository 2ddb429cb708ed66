import { useTranslation } from 'react-i18next';
import { usePortals } from '../../hooks/usePublishing';
import type { ScreenProps } from '../../navigation/routes';
import { ConnectionListScreen } from './ConnectionListScreen';
import { PortalRow } from './PortalRow';

export function PortalListScreen({ navigation }: ScreenProps<'PortalList'>) {
  const { t } = useTranslation();
  return (
    <ConnectionListScreen
      title={t('publishing.portals')}
      items={usePortals()}
      renderRow={portal => (
        <PortalRow
          key={portal.id}
          portal={portal}
          onPress={() => navigation.navigate('PortalDetail', { channelId: portal.id })}
        />
      )}
      icon="globe-outline"
      emptyTitle={t('publishing.noPortalsTitle')}
      hint={t('publishing.portalsHint')}
      addAction={{
        label: t('publishing.connectPortal'),
        onPress: () => navigation.navigate('NewPortal'),
      }}
    />
  );
}
