import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, PriceField, TextField } from '../../../components/form';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { useSession } from '../../../context/SessionContext';
import { priceListDetailsSchema } from '../../../domain/priceList';
import { useEditedRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { createPriceList, updatePriceList } from '../../../services/priceLists';

const EMPTY_VALUES = {
  shipyard: '',
  model: '',
  basePriceEur: null,
  validFrom: null,
  validUntil: null,
};

export function PriceListEditorScreen({ route, navigation }: ScreenProps<'PriceListEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const priceList = useEditedRecord('priceLists', route.params.priceListId);
  if (route.params.priceListId && !priceList)
    return <MissingRecordScreen collection="priceLists" />;
  return (
    <FormScreen
      title={t(priceList ? 'quotes.editPriceList' : 'quotes.newPriceList')}
      schema={priceListDetailsSchema}
      initialValues={priceList ?? EMPTY_VALUES}
      onSubmit={async input => {
        if (priceList) {
          await updatePriceList(session, priceList, input);
          navigation.goBack();
        } else {
          navigation.replace('PriceListDetail', {
            priceListId: await createPriceList(session, input),
          });
        }
      }}
    >
      <TextField name="shipyard" label={t('quotes.shipyard')} autoCapitalize="words" />
      <TextField name="model" label={t('boats.field.model')} autoCapitalize="words" />
      <PriceField name="basePriceEur" label={t('quotes.basePrice')} hint={t('quotes.beforeVat')} />
      <DateField name="validFrom" label={t('quotes.validFrom')} isOptional />
      <DateField name="validUntil" label={t('quotes.validUntil')} isOptional />
    </FormScreen>
  );
}
