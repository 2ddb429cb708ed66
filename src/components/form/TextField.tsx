import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';
import { InputField, type InputFieldProps } from './InputField';
import { useFormField } from './useFormField';

export function TextField(props: InputFieldProps) {
  const { value, setValue, markTouched, error } = useFormField<string | undefined>(props.name);
  return (
    <InputField
      {...props}
      value={value ?? ''}
      onChangeText={setValue}
      onBlur={markTouched}
      error={error}
    />
  );
}

export function EmailField(props: InputFieldProps) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: InputFieldProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      control={
        <IconButton
          variant="muted"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
