import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Boat } from '../../domain/boat';
import { useFormat } from '../../hooks/useFormat';
import { formatBrokerPrice } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { Inline, ScreenFooter, Stack, Text } from '../ui';

/** `children` is the screen's main button. */
export function BoatPriceFooter({ boat, children }: { boat: Boat; children: ReactNode }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  const hasPrice = boat.priceEur !== null;
  const terms = joinDetails(
    boat.vatStatus && t(`boats.vatStatus.${boat.vatStatus}`),
    hasPrice && boat.isPriceOnRequest && t('boats.priceOnRequest'),
  );
  return (
    <ScreenFooter>
      <Inline gap="md" style={styles.row}>
        <Stack style={styles.price}>
          <Text variant={hasPrice ? 'title' : 'rowTitle'}>
            {formatBrokerPrice(boat, t, formatters)}
          </Text>
          {terms !== '' && (
            <Text variant="caption" color="textSecondary">
              {terms}
            </Text>
          )}
        </Stack>
        <Stack style={styles.action}>{children}</Stack>
      </Inline>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between' },
  price: { maxWidth: '55%' },
  action: { flexShrink: 1 },
});
