import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceWithBadges } from '../../../components/quotes/PriceWithBadges';
import { SyncBadge } from '../../../components/sync/SyncBadge';
import {
  Badge,
  IconAvatar,
  ListRow,
  NoResultsState,
  RowGroupItem,
  ScreenList,
  ScreenToolbar,
  SearchField,
} from '../../../components/ui';
import {
  getModelTitle,
  isPriceListExpired,
  sortPriceLists,
  type PriceList,
} from '../../../domain/priceList';
import { filterByQuery } from '../../../domain/searchText';
import { useFormat } from '../../../hooks/useFormat';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';

interface PriceListBrowserProps {
  /** When defined, the rows are choices instead of links. */
  selectedId?: string;
  onSelect: (priceList: PriceList) => void;
}

/** Every price list of the workgroup, below a search field. */
export function PriceListBrowser({ selectedId, onSelect }: PriceListBrowserProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormat();
  const today = useToday();
  const [query, setQuery] = useState('');
  const priceLists = useRecords('priceLists');
  const sortedLists = useMemo(() => sortPriceLists(priceLists), [priceLists]);
  const results = filterByQuery(sortedLists, query, getModelTitle);
  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('common.search')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      {results.length === 0 ? (
        <NoResultsState />
      ) : (
        <ScreenList
          data={results}
          keyExtractor={priceList => priceList.id}
          renderItem={({ item: priceList, index }) => (
            <RowGroupItem index={index} rowCount={results.length}>
              <ListRow
                title={getModelTitle(priceList)}
                leading={<IconAvatar icon="boat-outline" />}
                hasChevron={selectedId === undefined}
                isSelected={priceList.id === selectedId}
                onPress={() => onSelect(priceList)}
              >
                <PriceWithBadges price={formatPrice(priceList.basePriceEur)}>
                  <SyncBadge collection="priceLists" id={priceList.id} />
                  {isPriceListExpired(priceList, today) && (
                    <Badge tone="warning" icon="warning-outline" label={t('quotes.expired')} />
                  )}
                </PriceWithBadges>
              </ListRow>
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}
