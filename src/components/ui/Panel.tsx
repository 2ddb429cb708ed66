import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';

/** A bordered surface. */
export function Panel({ isPadded = true, style, ...props }: ViewProps & { isPadded?: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.panel,
        isPadded && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

/** A panel of rows with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Panel isPadded={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

/** One row of a virtualized list that looks like a RowGroup. */
export function RowGroupItem({
  index,
  rowCount,
  children,
}: {
  index: number;
  rowCount: number;
  children: ReactNode;
}) {
  return (
    <Panel
      isPadded={false}
      style={[index > 0 && styles.joinedAbove, index < rowCount - 1 && styles.joinedBelow]}
    >
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: 1, borderRadius: radius.lg, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
  joinedAbove: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  joinedBelow: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
