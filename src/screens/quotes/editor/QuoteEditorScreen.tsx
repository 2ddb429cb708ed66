import { useTranslation } from 'react-i18next';
import { DiscardGuard, Form } from '../../../components/form';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { Screen, StackHeader } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { quoteInputSchema, type QuoteInput } from '../../../domain/quote';
import {
  copyContactValues,
  copyPriceListValues,
  createEmptyQuoteValues,
} from '../../../domain/quoteForm';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useEditedRecord, useRecord, useRecords, useRecordsById } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { createQuote, updateQuote } from '../../../services/quotes';
import { NoPriceListsState } from '../priceLists/NoPriceListsState';
import { QuoteEditorSteps } from './QuoteEditorSteps';

export function QuoteEditorScreen({ route: { params }, navigation }: ScreenProps<'QuoteEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const user = useCurrentUser();
  const quotes = useRecords('quotes');
  const initialQuoteId = params.quoteId ?? params.sourceQuoteId;
  const initialQuote = useEditedRecord('quotes', initialQuoteId);
  const contact = useRecord('contacts', params.contactId);
  const priceList = useRecord('priceLists', params.priceListId);
  const hasPriceLists = useRecordsById('priceLists').size > 0;
  const title = t(params.quoteId ? 'quotes.editQuote' : 'quotes.newQuote');

  if (initialQuoteId && !initialQuote) return <MissingRecordScreen collection="quotes" />;
  if (!initialQuote && !hasPriceLists) {
    return (
      <Screen>
        <StackHeader title={title} />
        <NoPriceListsState />
      </Screen>
    );
  }

  async function saveQuote(input: QuoteInput) {
    if (params.quoteId && initialQuote) {
      await updateQuote(session, initialQuote, input);
      navigation.goBack();
    } else {
      navigation.replace('QuoteDetail', { quoteId: await createQuote(session, input) });
    }
  }

  const initialValues = initialQuote ?? {
    ...createEmptyQuoteValues(user, quotes),
    ...(contact && copyContactValues(contact, user.locale)),
    ...(priceList && copyPriceListValues(priceList)),
  };
  return (
    <Form schema={quoteInputSchema} initialValues={initialValues} onSubmit={saveQuote}>
      <DiscardGuard />
      <QuoteEditorSteps title={title} />
    </Form>
  );
}
