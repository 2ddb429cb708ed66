import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Inline, Text } from '../ui';

/** The last line of a list row. The badges wrap below the price on a narrow screen. */
export function PriceWithBadges({ price, children }: { price: string; children: ReactNode }) {
  return (
    <Inline wrap gap="xs" style={styles.line}>
      <Text variant="rowTitle" color="primary" style={styles.price}>
        {price}
      </Text>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs }, price: { flexGrow: 1 } });
