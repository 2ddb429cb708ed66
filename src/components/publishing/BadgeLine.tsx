import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Inline } from '../ui';

/** A badge and its details, below a row's title. */
export function BadgeLine({ children }: { children: ReactNode }) {
  return (
    <Inline wrap style={styles.line}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { marginTop: spacing.xs, rowGap: spacing.xs } });
