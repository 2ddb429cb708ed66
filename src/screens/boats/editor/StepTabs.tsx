import { StyleSheet, View } from 'react-native';
import { Inline, ScreenToolbar, Text, Touchable } from '../../../components/ui';
import { useTheme } from '../../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../../theme/tokens';

interface StepTabsProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** A progress bar with one pressable segment for each step. */
export function StepTabs({ labels, selectedIndex, onSelect }: StepTabsProps) {
  const { colors } = useTheme();
  return (
    <ScreenToolbar>
      <Inline gap="xs" role="tablist">
        {labels.map((label, index) => (
          <Touchable
            key={label}
            role="tab"
            label={label}
            aria-selected={index === selectedIndex}
            onPress={() => onSelect(index)}
            style={styles.tab}
          >
            <View
              style={[
                styles.segment,
                { backgroundColor: index <= selectedIndex ? colors.primary : colors.border },
              ]}
            />
            <Text
              variant={index === selectedIndex ? 'label' : 'small'}
              align="center"
              color={index === selectedIndex ? 'primary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </ScreenToolbar>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.sm },
  segment: { height: 4, borderRadius: radius.pill },
});
