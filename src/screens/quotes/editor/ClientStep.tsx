import { useTranslation } from 'react-i18next';
import { ContactPickerSheet } from '../../../components/contacts/ContactPicker';
import { LocaleField, PickerField } from '../../../components/form';
import { Banner, BottomSheet, ScreenContent } from '../../../components/ui';
import { getModelTitle, type PriceList } from '../../../domain/priceList';
import {
  copyContactValues,
  copyPriceListValues,
  hasOutdatedPrices,
} from '../../../domain/quoteForm';
import { useFormat } from '../../../hooks/useFormat';
import { useRecordsById } from '../../../hooks/useRecords';
import { ExpiryBanner } from '../priceLists/ExpiryBanner';
import { PriceListBrowser } from '../priceLists/PriceListBrowser';
import { useQuoteForm } from './useQuoteForm';

export function ClientStep() {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { values, priceList, changeValues } = useQuoteForm();
  const contactsById = useRecordsById('contacts');

  function selectContact(contactId: string) {
    const contact = contactsById.get(contactId);
    if (contact) changeValues(copyContactValues(contact, locale));
  }

  function selectPriceList(selectedList: PriceList) {
    if (selectedList.id !== values.priceListId) changeValues(copyPriceListValues(selectedList));
  }

  return (
    <ScreenContent>
      <PickerField
        name="contactId"
        label={t('quotes.client')}
        icon="person-outline"
        getText={id => contactsById.get(id)?.name ?? values.contactName}
        renderSheet={sheetProps => <ContactPickerSheet {...sheetProps} onSelect={selectContact} />}
      />
      <PickerField
        name="priceListId"
        label={t('quotes.shipyardAndModel')}
        icon="boat-outline"
        getText={() => getModelTitle(values)}
        renderSheet={sheetProps => (
          <BottomSheet {...sheetProps} isTall>
            <PriceListBrowser
              selectedId={values.priceListId}
              onSelect={selectedList => {
                sheetProps.onClose();
                selectPriceList(selectedList);
              }}
            />
          </BottomSheet>
        )}
      />
      {priceList && <ExpiryBanner priceList={priceList} />}
      {priceList && hasOutdatedPrices(values, priceList) && (
        <Banner
          tone="info"
          message={t('quotes.pricesChanged')}
          action={{
            label: t('quotes.updatePrices'),
            onPress: () => changeValues(copyPriceListValues(priceList, values.optionals)),
          }}
        />
      )}
      <LocaleField name="lang" label={t('quotes.pdfLanguage')} />
    </ScreenContent>
  );
}
