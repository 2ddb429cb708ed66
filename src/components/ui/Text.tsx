import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { typography, type ColorName } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
