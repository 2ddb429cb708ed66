import { useTranslation } from 'react-i18next';
import { FieldRow, NumberField, PriceField, TextField } from '../../../components/form';
import {
  Button,
  IconButton,
  Inline,
  Panel,
  ScreenContent,
  Section,
  Stack,
} from '../../../components/ui';
import { MAX_CUSTOM_LINE_COUNT } from '../../../domain/quote';
import { parseLiveAmounts } from '../../../domain/quoteForm';
import { BreakdownPanel } from '../BreakdownPanel';
import { useQuoteForm } from './useQuoteForm';

function CustomLineFields({ index, onRemove }: { index: number; onRemove: () => void }) {
  const { t } = useTranslation();
  const number = index + 1;
  return (
    <Panel>
      <TextField
        name={`customLines[${index}].label`}
        label={t('quotes.customLineLabel', { number })}
        isLabelHidden
        placeholder={t('quotes.lineLabel')}
        autoCapitalize="sentences"
      />
      <Inline>
        <Stack fill>
          <PriceField
            name={`customLines[${index}].priceEur`}
            label={t('quotes.customLinePrice', { number })}
            isLabelHidden
            placeholder={t('boats.field.priceEur')}
          />
        </Stack>
        <IconButton
          icon="trash-outline"
          variant="muted"
          label={t('quotes.removeCustomLine', { number })}
          onPress={onRemove}
        />
      </Inline>
    </Panel>
  );
}

export function TermsStep() {
  const { t } = useTranslation();
  const { values, changeValues } = useQuoteForm();
  const lines = values.customLines;
  return (
    <ScreenContent>
      <FieldRow>
        <NumberField
          name="discountPct"
          label={t('quotes.discount')}
          magnitude="small"
          unit="%"
          placeholder="0"
        />
        <NumberField name="vatPct" label={t('boats.field.vatStatus')} magnitude="small" unit="%" />
      </FieldRow>
      <Section title={t('quotes.customLines')}>
        {lines.map((line, index) => (
          // Field names contain the index, so the index is the row's identity.
          <CustomLineFields
            key={index}
            index={index}
            onRemove={() => changeValues({ customLines: lines.filter(other => other !== line) })}
          />
        ))}
        {lines.length < MAX_CUSTOM_LINE_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('quotes.addCustomLine')}
            onPress={() => changeValues({ customLines: [...lines, { label: '', priceEur: null }] })}
          />
        )}
      </Section>
      <BreakdownPanel amounts={parseLiveAmounts(values)} />
    </ScreenContent>
  );
}
