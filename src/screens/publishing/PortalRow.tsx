import { useTranslation } from 'react-i18next';
import { BadgeLine } from '../../components/publishing/BadgeLine';
import { IconAvatar, ListRow } from '../../components/ui';
import { PORTAL_FORMAT_NAMES, type Portal } from '../../domain/channel';
import { joinDetails } from '../../i18n/joinDetails';
import { PortalStatusBadge } from './PortalStatusBadge';

export function PortalRow({ portal, onPress }: { portal: Portal; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={portal.name}
      subtitle={joinDetails(
        PORTAL_FORMAT_NAMES[portal.format],
        t(`publishing.delivery.${portal.delivery}`),
      )}
      leading={<IconAvatar icon="globe-outline" />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <BadgeLine>
        <PortalStatusBadge portal={portal} />
      </BadgeLine>
    </ListRow>
  );
}
