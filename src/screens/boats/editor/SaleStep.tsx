import { useTranslation } from 'react-i18next';
import { ContactField } from '../../../components/contacts/ContactPicker';
import {
  ChoiceField,
  PriceField,
  TextField,
  ToggleField,
  useFormField,
} from '../../../components/form';
import { CountryField } from '../../../components/form/CountryField';
import { Stack, Text } from '../../../components/ui';
import { boatStatusSchema, vatStatusSchema, type BoatStatus } from '../../../domain/boat';
import { LAST_INPUT_PROPS } from './lastInputProps';

export function SaleStep() {
  const { t } = useTranslation();
  const selectedStatus = useFormField<BoatStatus>('status').value;
  return (
    <>
      <Stack gap="xs">
        <ChoiceField
          name="status"
          label={t('boats.field.status')}
          options={boatStatusSchema.options}
          getLabel={status => t(`boats.status.${status}`)}
        />
        <Text variant="small" color="textSecondary">
          {t(`boats.statusEffect.${selectedStatus}`)}
        </Text>
      </Stack>
      <Stack gap="xs">
        <PriceField name="priceEur" label={t('boats.field.priceEur')} />
        <ChoiceField
          name="vatStatus"
          label={t('boats.field.vatStatus')}
          isLabelHidden
          isOptional
          options={vatStatusSchema.options}
          getLabel={vatStatus => t(`boats.vatStatus.${vatStatus}`)}
        />
      </Stack>
      <ToggleField
        name="isPriceOnRequest"
        label={t('boats.priceOnRequest')}
        hint={t('boats.priceOnRequestHint')}
      />
      <TextField
        name="location.town"
        label={t('boats.field.town')}
        icon="location-outline"
        autoCapitalize="words"
        {...LAST_INPUT_PROPS}
      />
      <CountryField name="country" label={t('boats.field.country')} isOptional />
      <ContactField name="ownerContactId" label={t('boats.field.ownerContactId')} isOptional />
    </>
  );
}
