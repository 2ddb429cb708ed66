import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QuoteStatusBadge } from '../../components/quotes/QuoteStatusBadge';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { Avatar, Badge, Inline, ListRow, RowGroup, Stack, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { LOCALE_NAMES } from '../../domain/locale';
import { getModelTitle } from '../../domain/priceList';
import { getQuoteNumber, type Quote } from '../../domain/quote';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';

export function QuoteHeading({ quote }: { quote: Quote }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { userId } = useSession();
  const navigation = useNavigation();
  const contact = useRecord('contacts', quote.contactId);
  const owner = useRecord('users', quote.ownerUserId);
  const clientName = contact?.name ?? quote.contactName;
  return (
    <Stack gap="md">
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {getModelTitle(quote)}
        </Text>
        <Text variant="small" color="textSecondary">
          {joinDetails(
            t('quotes.number', { number: getQuoteNumber(quote) }),
            formatDate(quote.issueDate),
          )}
        </Text>
      </Stack>
      <Inline wrap>
        <QuoteStatusBadge status={quote.status} />
        <Badge icon="language-outline" label={LOCALE_NAMES[quote.lang]} />
        <SyncBadge collection="quotes" id={quote.id} />
      </Inline>
      <RowGroup>
        <ListRow
          title={clientName}
          subtitle={t(contact ? 'quotes.client' : 'quotes.deletedContact')}
          leading={<Avatar name={clientName} />}
          hasChevron={contact !== undefined}
          onPress={
            contact && (() => navigation.navigate('ContactDetail', { contactId: contact.id }))
          }
        />
        {owner && owner.id !== userId && (
          <ListRow
            title={owner.name}
            subtitle={t('quotes.managedByColleague')}
            leading={<Avatar name={owner.name} />}
          />
        )}
      </RowGroup>
    </Stack>
  );
}
