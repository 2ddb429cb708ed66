import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findFittingBoats, type Berth } from '../../domain/berth';
import { getBoatTitle, getCoverUrl, type Boat } from '../../domain/boat';
import { useFormat } from '../../hooks/useFormat';
import { useIsLoaded, useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { BoatThumbnail } from '../boats/BoatImage';
import { EmptySection } from '../sections/EmptySection';
import { PreviewSection } from '../sections/PreviewSection';
import { CacheSectionLoadState } from '../sync/CacheLoadState';
import { ListRow } from '../ui';

export function FittingBoatsSection({ berth }: { berth: Berth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLength } = useFormat();
  const isLoaded = useIsLoaded('boats');
  const boats = findFittingBoats(berth, useRecords('boats'));

  function formatSize({ lengthM, beamM }: Boat): string {
    const length = formatLength(lengthM ?? 0);
    return beamM === null
      ? joinDetails(length, t('berths.unknownBeam'))
      : `${length} × ${formatLength(beamM)}`;
  }

  return (
    <PreviewSection
      title={t('berths.fittingBoats')}
      items={boats}
      previewCount={4}
      getKey={boat => boat.id}
      renderRow={boat => (
        <ListRow
          title={getBoatTitle(boat)}
          subtitle={formatSize(boat)}
          leading={<BoatThumbnail url={getCoverUrl(boat)} />}
          hasChevron
          onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
        />
      )}
    >
      {!isLoaded && <CacheSectionLoadState />}
      {isLoaded && boats.length === 0 && (
        <EmptySection icon="boat-outline" message={t('berths.noFittingBoats')} />
      )}
    </PreviewSection>
  );
}
