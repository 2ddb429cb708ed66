import { useState } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LocalePickerSheet, TextField, useFormField } from '../../../components/form';
import { Button, IconButton, Inline, Section, Stack } from '../../../components/ui';
import { MAX_SPEC_COUNT } from '../../../domain/boat';
import type { BoatFormValues, SpecRow } from '../../../domain/boatForm';
import { LOCALE_NAMES, LOCALES } from '../../../domain/locale';
import { useFormat } from '../../../hooks/useFormat';

function DescriptionFields() {
  const { t } = useTranslation();
  const form = useForm<BoatFormValues>();
  const userLocale = useFormat().locale;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [locales, setLocales] = useState(() => {
    const { description } = form.getState().values;
    return new Set([userLocale, ...LOCALES.filter(locale => description[locale])]);
  });
  return (
    <Section title={t('boats.field.description')}>
      {[...locales].map(locale => (
        <TextField
          key={locale}
          name={`description.${locale}`}
          label={LOCALE_NAMES[locale]}
          multiline
        />
      ))}
      {locales.size < LOCALES.length && (
        <Button
          variant="secondary"
          icon="language-outline"
          label={t('boats.addLanguage')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <LocalePickerSheet
        isOpen={isPickerOpen}
        title={t('boats.addLanguage')}
        onSelect={locale => setLocales(new Set([...locales, locale]))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Section>
  );
}

function SpecRowFields() {
  const { t } = useTranslation();
  const { value: rows, setValue: setRows } = useFormField<SpecRow[]>('specRows');
  return (
    <Section title={t('boats.field.specs')}>
      {rows.map((row, index) => (
        // Field names contain the index, so the index is the row's identity.
        <Inline key={index} style={styles.row}>
          <Stack fill>
            <TextField
              name={`specRows[${index}].label`}
              label={t('boats.specLabel', { number: index + 1 })}
              isLabelHidden
              placeholder={t('boats.specPlaceholder')}
            />
          </Stack>
          <Stack fill>
            <TextField
              name={`specRows[${index}].value`}
              label={t('boats.specValue', { number: index + 1 })}
              isLabelHidden
              placeholder={row.label === '' ? '3' : undefined}
            />
          </Stack>
          <IconButton
            icon="trash-outline"
            variant="muted"
            label={t('boats.removeSpec', { number: index + 1 })}
            onPress={() => setRows(rows.filter(other => other !== row))}
          />
        </Inline>
      ))}
      {rows.length < MAX_SPEC_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('boats.addSpec')}
          onPress={() => setRows([...rows, { label: '', value: '' }])}
        />
      )}
    </Section>
  );
}

export function DetailsStep() {
  return (
    <>
      <DescriptionFields />
      <SpecRowFields />
    </>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
