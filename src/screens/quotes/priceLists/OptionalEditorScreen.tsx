import { useTranslation } from 'react-i18next';
import { FieldError, FormScreen, PriceField, TextField } from '../../../components/form';
import { MissingRecordScreen } from '../../../components/sync/MissingRecordScreen';
import { IconButton } from '../../../components/ui';
import { useSession } from '../../../context/SessionContext';
import { optionalInputSchema, type Optional } from '../../../domain/priceList';
import { useDeleteAndClose } from '../../../hooks/useDeleteAndClose';
import { useRecord } from '../../../hooks/useRecords';
import type { ScreenProps } from '../../../navigation/routes';
import { updatePriceList } from '../../../services/priceLists';

export function OptionalEditorScreen({
  route: { params },
  navigation,
}: ScreenProps<'OptionalEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  // `optionals` is written whole, so the edit applies to the current list, not the one at mount.
  const priceList = useRecord('priceLists', params.priceListId);
  if (!priceList) return <MissingRecordScreen collection="priceLists" />;

  const optional = priceList.optionals.find(({ code }) => code === params.code);
  const otherOptionals = priceList.optionals.filter(other => other !== optional);

  const saveOptional = async (input: Optional) => {
    if (otherOptionals.some(({ code }) => code.toLowerCase() === input.code.toLowerCase()))
      throw new FieldError('code', t('quotes.duplicateCode'));
    const optionals = optional
      ? priceList.optionals.map(other => (other === optional ? input : other))
      : [...otherOptionals, input];
    await updatePriceList(session, priceList, { optionals });
    navigation.goBack();
  };

  const confirmAndDelete = ({ label }: Optional) =>
    deleteAndClose(label, t('quotes.deletePriceListMessage'), () =>
      updatePriceList(session, priceList, { optionals: otherOptionals }),
    );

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
            onPress={() => confirmAndDelete(optional)}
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
