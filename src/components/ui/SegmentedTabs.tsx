import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Option extends string> {
  options: readonly Option[];
  value: Option;
  getLabel: (option: Option) => string;
  onChange: (option: Option) => void;
}

export function SegmentedTabs<Option extends string>({
  options,
  value,
  getLabel,
  onChange,
}: SegmentedTabsProps<Option>) {
  const { colors } = useTheme();
  return (
    <Inline
      role="tablist"
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          label={getLabel(option)}
          aria-selected={option === value}
          onPress={() => onChange(option)}
          style={[
            styles.tab,
            { borderColor: colors.surface },
            option === value && { backgroundColor: colors.primaryTint },
          ]}
        >
          <Text
            variant="label"
            color={option === value ? 'primary' : 'textSecondary'}
            numberOfLines={1}
          >
            {getLabel(option)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { gap: 0, borderWidth: 1, borderRadius: radius.md },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: radius.md,
  },
});
