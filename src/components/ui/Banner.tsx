import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS_BY_TONE: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning-outline',
  error: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: Action };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone, icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  return (
    <Inline style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon name={icon ?? ICONS_BY_TONE[tone] ?? 'information-circle-outline'} color={tone} />
      <Text variant="small" color={tone} role="alert" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable {...action} style={styles.action}>
          <Text variant="label" color={tone} align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.md },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
});
