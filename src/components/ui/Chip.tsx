import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewProps } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onPress: Action;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ isSelected = false, icon, ...props }: ChipProps) {
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'text';
  const surfaceStyle = {
    backgroundColor: isSelected ? colors.primaryFill : colors.inset,
    borderColor: isSelected ? colors.primaryFill : colors.border,
  };
  return (
    <Touchable {...props} aria-selected={isSelected} style={styles.touchTarget}>
      <Inline gap="xs" style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {props.label}
        </Text>
      </Inline>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips. It spans the screen and adds the gutter itself. */
export function ChipBar(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, maxWidth: 280, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  barContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
