import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { spacing } from '../../theme/tokens';
import { Icon, Text, TextInput, type IconName } from '../ui';
import { FieldBox, FieldFrame } from './FieldFrame';
import { InputRegistryContext } from './Form';
import { sortInputNames } from './sortInputNames';

export interface InputFieldProps extends TextInputProps {
  name: string;
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  icon?: IconName;
  /** A unit after the text, such as `m` or `€`. */
  unit?: string;
  /** A button at the trailing edge. */
  control?: ReactNode;
}

// iOS scrolls the form to keep the caret above the keyboard only if the input does not scroll.
const MULTILINE_PROPS: TextInputProps = { scrollEnabled: false };

/** The presentation and focus order that TextField and NumberField share. */
export function InputField({
  name,
  label,
  isLabelHidden,
  hint,
  icon,
  unit,
  control,
  error,
  ...inputProps
}: InputFieldProps & { error?: string }) {
  const inputRegistry = useRequiredContext(InputRegistryContext);
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    inputRegistry.set(name, inputRef);
    return () => {
      inputRegistry.delete(name);
    };
  }, [inputRegistry, name]);

  function focusNextInput() {
    const names = sortInputNames(inputRegistry.keys());
    const nextName = names[names.indexOf(name) + 1];
    if (nextName) inputRegistry.get(nextName)?.current?.focus();
    else inputRef.current?.blur();
  }

  const singleLineProps: TextInputProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextInput,
  };
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error} hint={hint}>
      <FieldBox isInvalid={error !== undefined} isFocused={isFocused}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          {...(inputProps.multiline ? MULTILINE_PROPS : singleLineProps)}
          {...inputProps}
          style={[!unit && !control && styles.trailing, inputProps.multiline && styles.multiline]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {unit ? (
          <Text color="textSecondary" style={styles.trailing}>
            {unit}
          </Text>
        ) : null}
        {control}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trailing: { marginRight: spacing.md },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
