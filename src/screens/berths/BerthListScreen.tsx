import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../../components/placeholders/EmptyCollectionState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { Button, IconButton, Screen, StackHeader } from '../../components/ui';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { BerthList } from './BerthList';

export function BerthListScreen({ navigation }: ScreenProps<'BerthList'>) {
  const { t } = useTranslation();
  const berths = useRecords('berths');
  const openEditor = () => navigation.navigate('BerthEditor', {});

  return (
    <Screen>
      <StackHeader title={t('berths.title')}>
        <IconButton
          icon="globe-outline"
          variant="secondary"
          label={t('marketplace.title')}
          onPress={() => navigation.navigate('Marketplace', { tab: 'berths' })}
        />
        <IconButton
          icon="add"
          variant="primary"
          label={t('berths.newBerth')}
          onPress={openEditor}
        />
      </StackHeader>
      <OfflineBanner />
      {berths.length > 0 ? (
        <BerthList berths={berths} />
      ) : (
        <EmptyCollectionState
          collection="berths"
          icon="location-outline"
          title={t('berths.emptyTitle')}
          message={t('berths.emptyMessage')}
        >
          <Button icon="add" label={t('berths.addBerth')} onPress={openEditor} />
        </EmptyCollectionState>
      )}
    </Screen>
  );
}
