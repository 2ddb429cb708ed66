import { useTranslation } from 'react-i18next';
import { IconAvatar, ListRow, type IconName } from '../../components/ui';
import { getBoatTitle } from '../../domain/boat';
import type { SpecProposal } from '../../domain/encyclopaedia';
import { joinDetails } from '../../i18n/joinDetails';

const SOURCE_ICONS: Record<SpecProposal['source'], IconName> = {
  encyclopaedia: 'book-outline',
  sample: 'book-outline',
  ownBoat: 'boat-outline',
  marketplace: 'globe-outline',
};

export function ProposalRow({
  proposal,
  onPress,
}: {
  proposal: SpecProposal;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const { specs, source, sourceName, year } = proposal;
  return (
    <ListRow
      title={getBoatTitle(specs)}
      subtitle={joinDetails(t(`boats.source.${source}`), sourceName, year)}
      leading={<IconAvatar icon={SOURCE_ICONS[source]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}
