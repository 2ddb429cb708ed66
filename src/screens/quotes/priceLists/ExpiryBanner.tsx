import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { isPriceListExpired, type PriceList } from '../../../domain/priceList';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useToday';

export function ExpiryBanner({ priceList }: { priceList: PriceList }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  if (!isPriceListExpired(priceList, today)) return null;
  return (
    <Banner
      tone="warning"
      message={t('quotes.expiredWarning', { date: formatDate(priceList.validUntil) })}
    />
  );
}
