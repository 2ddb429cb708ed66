import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Inline, Stack, Text } from '../../components/ui';
import { spacing } from '../../theme/tokens';

interface PriceLineProps {
  label: string;
  code?: string;
  price: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One item of a quote or a price list. Its label is never truncated. */
export function PriceLine({ label, code, price, leading, trailing }: PriceLineProps) {
  return (
    <Inline gap="md" style={styles.line}>
      {leading}
      <Stack fill>
        <Text>{label}</Text>
        {code ? (
          <Text variant="caption" color="textSecondary">
            {code}
          </Text>
        ) : null}
      </Stack>
      <Text variant="label">{price}</Text>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 52, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
