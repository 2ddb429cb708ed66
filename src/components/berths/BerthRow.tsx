import type { Berth } from '../../domain/berth';
import type { Action } from '../../hooks/useAction';
import { joinDetails } from '../../i18n/joinDetails';
import { SyncBadge } from '../sync/SyncBadge';
import { IconAvatar, Inline, ListRow, Text } from '../ui';
import { useBerthText } from './useBerthText';

export const BERTH_MODE_STYLES = {
  sale: { icon: 'pricetag-outline', tone: 'success' },
  rent: { icon: 'calendar-outline', tone: 'info' },
} as const;

export function BerthRow({ berth, onPress }: { berth: Berth; onPress?: Action }) {
  const { size, price, terms } = useBerthText(berth);
  return (
    <ListRow
      title={berth.marina}
      subtitle={joinDetails(berth.code, size)}
      leading={<IconAvatar {...BERTH_MODE_STYLES[berth.mode]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <Inline wrap gap="xs">
        <Text variant="label" color="primary">
          {price}
        </Text>
        <Text variant="small" color="textSecondary">
          {terms}
        </Text>
        <SyncBadge collection="berths" id={berth.id} />
      </Inline>
    </ListRow>
  );
}
