import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Banner,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenToolbar,
  StackHeader,
  Text,
} from '../../components/ui';
import { usePhotoUploadQueue } from '../../context/PhotoUploadContext';
import { useSession } from '../../context/SessionContext';
import { MAX_PHOTO_COUNT } from '../../domain/boat';
import { useAction } from '../../hooks/useAction';
import { useBoatPhotos } from '../../hooks/useBoatPhotos';
import { reorderPhotos } from '../../services/boats';
import { createBoatScreen } from './createBoatScreen';
import { AddPhotosButton } from './photos/AddPhotosButton';
import { PhotoGrid } from './photos/PhotoGrid';
import { PhotoMenu } from './photos/PhotoMenu';

export const BoatPhotosScreen = createBoatScreen(function BoatPhotos({ boat }) {
  const { t } = useTranslation();
  const session = useSession();
  const queue = usePhotoUploadQueue();
  const { runAction } = useAction();
  const photos = useBoatPhotos(boat);
  const [selectedUri, setSelectedUri] = useState<string | null>(null);
  const limit = MAX_PHOTO_COUNT;

  return (
    <Screen>
      <StackHeader title={t('boats.field.photos')}>
        <Text variant="small" color="textSecondary">
          {t('boats.photoUsage', { number: photos.length, limit })}
        </Text>
      </StackHeader>
      <OfflineBanner />
      {photos.some(photo => photo.upload?.status === 'failed') && (
        <ScreenToolbar>
          <Banner
            tone="error"
            message={
              boat.photos.length >= limit
                ? t('boats.photoLimit', { limit })
                : t('boats.uploadFailed')
            }
            action={{ label: t('common.retry'), onPress: () => queue.retryFailedUploads() }}
          />
        </ScreenToolbar>
      )}
      {photos.length === 0 ? (
        <EmptyState
          icon="images-outline"
          title={t('boats.noPhotosTitle')}
          message={t('boats.noPhotosMessage', { limit })}
        />
      ) : (
        <PhotoGrid
          photos={photos}
          onSelect={photo => setSelectedUri(photo.uri)}
          onReorder={urls => runAction(() => reorderPhotos(session, boat, urls))}
        />
      )}
      <ScreenFooter>
        <AddPhotosButton boatId={boat.id} />
      </ScreenFooter>
      <PhotoMenu boat={boat} selectedUri={selectedUri} onClose={() => setSelectedUri(null)} />
    </Screen>
  );
});
