import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Colors } from './tokens';

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: isDark ? colors.background : colors.onFill,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      // The calendar draws its month at 70% opacity, where `textSecondary` is below 4.5:1.
      onSurfaceVariant: colors.text,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): Theme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.errorFill,
    },
  };
}
