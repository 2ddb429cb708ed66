import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { BerthFilterBar } from '../../components/berths/BerthFilterBar';
import { BerthRow } from '../../components/berths/BerthRow';
import { NoResultsState, RowGroupItem, ScreenList } from '../../components/ui';
import { filterBerths, getBerthTitle, type Berth, type BerthFilter } from '../../domain/berth';

/** The search field, the mode chips and the berths that satisfy them. */
export function BerthList({ berths }: { berths: readonly Berth[] }) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<BerthFilter>({ query: '', mode: null });
  const sortedBerths = useMemo(
    () => [...berths].sort((a, b) => getBerthTitle(a).localeCompare(getBerthTitle(b))),
    [berths],
  );
  const results = filterBerths(sortedBerths, filter);
  return (
    <>
      <BerthFilterBar filter={filter} onChange={setFilter} />
      {results.length === 0 ? (
        <NoResultsState />
      ) : (
        <ScreenList
          data={results}
          keyExtractor={berth => berth.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={results.length}>
              <BerthRow
                berth={item}
                onPress={() => navigation.navigate('BerthDetail', { berthId: item.id })}
              />
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}
