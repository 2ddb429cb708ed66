import { setIn } from 'final-form';
import { createContext, useState, type ReactNode, type RefObject } from 'react';
import { Form as FinalForm, useForm } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import type { z } from 'zod';
import { useToast } from '../../context/FeedbackContext';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { sortInputNames } from './sortInputNames';
import { validateForm } from './validateForm';

/** The form's text inputs by field name, in mount order. */
type InputRegistry = Map<string, RefObject<TextInput | null>>;

export const InputRegistryContext = createContext<InputRegistry | null>(null);

/** Thrown by `onSubmit` to show `message`, in the user's language, beside a field. */
export class FieldError extends Error {
  constructor(
    readonly fieldName: string,
    message: string,
  ) {
    super(message);
  }
}

export interface FormProps<Input extends object, Output> {
  schema: z.ZodType<Output>;
  /** Read once, so a remote change to the record never resets what the user has typed. */
  initialValues: Input;
  /** Receives the values as the schema parsed them. */
  onSubmit: (values: Output) => unknown;
  children: ReactNode;
}

export function Form<Input extends object, Output>({
  schema,
  initialValues,
  onSubmit,
  children,
}: FormProps<Input, Output>) {
  const { i18n } = useTranslation();
  const [valuesAtMount] = useState(initialValues);
  const [inputRegistry] = useState<InputRegistry>(() => new Map());

  async function submitValues(values: Input) {
    try {
      await onSubmit(schema.parse(values));
    } catch (error) {
      if (error instanceof FieldError) return setIn({}, error.fieldName, error.message);
      throw error;
    }
  }

  return (
    <InputRegistryContext value={inputRegistry}>
      <FinalForm<Input>
        initialValues={valuesAtMount}
        subscription={{}}
        validate={values => validateForm(schema, values, i18n)}
        onSubmit={submitValues}
        render={() => children}
      />
    </InputRegistryContext>
  );
}

/** Returns an action that submits the enclosing form, or focuses its first invalid input. */
export function useSubmit(): () => Promise<void> {
  const { t } = useTranslation();
  const form = useForm();
  const showToast = useToast();
  const inputRegistry = useRequiredContext(InputRegistryContext);
  return async () => {
    if (form.getState().hasValidationErrors) {
      const invalidName = sortInputNames(inputRegistry.keys()).find(
        name => form.getFieldState(name)?.invalid,
      );
      if (invalidName) inputRegistry.get(invalidName)?.current?.focus();
      else showToast(t('validation.checkFields'), 'error');
    }
    await form.submit();
  };
}
