import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, FieldRow, NumberField, TextField } from '../../../components/form';
import { IconAvatar, ListRow, RowGroup } from '../../../components/ui';
import { boatTypeSchema, conditionSchema } from '../../../domain/boat';
import { MODEL_SPEC_FIELDS, type ModelSpecs } from '../../../domain/encyclopaedia';
import { EncyclopaediaSheet } from '../EncyclopaediaSheet';
import { LAST_INPUT_PROPS } from './lastInputProps';

const PROPER_NAME_PROPS = { autoCapitalize: 'words', autoCorrect: false } as const;

export function IdentityStep({ boatId }: { boatId: string | undefined }) {
  const { t } = useTranslation();
  const form = useForm<ModelSpecs>();
  const [isEncyclopaediaOpen, setIsEncyclopaediaOpen] = useState(false);

  function fillFields(changes: Partial<ModelSpecs>) {
    const changedFields = MODEL_SPEC_FIELDS.filter(field => field in changes);
    form.batch(() => changedFields.forEach(field => form.change(field, changes[field])));
  }

  return (
    <>
      <TextField name="make" label={t('boats.field.make')} {...PROPER_NAME_PROPS} />
      <TextField name="model" label={t('boats.field.model')} {...PROPER_NAME_PROPS} />
      <RowGroup>
        <ListRow
          title={t('boats.fillFromEncyclopaedia')}
          subtitle={t('boats.fillHint')}
          leading={<IconAvatar icon="book-outline" />}
          hasChevron
          onPress={() => setIsEncyclopaediaOpen(true)}
        />
      </RowGroup>
      <ChoiceField
        name="type"
        label={t('boats.field.type')}
        isOptional
        options={boatTypeSchema.options}
        getLabel={type => t(`boats.type.${type}`)}
      />
      <FieldRow>
        <NumberField
          name="year"
          label={t('boats.field.year')}
          magnitude="large"
          inputMode="numeric"
        />
        <TextField
          name="name"
          label={t('boats.field.name')}
          {...PROPER_NAME_PROPS}
          {...LAST_INPUT_PROPS}
        />
      </FieldRow>
      <ChoiceField
        name="condition"
        label={t('boats.field.condition')}
        isOptional
        options={conditionSchema.options}
        getLabel={condition => t(`boats.condition.${condition}`)}
      />
      {isEncyclopaediaOpen && (
        <EncyclopaediaSheet
          boatId={boatId}
          currentSpecs={form.getState().values}
          onFill={fillFields}
          onClose={() => setIsEncyclopaediaOpen(false)}
        />
      )}
    </>
  );
}
