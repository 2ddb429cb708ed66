import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionStrong" color={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1 },
});
