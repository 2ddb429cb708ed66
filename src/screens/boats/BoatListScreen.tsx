import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatFilterSheet } from '../../components/boats/BoatFilterSheet';
import { NoBoatsState } from '../../components/boats/NoBoatsState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { IconButton, Screen, TabHeader } from '../../components/ui';
import { DEFAULT_BOAT_FILTER } from '../../domain/boatFilter';
import { useBoats } from '../../hooks/useBoats';
import { BoatList } from './BoatList';

export function BoatListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const boats = useBoats();
  const [filter, setFilter] = useState(DEFAULT_BOAT_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const hasBoats = boats.length > 0;
  const openEditor = () => navigation.navigate('BoatEditor', {});

  return (
    <Screen>
      <TabHeader title={t('common.boats')}>
        {hasBoats && (
          <IconButton
            icon="options-outline"
            variant="secondary"
            label={t('boats.filterAndSort')}
            onPress={() => setIsFilterOpen(true)}
          />
        )}
        <IconButton icon="add" variant="primary" label={t('boats.newBoat')} onPress={openEditor} />
      </TabHeader>
      <OfflineBanner />
      {hasBoats ? (
        <BoatList boats={boats} filter={filter} onChangeFilter={setFilter} />
      ) : (
        <NoBoatsState />
      )}
      <BoatFilterSheet
        isOpen={isFilterOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}
