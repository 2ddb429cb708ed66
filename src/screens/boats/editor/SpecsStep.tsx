import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FieldRow,
  LengthField,
  NumberField,
  TextField,
} from '../../../components/form';
import { fuelSchema } from '../../../domain/boat';
import { LAST_INPUT_PROPS } from './lastInputProps';

export function SpecsStep() {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <LengthField name="lengthM" label={t('boats.field.lengthM')} />
        <LengthField name="beamM" label={t('boats.field.beamM')} />
      </FieldRow>
      <FieldRow>
        <LengthField name="draftM" label={t('boats.field.draftM')} />
        <NumberField
          name="displacementKg"
          label={t('boats.field.displacementKg')}
          magnitude="large"
          unit={t('boats.unit.kilogram')}
        />
      </FieldRow>
      <FieldRow>
        <NumberField
          name="fuelL"
          label={t('boats.field.fuelL')}
          magnitude="large"
          unit={t('boats.unit.litre')}
        />
        <NumberField
          name="waterL"
          label={t('boats.field.waterL')}
          magnitude="large"
          unit={t('boats.unit.litre')}
        />
      </FieldRow>
      <NumberField
        name="berths"
        label={t('boats.field.berths')}
        magnitude="small"
        inputMode="numeric"
      />
      <TextField
        name="engines"
        label={t('boats.field.engines')}
        placeholder={t('boats.enginesPlaceholder')}
        autoCorrect={false}
        {...LAST_INPUT_PROPS}
      />
      <ChoiceField
        name="fuel"
        label={t('boats.field.fuel')}
        isOptional
        options={fuelSchema.options}
        getLabel={fuel => t(`boats.fuel.${fuel}`)}
      />
    </>
  );
}
