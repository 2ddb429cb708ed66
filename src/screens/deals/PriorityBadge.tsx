import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/ui';
import type { Card } from '../../domain/card';

export function PriorityBadge({ priority }: { priority: Card['priority'] }) {
  const { t } = useTranslation();
  const isHigh = priority === 'high';
  return (
    <Badge
      tone={isHigh ? 'error' : 'neutral'}
      icon={isHigh ? 'flag' : 'flag-outline'}
      label={t(`deals.priority.${priority}`)}
    />
  );
}
