import { StyleSheet } from 'react-native';
import { Chip, Inline } from '../ui';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface ChoiceFieldProps<Option extends string> {
  name: string;
  label: string;
  isLabelHidden?: boolean;
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

interface ChipListProps<Option extends string> extends Omit<ChoiceFieldProps<Option>, 'name'> {
  selectedOptions: (Option | null)[];
  onToggle: (option: Option) => void;
  error?: string;
}

function ChipList<Option extends string>({
  options,
  getLabel,
  selectedOptions,
  onToggle,
  ...frameProps
}: ChipListProps<Option>) {
  return (
    <FieldFrame {...frameProps}>
      <Inline wrap style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option}
            label={getLabel(option)}
            isSelected={selectedOptions.includes(option)}
            onPress={() => onToggle(option)}
          />
        ))}
      </Inline>
    </FieldFrame>
  );
}

/** One of a few options. With `isOptional`, pressing the selected option sets null. */
export function ChoiceField<Option extends string>({
  name,
  isOptional,
  ...props
}: ChoiceFieldProps<Option> & { isOptional?: boolean }) {
  const { value, setValue, error } = useFormField<Option | null>(name);
  return (
    <ChipList
      {...props}
      error={error}
      selectedOptions={[value]}
      onToggle={option => setValue(isOptional && option === value ? null : option)}
    />
  );
}

export function MultiChoiceField<Option extends string>({
  name,
  ...props
}: ChoiceFieldProps<Option>) {
  const { value, setValue, error } = useFormField<Option[]>(name);
  return (
    <ChipList
      {...props}
      error={error}
      selectedOptions={value}
      onToggle={option =>
        setValue(
          value.includes(option) ? value.filter(other => other !== option) : [...value, option],
        )
      }
    />
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
