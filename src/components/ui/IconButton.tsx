import { StyleSheet } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { background: null, foreground: 'text' },
  muted: { background: null, foreground: 'textSecondary' },
  primary: { background: 'primaryFill', foreground: 'onFill' },
  secondary: { background: 'primaryTint', foreground: 'primary' },
  neutral: { background: 'inset', foreground: 'text' },
  overlay: { background: 'photoOverlay', foreground: 'onFill' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  variant?: keyof typeof VARIANT_COLORS;
  disabled?: boolean;
}

export function IconButton({ icon, variant = 'plain', ...props }: IconButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={22} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
