import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import type { Boat } from '../../domain/boat';
import { Badge } from '../ui';

/** Marks another workgroup's boat. */
export function NetworkBadge({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const isOwnBoat = boat.workgroupId === useSession().workgroupId;
  return isOwnBoat ? null : (
    <Badge tone="info" icon="globe-outline" label={t('marketplace.network')} />
  );
}
