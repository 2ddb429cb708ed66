import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent, and may shrink. */
  fill?: boolean;
}

/** A vertical flex container. */
export function Stack({ gap, fill, style, ...props }: StackProps) {
  return (
    <View
      {...props}
      style={StyleSheet.flatten([gap && { gap: spacing[gap] }, fill && styles.fill, style])}
    />
  );
}

/** A horizontal flex container with vertically centred children. */
export function Inline({ gap = 'sm', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <Stack {...props} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
