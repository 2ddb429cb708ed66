import isEqual from 'fast-deep-equal';
import { useField } from 'react-final-form';

// By default react-final-form converts '' to undefined and null to ''.
const preserveValue = <Value>(value: Value) => value;

export function useFormField<Value>(name: string) {
  const { input, meta } = useField<Value>(name, {
    parse: preserveValue,
    format: preserveValue,
    allowNull: true,
    isEqual,
    subscription: {
      value: true,
      error: true,
      touched: true,
      submitError: true,
      dirtySinceLastSubmit: true,
    },
  });
  const error: unknown = meta.error ?? (meta.dirtySinceLastSubmit ? undefined : meta.submitError);
  return {
    value: input.value,
    setValue: (value: Value) => input.onChange(value),
    markTouched: () => input.onBlur(),
    /** Set once the user has left the field or submitted the form. */
    error: meta.touched && typeof error === 'string' ? error : undefined,
  };
}
