import { useNavigation } from '@react-navigation/native';
import { getModelTitle } from '../../domain/priceList';
import type { Quote } from '../../domain/quote';
import { calculateQuoteTotals } from '../../domain/quoteTotals';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/joinDetails';
import { SyncBadge } from '../sync/SyncBadge';
import { Avatar, IconAvatar, ListRow } from '../ui';
import { PriceWithBadges } from './PriceWithBadges';
import { QuoteStatusBadge } from './QuoteStatusBadge';

/** Opens the quote. Omit `clientName` on that client's own screen. */
export function QuoteRow({ quote, clientName }: { quote: Quote; clientName?: string }) {
  const navigation = useNavigation();
  const { formatExactPrice, formatShortDate } = useFormat();
  return (
    <ListRow
      title={getModelTitle(quote)}
      subtitle={joinDetails(clientName, formatShortDate(quote.issueDate))}
      leading={
        clientName ? <Avatar name={clientName} /> : <IconAvatar icon="document-text-outline" />
      }
      onPress={() => navigation.navigate('QuoteDetail', { quoteId: quote.id })}
    >
      <PriceWithBadges price={formatExactPrice(calculateQuoteTotals(quote).totalEur)}>
        <SyncBadge collection="quotes" id={quote.id} />
        <QuoteStatusBadge status={quote.status} />
      </PriceWithBadges>
    </ListRow>
  );
}
