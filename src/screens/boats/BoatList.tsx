import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatCard } from '../../components/boats/BoatCard';
import { NetworkBadge } from '../../components/marketplace/NetworkBadge';
import { SyncBadge } from '../../components/sync/SyncBadge';
import {
  Chip,
  ChipBar,
  NoResultsState,
  ScreenList,
  ScreenToolbar,
  SearchField,
} from '../../components/ui';
import type { Boat, BoatStatus } from '../../domain/boat';
import {
  countActiveCriteria,
  DEFAULT_BOAT_FILTER,
  filterBoats,
  type BoatFilter,
} from '../../domain/boatFilter';
import { useBuyerFinder } from '../../hooks/useBuyerFinder';

const STATUSES: BoatStatus[] = ['available', 'under_offer', 'draft', 'sold'];

interface BoatListProps {
  boats: readonly Boat[];
  filter: BoatFilter;
  onChangeFilter: (filter: BoatFilter) => void;
}

const BoatListRow = memo(function BoatListRow({
  boat,
  buyerCount,
}: {
  boat: Boat;
  buyerCount: number;
}) {
  const navigation = useNavigation();
  return (
    <BoatCard
      boat={boat}
      buyerCount={buyerCount}
      badges={
        <>
          <NetworkBadge boat={boat} />
          <SyncBadge collection="boats" id={boat.id} />
        </>
      }
      onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
    />
  );
});

/** The search field, the status chips and the boats that satisfy them and `filter`. */
export function BoatList({ boats, filter, onChangeFilter }: BoatListProps) {
  const { t } = useTranslation();
  const findBuyers = useBuyerFinder();
  const listRef = useRef<FlashListRef<Boat>>(null);
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<BoatStatus | null>(null);
  const criterionCount = countActiveCriteria(filter);
  const resultsOfAnyStatus = useMemo(
    () => filterBoats(boats, filter, query),
    [boats, filter, query],
  );
  const results = useMemo(
    () => resultsOfAnyStatus.filter(boat => !selectedStatus || boat.status === selectedStatus),
    [resultsOfAnyStatus, selectedStatus],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, query, selectedStatus]);

  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('boats.searchPlaceholder')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      <ChipBar>
        {criterionCount > 0 && (
          <Chip
            isSelected
            icon="close"
            label={t('boats.activeFilterCount', { count: criterionCount })}
            onPress={() => onChangeFilter({ ...DEFAULT_BOAT_FILTER, sortOrder: filter.sortOrder })}
          />
        )}
        <Chip
          label={`${t('common.all')} ${resultsOfAnyStatus.length}`}
          isSelected={selectedStatus === null}
          onPress={() => setSelectedStatus(null)}
        />
        {STATUSES.map(status => (
          <Chip
            key={status}
            label={t(`boats.status.${status}`)}
            isSelected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipBar>
      {results.length === 0 ? (
        <NoResultsState />
      ) : (
        <ScreenList
          ref={listRef}
          data={results}
          keyExtractor={boat => boat.id}
          renderItem={({ item }) => (
            <BoatListRow boat={item} buyerCount={findBuyers(item).length} />
          )}
        />
      )}
    </>
  );
}
