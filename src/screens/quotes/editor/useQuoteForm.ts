import { useForm, useFormState } from 'react-final-form';
import type { QuoteFormValues } from '../../../domain/quoteForm';
import { useRecord } from '../../../hooks/useRecords';

export function useQuoteForm() {
  const form = useForm();
  const { values } = useFormState<QuoteFormValues>({ subscription: { values: true } });
  return {
    values,
    /** Undefined until one is chosen, and after it was deleted. */
    priceList: useRecord('priceLists', values.priceListId),
    changeValues: (changes: Partial<QuoteFormValues>) =>
      form.batch(() =>
        Object.entries(changes).forEach(([name, value]) => form.change(name, value)),
      ),
  };
}
