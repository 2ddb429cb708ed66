import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FieldRow,
  FormScreen,
  LengthField,
  PriceField,
  TextField,
  useFormField,
} from '../../components/form';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { useSession } from '../../context/SessionContext';
import {
  berthInputSchema,
  berthModeSchema,
  rentPeriodSchema,
  type BerthInput,
  type BerthMode,
} from '../../domain/berth';
import { useEditedRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { createBerth, updateBerth } from '../../services/berths';

const EMPTY_VALUES = {
  marina: '',
  code: '',
  lengthM: null,
  widthM: null,
  mode: 'sale',
  priceEur: null,
  rentPeriod: null,
};

function RentPeriodField() {
  const { t } = useTranslation();
  if (useFormField<BerthMode>('mode').value !== 'rent') return null;
  return (
    <ChoiceField
      name="rentPeriod"
      label={t('berths.period')}
      options={rentPeriodSchema.options}
      getLabel={period => t(`berths.period.${period}`)}
    />
  );
}

export function BerthEditorScreen({ route, navigation }: ScreenProps<'BerthEditor'>) {
  const { t } = useTranslation();
  const session = useSession();
  const berth = useEditedRecord('berths', route.params.berthId);
  if (route.params.berthId && !berth) return <MissingRecordScreen collection="berths" />;

  async function saveBerth(input: BerthInput) {
    if (berth) {
      await updateBerth(session, berth, input);
      navigation.goBack();
    } else {
      navigation.replace('BerthDetail', { berthId: await createBerth(session, input) });
    }
  }

  return (
    <FormScreen
      title={t(berth ? 'berths.editBerth' : 'berths.newBerth')}
      schema={berthInputSchema}
      initialValues={berth ?? EMPTY_VALUES}
      onSubmit={saveBerth}
    >
      <TextField
        name="marina"
        label={t('berths.marina')}
        icon="location-outline"
        autoCapitalize="words"
      />
      <TextField
        name="code"
        label={t('berths.code')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <LengthField name="lengthM" label={t('boats.field.lengthM')} />
        <LengthField name="widthM" label={t('berths.width')} />
      </FieldRow>
      <ChoiceField
        name="mode"
        label={t('berths.mode')}
        options={berthModeSchema.options}
        getLabel={mode => t(`berths.mode.${mode}`)}
      />
      <PriceField name="priceEur" label={t('boats.field.priceEur')} />
      <RentPeriodField />
    </FormScreen>
  );
}
