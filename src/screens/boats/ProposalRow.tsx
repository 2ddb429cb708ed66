import { useTranslation } from 'react-i18next';
import { IconAvatar, ListRow } from '../../components/ui';
import { getBoatTitle } from '../../domain/boat';
import type { SpecProposal } from '../../domain/encyclopaedia';
import { joinDetails } from '../../i18n/joinDetails';

const SOURCES = {
  encyclopaedia: { icon: 'book-outline', labelKey: 'boats.encyclopaedia' },
  sample: { icon: 'book-outline', labelKey: 'boats.source.sample' },
  ownBoat: { icon: 'boat-outline', labelKey: 'boats.source.ownBoat' },
  marketplace: { icon: 'globe-outline', labelKey: 'marketplace.title' },
} as const;

export function ProposalRow({
  proposal,
  onPress,
}: {
  proposal: SpecProposal;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { specs, source, sourceName, year } = proposal;
  const { icon, labelKey } = SOURCES[source];
  return (
    <ListRow
      title={getBoatTitle(specs)}
      subtitle={joinDetails(t(labelKey), sourceName, year)}
      leading={<IconAvatar icon={icon} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
