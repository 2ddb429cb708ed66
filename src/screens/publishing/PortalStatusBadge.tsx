import { useTranslation } from 'react-i18next';
import type { Portal } from '../../domain/channel';
import { useFormat } from '../../hooks/useFormat';
import { StateBadge } from './StateBadge';

/** When the portal last fetched or accepted the feed. */
export function PortalStatusBadge({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormat();
  const isPulled = portal.delivery === 'pull';
  const deliveryTime = isPulled ? portal.lastFetchedAt : portal.lastUploadedAt;
  if (portal.uploadError) return <StateBadge state="error" />;
  if (deliveryTime === null)
    return (
      <StateBadge
        state="queued"
        label={t(isPulled ? 'publishing.neverFetched' : 'publishing.neverUploaded')}
      />
    );
  const time = formatTimeAgo(deliveryTime);
  return (
    <StateBadge
      state="synced"
      label={t(isPulled ? 'publishing.lastFetched' : 'publishing.lastUploaded', { time })}
    />
  );
}
