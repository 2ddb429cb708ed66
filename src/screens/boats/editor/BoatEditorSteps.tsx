import { useState, type ComponentType } from 'react';
import { useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useSubmit } from '../../../components/form';
import {
  Button,
  Inline,
  Screen,
  ScreenContent,
  ScreenFooter,
  Stack,
  StackHeader,
} from '../../../components/ui';
import type { BoatFormValues } from '../../../domain/boatForm';
import { DetailsStep } from './DetailsStep';
import { IdentityStep } from './IdentityStep';
import { SaleStep } from './SaleStep';
import { SpecsStep } from './SpecsStep';
import { StepTabs } from './StepTabs';

interface Step {
  name: 'identity' | 'specs' | 'sale' | 'details';
  Fields: ComponentType<{ boatId: string | undefined }>;
  /** The fields of this step that can be invalid. */
  fieldNames: (keyof BoatFormValues)[];
}

const STEPS: Step[] = [
  { name: 'identity', Fields: IdentityStep, fieldNames: ['make', 'model', 'year', 'name'] },
  {
    name: 'specs',
    Fields: SpecsStep,
    fieldNames: [
      'lengthM',
      'beamM',
      'draftM',
      'displacementKg',
      'fuelL',
      'waterL',
      'berths',
      'engines',
    ],
  },
  { name: 'sale', Fields: SaleStep, fieldNames: ['priceEur', 'location', 'ownerContactId'] },
  { name: 'details', Fields: DetailsStep, fieldNames: ['description', 'specRows'] },
];

/** The steps can be opened in any order, and each one can save. */
export function BoatEditorSteps({ boatId }: { boatId: string | undefined }) {
  const { t } = useTranslation();
  const form = useForm();
  const submitForm = useSubmit();
  const [stepIndex, setStepIndex] = useState(0);
  const hasContinueButton = !boatId && stepIndex < STEPS.length - 1;

  function findInvalidStepIndex(): number {
    const { errors = {} } = form.getState();
    return STEPS.findIndex(step => step.fieldNames.some(name => name in errors));
  }

  function openStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  function saveBoat() {
    const invalidStepIndex = findInvalidStepIndex();
    if (invalidStepIndex >= 0) setStepIndex(invalidStepIndex);
    return submitForm();
  }

  /** Submitting an invalid form saves nothing and reveals its errors. */
  function advanceStep() {
    return findInvalidStepIndex() === stepIndex ? submitForm() : openStep(stepIndex + 1);
  }

  return (
    <Screen>
      <StackHeader title={t(boatId ? 'boats.editBoat' : 'boats.newBoat')} />
      <StepTabs
        labels={STEPS.map(({ name }) => t(`boats.step.${name}`))}
        selectedIndex={stepIndex}
        onSelect={openStep}
      />
      {/* Every step stays mounted, because final-form detects unsaved changes only in mounted fields. */}
      {STEPS.map(({ name, Fields }, index) => (
        <Stack key={name} fill style={index !== stepIndex && styles.hidden}>
          <ScreenContent>
            <Fields boatId={boatId} />
          </ScreenContent>
        </Stack>
      ))}
      <ScreenFooter>
        <Inline gap="md">
          <Button
            variant={hasContinueButton ? 'secondary' : 'primary'}
            label={t('common.save')}
            onPress={saveBoat}
            style={styles.button}
          />
          {hasContinueButton && (
            <Button label={t('common.continue')} onPress={advanceStep} style={styles.button} />
          )}
        </Inline>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, button: { flex: 1 } });
