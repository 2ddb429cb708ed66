import type { Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { spacing, typography } from '../../theme/tokens';

/** A themed input with no border; its container draws the border and the focus state. */
export function TextInput({ style, ...props }: TextInputProps & { ref?: Ref<NativeTextInput> }) {
  const { colors, isDark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={1.6}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
