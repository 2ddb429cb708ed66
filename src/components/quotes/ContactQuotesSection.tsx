import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '../../domain/contact';
import { sortQuotes } from '../../domain/quote';
import { useRecords } from '../../hooks/useRecords';
import { PreviewSection } from '../sections/PreviewSection';
import { Button } from '../ui';
import { QuoteRow } from './QuoteRow';

export function ContactQuotesSection({ contact: { id: contactId } }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const quotes = useRecords('quotes');
  const contactQuotes = useMemo(
    () => sortQuotes(quotes.filter(quote => quote.contactId === contactId)),
    [quotes, contactId],
  );
  return (
    <PreviewSection
      title={t('quotes.quotes')}
      items={contactQuotes}
      previewCount={3}
      getKey={quote => quote.id}
      renderRow={quote => <QuoteRow quote={quote} />}
    >
      <Button
        variant="secondary"
        icon="add"
        label={t('quotes.newQuote')}
        onPress={() => navigation.navigate('QuoteEditor', { contactId })}
      />
    </PreviewSection>
  );
}
