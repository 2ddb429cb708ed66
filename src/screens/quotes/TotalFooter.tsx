import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Inline, ScreenFooter, Stack, Text } from '../../components/ui';
import { calculateQuoteTotals, type QuoteAmounts } from '../../domain/quoteTotals';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../i18n/joinDetails';

/** `children` is the screen's main button. It wraps below a total that leaves it no room. */
export function TotalFooter({ amounts, children }: { amounts: QuoteAmounts; children: ReactNode }) {
  const { t } = useTranslation();
  const { formatExactPrice, formatEditableNumber } = useFormat();
  const vatRate = t('quotes.vatRate', { percent: formatEditableNumber(amounts.vatPct) });
  return (
    <ScreenFooter>
      <Inline wrap>
        <Stack accessible aria-live="polite" style={styles.column}>
          <Text variant="caption" color="textSecondary">
            {joinDetails(t('quotes.total'), amounts.vatPct > 0 && vatRate)}
          </Text>
          <Text variant="title">{formatExactPrice(calculateQuoteTotals(amounts).totalEur)}</Text>
        </Stack>
        <Stack style={styles.column}>{children}</Stack>
      </Inline>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1 } });
