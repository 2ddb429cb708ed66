import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ComponentType } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useFormField, useSubmit } from '../../../components/form';
import { Button, Screen, StackHeader, StepProgress } from '../../../components/ui';
import { parseLiveAmounts, type QuoteFormValues } from '../../../domain/quoteForm';
import { TotalFooter } from '../TotalFooter';
import { ClientStep } from './ClientStep';
import { OptionalsStep } from './OptionalsStep';
import { TermsStep } from './TermsStep';
import { useQuoteForm } from './useQuoteForm';

const STEPS: { Fields: ComponentType; fieldNames: (keyof QuoteFormValues)[] }[] = [
  { Fields: ClientStep, fieldNames: ['contactId', 'priceListId', 'basePriceEur', 'lang'] },
  { Fields: OptionalsStep, fieldNames: ['optionals'] },
  { Fields: TermsStep, fieldNames: ['customLines', 'discountPct', 'vatPct'] },
];
const FIELD_NAMES = STEPS.flatMap(step => step.fieldNames);

/** final-form detects unsaved changes only in registered fields, and one step is mounted at a time. */
function FieldRegistration({ name }: { name: string }) {
  useFormField(name);
  return null;
}

export function QuoteEditorSteps({ title }: { title: string }) {
  const { t } = useTranslation();
  const form = useForm();
  const submitForm = useSubmit();
  const { values } = useQuoteForm();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStepIndex(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  function advanceStep() {
    const invalidNames = step?.fieldNames.filter(name => form.getFieldState(name)?.invalid) ?? [];
    // A field shows its error once it has lost focus.
    invalidNames.forEach(name => form.blur(name));
    if (invalidNames.length === 0) setStepIndex(stepIndex + 1);
  }

  return (
    <Screen>
      {FIELD_NAMES.map(name => (
        <FieldRegistration key={name} name={name} />
      ))}
      <StackHeader
        title={title}
        onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      />
      <StepProgress step={stepIndex + 1} stepCount={STEPS.length} />
      {step && <step.Fields />}
      <TotalFooter amounts={parseLiveAmounts(values)}>
        {stepIndex < STEPS.length - 1 ? (
          <Button label={t('common.continue')} onPress={advanceStep} />
        ) : (
          <Button label={t('common.save')} onPress={submitForm} />
        )}
      </TotalFooter>
    </Screen>
  );
}
