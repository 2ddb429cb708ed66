import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'inset', foreground: 'text' },
  destructive: { background: 'errorFill', foreground: 'onFill' },
  link: { background: null, foreground: 'primary' },
  destructiveLink: { background: null, foreground: 'error' },
} as const;

interface ButtonProps {
  label: string;
  /** Shows a spinner while a returned promise is pending. */
  onPress: Action;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  /** Shows the spinner for an action that something else started, such as the return key. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isRunning => (
        <>
          {isRunning || isBusy ? (
            <ActivityIndicator color={colors[foreground]} />
          ) : (
            icon && <Icon name={icon} color={foreground} />
          )}
          <Text
            variant={background ? 'rowTitle' : 'label'}
            color={foreground}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  filled: {
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
