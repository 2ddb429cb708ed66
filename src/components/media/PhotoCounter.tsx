import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon, Inline, Text, type IconName } from '../ui';

/** A pill in the bottom trailing corner of a photo. */
export function PhotoCounter({ text, icon }: { text: string; icon?: IconName }) {
  const { colors } = useTheme();
  return (
    <Inline gap="xs" style={[styles.counter, { backgroundColor: colors.photoOverlay }]}>
      {icon && <Icon name={icon} size={14} color="onFill" />}
      <Text variant="captionStrong" color="onFill">
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
});
