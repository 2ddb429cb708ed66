import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BerthFilterBar } from '../../components/berths/BerthFilterBar';
import { BerthRow } from '../../components/berths/BerthRow';
import { BoatCard } from '../../components/boats/BoatCard';
import { BoatFilterSheet } from '../../components/boats/BoatFilterSheet';
import {
  Badge,
  IconButton,
  Inline,
  RowGroupItem,
  Screen,
  ScreenToolbar,
  SearchField,
  SegmentedTabs,
  Stack,
  StackHeader,
} from '../../components/ui';
import { filterBerths, type Berth, type BerthFilter } from '../../domain/berth';
import type { Boat } from '../../domain/boat';
import { countActiveCriteria, DEFAULT_BOAT_FILTER, filterBoats } from '../../domain/boatFilter';
import { useBoatsById } from '../../hooks/useBoats';
import { useBuyerFinder } from '../../hooks/useBuyerFinder';
import type { ScreenProps } from '../../navigation/routes';
import { fetchSharedBerths, fetchSharedBoats } from '../../services/marketplace';
import { PagedList } from './PagedList';
import { usePagedResults } from './usePagedResults';

function SharedBoatList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findBuyers = useBuyerFinder();
  const offeredBoatsById = useBoatsById();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(DEFAULT_BOAT_FILTER);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const pages = usePagedResults(
    fetchSharedBoats,
    useCallback((boats: Boat[]) => filterBoats(boats, filter, query), [filter, query]),
  );

  return (
    <>
      <ScreenToolbar>
        <Inline>
          <Stack fill>
            <SearchField placeholder={t('boats.searchPlaceholder')} onChangeQuery={setQuery} />
          </Stack>
          <IconButton
            icon="options-outline"
            variant={countActiveCriteria(filter) > 0 ? 'primary' : 'secondary'}
            label={t('marketplace.filter')}
            onPress={() => setIsFilterOpen(true)}
          />
        </Inline>
      </ScreenToolbar>
      <PagedList
        pages={pages}
        renderRow={boat => (
          <BoatCard
            boat={boat}
            buyerCount={findBuyers(boat).length}
            badges={
              offeredBoatsById.has(boat.id) && (
                <Badge tone="info" icon="checkmark" label={t('marketplace.offered')} />
              )
            }
            onPress={() => navigation.navigate('SharedBoat', { boatId: boat.id })}
          />
        )}
      />
      <BoatFilterSheet
        isOpen={isFilterOpen}
        isSortable={false}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsFilterOpen(false)}
      />
    </>
  );
}

function SharedBerthList() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<BerthFilter>({ query: '', mode: null });
  const pages = usePagedResults(
    fetchSharedBerths,
    useCallback((berths: Berth[]) => filterBerths(berths, filter), [filter]),
  );
  return (
    <>
      <BerthFilterBar filter={filter} onChange={setFilter} />
      <PagedList
        pages={pages}
        renderRow={(berth, index) => (
          <RowGroupItem index={index} rowCount={pages.results.length}>
            <BerthRow
              berth={berth}
              onPress={() => navigation.navigate('SharedBerth', { berthId: berth.id })}
            />
          </RowGroupItem>
        )}
      />
    </>
  );
}

export function MarketplaceScreen({ route }: ScreenProps<'Marketplace'>) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(route.params?.tab ?? 'boats');
  return (
    <Screen>
      <StackHeader title={t('marketplace.title')} />
      <ScreenToolbar>
        <SegmentedTabs
          options={['boats', 'berths']}
          value={tab}
          onChange={setTab}
          getLabel={option => t(option === 'boats' ? 'common.boats' : 'berths.title')}
        />
      </ScreenToolbar>
      {tab === 'boats' ? <SharedBoatList /> : <SharedBerthList />}
    </Screen>
  );
}
