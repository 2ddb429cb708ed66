import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon, IconButton, Text, Touchable, type BottomSheetProps, type IconName } from '../ui';
import { FieldBox, FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

/** The props of every sheet that picks one value. The sheet closes itself after `onSelect`. */
export interface PickerSheetProps<Value = string> extends BottomSheetProps {
  selectedValue?: Value | null;
  onSelect: (value: Value) => unknown;
}

export interface PickerFieldProps {
  name: string;
  label: string;
  /** Adds a button that sets the value to null. */
  isOptional?: boolean;
}

interface PickerPresentationProps<Value> {
  icon: IconName;
  /** Returns undefined for a value that no longer exists, such as the id of a deleted record. */
  getText: (value: Value) => string | undefined;
  renderSheet: (sheetProps: PickerSheetProps<Value>) => ReactNode;
}

/** A field whose value is picked in a sheet. */
export function PickerField<Value extends string = string>({
  name,
  label,
  isOptional,
  icon,
  getText,
  renderSheet,
}: PickerFieldProps & PickerPresentationProps<Value>) {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<Value | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? getText(value) : undefined;
  const isClearable = isOptional && text !== undefined;

  return (
    <FieldFrame label={label} error={error}>
      <FieldBox isInvalid={error !== undefined}>
        <Touchable
          label={text ? `${label}, ${text}` : label}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        >
          <Icon name={icon} color="textSecondary" />
          <Text color={text ? 'text' : 'textSecondary'} numberOfLines={1} style={styles.text}>
            {text ?? t('common.choose')}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close-circle"
            variant="muted"
            label={t('common.clearField', { label })}
            onPress={() => setValue(null)}
          />
        )}
      </FieldBox>
      {renderSheet({
        isOpen,
        title: label,
        selectedValue: value,
        onSelect: setValue,
        onClose: () => setIsOpen(false),
      })}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
});
