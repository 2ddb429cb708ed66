import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Inline, Stack, Text } from '../ui';

interface FieldFrameProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** A field's label above it, and its error or hint below it. */
export function FieldFrame({ label, isLabelHidden, error, hint, children }: FieldFrameProps) {
  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="small" color="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The bordered box of an input or a picker. */
export function FieldBox({
  isInvalid,
  isFocused,
  children,
}: {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <Inline
      style={[
        styles.box,
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.error : validBorderColor,
        },
      ]}
    >
      {children}
    </Inline>
  );
}

/** Fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <Inline gap="md" style={styles.row}>
      {Children.map(children, field => (
        <Stack fill>{field}</Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 50, paddingLeft: spacing.md, borderWidth: 1.5, borderRadius: radius.md },
  row: { alignItems: 'flex-start' },
});
