import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** The root of every screen. It keeps its content below the status bar and above the keyboard. */
export function Screen({
  children,
  isEdgeToEdge,
}: {
  children: ReactNode;
  isEdgeToEdge?: boolean;
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: isEdgeToEdge ? 0 : insets.top },
      ]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the screen gutter. */
export function ScreenContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const paddingBottom = spacing.xxl + useBottomInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

/** Fixed content with the screen gutter, such as a search field above a list. */
export function ScreenToolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

/** A bar fixed to the bottom of the screen, for its main action. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(spacing.md, useBottomInset());
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
