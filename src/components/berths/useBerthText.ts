import { useTranslation } from 'react-i18next';
import type { Berth } from '../../domain/berth';
import { useFormat } from '../../hooks/useFormat';

export function useBerthText(berth: Berth) {
  const { t } = useTranslation();
  const { formatLength, formatNumber, formatPrice } = useFormat();
  return {
    size: `${formatNumber(berth.lengthM)} × ${formatLength(berth.widthM)}`,
    price: berth.priceEur === null ? t('boats.noPrice') : formatPrice(berth.priceEur),
    /** `For sale`, or the rent period: `per season`. */
    terms:
      berth.mode === 'rent' && berth.rentPeriod
        ? t(`berths.period.${berth.rentPeriod}`)
        : t(`berths.mode.${berth.mode}`),
  };
}
