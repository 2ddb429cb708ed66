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
    <Inline wrap style={styles.grid}>
      {items.map(({ label, value }) =>
        value ? <LabeledValue key={label} label={label} value={value} style={styles.item} /> : null,
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', columnGap: spacing.xxl, rowGap: spacing.md },
  item: { maxWidth: '100%' },
});
