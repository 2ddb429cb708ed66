import { useTranslation } from 'react-i18next';
import type { Boat } from '../../domain/boat';
import type { BoatInterest } from '../../domain/listing';
import { useFormat } from '../../hooks/useFormat';
import { useBoatInterest } from '../../hooks/usePublishing';
import { joinDetails } from '../../i18n/joinDetails';
import { IconAvatar, ListRow } from '../ui';
import { LOAD_STATUS_KEYS } from './loadStatusKeys';

const NO_INTEREST: BoatInterest = { visitCount: 0, enquiryCount: 0 };

export function BoatInterestRow({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const interest = useBoatInterest(boat.id);

  function formatInterest({ visitCount, enquiryCount }: BoatInterest = NO_INTEREST): string {
    return joinDetails(
      t('publishing.visitCount', { count: visitCount, number: formatNumber(visitCount) }),
      t('today.enquiryCount', { count: enquiryCount }),
    );
  }

  return (
    <ListRow
      title={t('publishing.interest')}
      subtitle={
        interest.status === 'loaded'
          ? formatInterest(interest.data[0])
          : t(LOAD_STATUS_KEYS[interest.status])
      }
      leading={<IconAvatar icon="eye-outline" />}
    />
  );
}
