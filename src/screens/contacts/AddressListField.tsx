import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField, useFormField } from '../../components/form';
import { Button, IconButton, Stack } from '../../components/ui';
import { MAX_ADDRESS_COUNT } from '../../domain/contact';
import { spacing } from '../../theme/tokens';

const INPUT_PROPS = {
  phones: { icon: 'call-outline', inputMode: 'tel' },
  emails: { icon: 'mail-outline', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
} as const;

/** One input for each phone number or email address. */
export function AddressListField({ name }: { name: 'phones' | 'emails' }) {
  const { t } = useTranslation();
  const { value: addresses, setValue: setAddresses } = useFormField<string[]>(name);
  const [addedIndex, setAddedIndex] = useState<number>();

  function addRow() {
    setAddedIndex(addresses.length);
    setAddresses([...addresses, '']);
  }

  return (
    <Stack gap="sm">
      {addresses.map((_, index) => {
        const label =
          index === 0 ? t(`contacts.label.${name}`) : `${t(`contacts.label.${name}`)} ${index + 1}`;
        return (
          // Field names contain the index, so the index is the row's identity.
          <TextField
            key={index}
            name={`${name}[${index}]`}
            label={label}
            isLabelHidden={index > 0}
            autoFocus={index === addedIndex}
            autoComplete="off"
            {...INPUT_PROPS[name]}
            control={
              addresses.length > 1 && (
                <IconButton
                  icon="remove-circle-outline"
                  variant="muted"
                  label={t('contacts.removeItem', { label })}
                  onPress={() =>
                    setAddresses(addresses.filter((_, otherIndex) => otherIndex !== index))
                  }
                />
              )
            }
          />
        );
      })}
      {addresses.length < MAX_ADDRESS_COUNT && (
        <Button
          variant="link"
          icon="add"
          label={t(`contacts.add.${name}`)}
          onPress={addRow}
          style={styles.addButton}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
