import { useTranslation } from 'react-i18next';
import {
  FieldRow,
  LengthField,
  LocaleField,
  MultiChoiceField,
  PriceField,
  TextField,
} from '../../components/form';
import { Section, Stack } from '../../components/ui';
import { boatTypeSchema } from '../../domain/boat';
import type { Contact } from '../../domain/contact';
import { AddressListField } from './AddressListField';

const SUGGESTED_TAG_COUNT = 10;

interface ContactFieldsProps {
  contact: Contact | undefined;
  knownTags: string[];
}

export function ContactFields({ contact, knownTags }: ContactFieldsProps) {
  const { t } = useTranslation();
  const tagOptions = [
    ...new Set([...knownTags.slice(0, SUGGESTED_TAG_COUNT), ...(contact?.tags ?? [])]),
  ];
  // Autofill is off because the system would offer the user's own details, not the client's.
  const nameProps = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <TextField name="name" label={t('contacts.name')} icon="person-outline" {...nameProps} />
      <TextField
        name="company"
        label={t('contacts.company')}
        icon="business-outline"
        {...nameProps}
      />
      <AddressListField name="phones" />
      <AddressListField name="emails" />
      <LocaleField name="lang" label={t('contacts.language')} isOptional />
      <Section title={t('contacts.habits')}>
        <Stack gap="lg">
          <MultiChoiceField
            name="habits.boatTypes"
            label={t('contacts.habit.boatTypes')}
            options={boatTypeSchema.options}
            getLabel={type => t(`boats.type.${type}`)}
          />
          <FieldRow>
            <LengthField name="habits.lengthMinM" label={t('contacts.lengthMin')} />
            <LengthField name="habits.lengthMaxM" label={t('contacts.lengthMax')} />
          </FieldRow>
          <PriceField name="habits.budgetMax" label={t('contacts.habit.budget')} />
          <TextField
            name="habits.homePort"
            label={t('contacts.habit.homePort')}
            icon="location-outline"
            {...nameProps}
          />
        </Stack>
      </Section>
      <Section title={t('contacts.tags')}>
        <MultiChoiceField
          name="tags"
          label={t('contacts.tags')}
          isLabelHidden
          options={tagOptions}
          getLabel={tag => tag}
        />
        <TextField
          name="newTags"
          label={t('contacts.newTags')}
          hint={t('contacts.newTagsHint')}
          icon="pricetag-outline"
          enterKeyHint="done"
        />
      </Section>
    </>
  );
}
