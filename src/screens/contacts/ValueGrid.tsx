import { StyleSheet } from 'react-native';
import { Inline, LabeledValue } from '../../components/ui';
import { spacing } from '../../theme/tokens';

/** Labelled values that wrap by their own width. Empty ones are omitted. */
export function ValueGrid({
  items,
}: {
  items: { label: string; value: string | null | undefined }[];
}) {
  return (
    <Inline wrap gap="md" style={styles.grid}>
      {items.map(({ label, value }) =>
        value ? <LabeledValue key={label} label={label} value={value} style={styles.item} /> : null,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start' },
  item: { flexGrow: 1, maxWidth: '100%', paddingRight: spacing.xs },
});
