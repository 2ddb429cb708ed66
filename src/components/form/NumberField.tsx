import { useState } from 'react';
import { parseDecimal, type Magnitude } from '../../domain/decimal';
import { useFormat } from '../../hooks/useFormat';
import { InputField, type InputFieldProps } from './InputField';
import { useFormField } from './useFormField';

/** Null is an empty field. A string is unparsable text, which the form's schema then refuses. */
type NumberFieldValue = number | string | null;

export function NumberField({ magnitude, ...props }: InputFieldProps & { magnitude: Magnitude }) {
  const { formatEditableNumber, formatNumber } = useFormat();
  const { value, setValue, markTouched, error } = useFormField<NumberFieldValue>(props.name);
  const [draft, setDraft] = useState<{ text: string; value: NumberFieldValue } | null>(null);

  function changeText(text: string) {
    const parsedValue = text.trim() === '' ? null : (parseDecimal(text, magnitude) ?? text);
    setDraft({ text, value: parsedValue });
    setValue(parsedValue);
  }

  /** After editing, the field shows how the text was read. */
  function getDisplayedText(): string {
    if (draft && draft.value === value) return draft.text;
    if (typeof value !== 'number') return value ?? '';
    return value < 10_000 ? formatEditableNumber(value) : formatNumber(value);
  }

  function finishEditing() {
    setDraft(null);
    markTouched();
  }

  return (
    <InputField
      inputMode="decimal"
      {...props}
      value={getDisplayedText()}
      onChangeText={changeText}
      onBlur={finishEditing}
      error={error}
    />
  );
}

export function PriceField(props: InputFieldProps) {
  return <NumberField magnitude="large" unit="€" {...props} />;
}

export function LengthField(props: InputFieldProps) {
  return <NumberField magnitude="small" unit={useFormat().meterSymbol} {...props} />;
}
