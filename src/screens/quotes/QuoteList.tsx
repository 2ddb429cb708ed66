import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuoteRow } from '../../components/quotes/QuoteRow';
import {
  Chip,
  ChipBar,
  NoResultsState,
  RowGroupItem,
  ScreenList,
  ScreenToolbar,
  SearchField,
} from '../../components/ui';
import { getModelTitle } from '../../domain/priceList';
import {
  getQuoteNumber,
  quoteStatusSchema,
  sortQuotes,
  type QuoteStatus,
} from '../../domain/quote';
import { filterByQuery } from '../../domain/searchText';
import { useRecords, useRecordsById } from '../../hooks/useRecords';

function useQuoteRows(status: QuoteStatus | null, query: string) {
  const quotes = useRecords('quotes');
  const contactsById = useRecordsById('contacts');
  const rows = useMemo(
    () =>
      sortQuotes(quotes.filter(quote => status === null || quote.status === status)).map(quote => ({
        quote,
        clientName: contactsById.get(quote.contactId)?.name ?? quote.contactName,
      })),
    [quotes, contactsById, status],
  );
  return filterByQuery(
    rows,
    query,
    ({ quote, clientName }) => `${clientName} ${getModelTitle(quote)} ${getQuoteNumber(quote)}`,
  );
}

export function QuoteList() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<QuoteStatus | null>(null);
  const rows = useQuoteRows(selectedStatus, query);
  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('quotes.searchPlaceholder')} onChangeQuery={setQuery} />
      </ScreenToolbar>
      <ChipBar>
        {[null, ...quoteStatusSchema.options].map(status => (
          <Chip
            key={status ?? 'all'}
            label={t(status ? `quotes.status.${status}` : 'common.all')}
            isSelected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </ChipBar>
      {rows.length === 0 ? (
        <NoResultsState />
      ) : (
        <ScreenList
          key={selectedStatus}
          data={rows}
          keyExtractor={row => row.quote.id}
          renderItem={({ item, index }) => (
            <RowGroupItem index={index} rowCount={rows.length}>
              <QuoteRow {...item} />
            </RowGroupItem>
          )}
        />
      )}
    </>
  );
}
