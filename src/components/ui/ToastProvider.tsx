import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast } from '../../context/FeedbackContext';
import { useTheme } from '../../theme/ThemeContext';
import { spacing, type Tone } from '../../theme/tokens';
import { Banner } from './Banner';

const TOAST_DURATION_MS = 4_000;

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: Tone } | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, tone = 'success') => setToast({ message, tone }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Banner
          {...toast}
          style={[
            styles.toast,
            { top: insets.top + spacing.sm, boxShadow: `0 6px 20px ${colors.shadow}` },
          ]}
        />
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
});
