import { useTranslation } from 'react-i18next';
import { Inline, Panel, Stack, Text } from '../../components/ui';
import type { QuoteAmounts } from '../../domain/quoteTotals';
import { useFormat } from '../../hooks/useFormat';
import { formatQuoteBreakdown } from '../../i18n/quoteFormatters';

export function BreakdownPanel({ amounts }: { amounts: QuoteAmounts }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <Panel>
      {formatQuoteBreakdown(amounts, t, formatters).map(({ label, amount }) => (
        <Inline key={label} accessible>
          <Stack fill>
            <Text variant="small" color="textSecondary">
              {label}
            </Text>
          </Stack>
          <Text variant="label">{amount}</Text>
        </Inline>
      ))}
    </Panel>
  );
}
