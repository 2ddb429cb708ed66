import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../domain/calendarDate';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { Badge } from '../ui';

export function DeadlineBadge({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const remainingDayCount = countDaysBetween(useToday(), deadline);

  if (remainingDayCount < 0)
    return <Badge tone="error" icon="alert-circle-outline" label={formatShortDate(deadline)} />;
  if (remainingDayCount === 0)
    return <Badge tone="warning" icon="time-outline" label={t('common.today')} />;
  return (
    <Badge
      icon="time-outline"
      label={remainingDayCount === 1 ? t('common.tomorrow') : formatShortDate(deadline)}
    />
  );
}
