import type { StyleProp, ViewStyle } from 'react-native';
import { Stack } from './Stack';
import { Text } from './Text';

export function LabeledValue({
  label,
  value,
  style,
}: {
  label: string;
  value: string;
  style?: StyleProp<ViewStyle>;
}) {
  return (
    <Stack accessible style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="label" selectable>
        {value}
      </Text>
    </Stack>
  );
}
