import { useTranslation } from 'react-i18next';
import { FieldError, FormScreen, PriceField, TextField } from '../../../components/form';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { IconButton } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { optionalInputSchema, type Optional } from '../../../domain/priceList';
import { useDeleteConfirmation } from '../../../hooks/useDeleteConfirmation';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { updatePriceList } from '../../../services/priceLists';

export function OptionalEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'OptionalEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const confirmDeletion = useDeleteConfirmation();
  // `optionals` is written whole, so the edit applies to the current list, not the one at mount.
  const priceList = useRecord('priceLists', params.priceListId);
  if (!priceList) return <MissingRecordScreen collection="priceLists" />;

  const optional = priceList.optionals.find(({ code }) => code === params.code);
  const otherOptionals = priceList.optionals.filter(other => other !== optional);

  const saveAndClose = async (optionals: Optional[]) => {
    await updatePriceList(session, priceList, { optionals });
    navigation.goBack();
  };

  const saveOptional = (input: Optional) => {
    if (otherOptionals.some(({ code }) => code.toLowerCase() === input.code.toLowerCase()))
      throw new FieldError('code', t('quotes.duplicateCode'));
    return saveAndClose(
      optional
        ? priceList.optionals.map(other => (other === optional ? input : other))
        : [...otherOptionals, input],
    );
  };

  async function deleteOptional({ label }: Optional) {
    if (await confirmDeletion(label, t('quotes.deletePriceListMessage')))
      await saveAndClose(otherOptionals);
  }

  return (
    <FormScreen
      title={t(params.code ? 'quotes.editOptional' : 'quotes.newOptional')}
      schema={optionalInputSchema}
      initialValues={optional ?? { label: '', code: '', priceEur: null }}
      onSubmit={saveOptional}
      headerControls={
        optional && (
          <IconButton
            icon="trash-outline"
            label={t('quotes.deleteOptional')}
            onPress={() => deleteOptional(optional)}
          />
        )
      }
    >
      <TextField name="label" label={t('quotes.lineLabel')} autoCapitalize="sentences" />
      <TextField
        name="code"
        label={t('quotes.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PriceField name="priceEur" label={t('boats.field.priceEur')} hint={t('quotes.beforeVat')} />
    </FormScreen>
  );
}
