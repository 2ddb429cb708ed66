import { useTranslation } from 'react-i18next';
import type { BoatStatus } from '../../domain/boat';
import type { Tone } from '../../theme/tokens';
import { Badge, type IconName } from '../ui';

export const BOAT_STATUS_STYLES: Record<BoatStatus, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'neutral', icon: 'create' },
  available: { tone: 'success', icon: 'checkmark-circle' },
  under_offer: { tone: 'warning', icon: 'time' },
  sold: { tone: 'info', icon: 'ribbon' },
};

export function BoatStatusBadge({ status }: { status: BoatStatus }) {
  const { t } = useTranslation();
  return <Badge {...BOAT_STATUS_STYLES[status]} label={t(`boats.status.${status}`)} />;
}
