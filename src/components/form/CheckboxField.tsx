import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Icon, Text, Touchable } from '../ui';
import { useFormField } from './useFormField';

export function CheckboxField({ name, label }: { name: string; label: string }) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={() => setValue(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        size={26}
        color={value ? 'primary' : 'textSecondary'}
      />
      <Text variant="small" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
