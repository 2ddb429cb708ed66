import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { ActionSheet } from '../../../components/ui';
import { useConfirmation } from '../../../context/FeedbackContext';
import { usePhotoUploadQueue } from '../../../context/PhotoUploadContext';
import { useSession } from '../../../context/SessionContext';
import type { Boat } from '../../../domain/boat';
import { useBoatPhotos, type BoatPhoto } from '../../../hooks/useBoatPhotos';
import { removePhoto, reorderPhotos } from '../../../services/boats';

interface PhotoMenuProps {
  boat: Boat;
  /** Null while the menu is closed. */
  selectedUri: string | null;
  onClose: () => void;
}

export function PhotoMenu({ boat, selectedUri, onClose }: PhotoMenuProps) {
  const { t } = useTranslation();
  const session = useSession();
  const queue = usePhotoUploadQueue();
  const requestConfirmation = useConfirmation();
  const photos = useBoatPhotos(boat);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const index = photos.findIndex(({ uri }) => uri === selectedUri);
  const photo = photos[index];

  async function confirmAndRemove({ uri, upload }: BoatPhoto) {
    const isConfirmed = await requestConfirmation({
      title: t('boats.removePhotoTitle'),
      message: t('boats.removePhotoMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await (upload ? queue.cancelUpload(upload) : removePhoto(session, boat, uri));
  }

  if (viewedIndex !== null) {
    return (
      <PhotoViewer
        urls={photos.map(({ uri }) => uri)}
        initialIndex={viewedIndex}
        onClose={() => setViewedIndex(null)}
      />
    );
  }
  if (!photo) return null;
  return (
    <ActionSheet
      isOpen
      title={t('boats.photoPosition', { number: index + 1, total: photos.length })}
      onClose={onClose}
      actions={[
        {
          icon: 'expand-outline',
          title: t('boats.viewPhoto'),
          onPress: () => setViewedIndex(index),
        },
        index > 0 &&
          !photo.upload && {
            icon: 'star-outline',
            title: t('boats.makeCover'),
            onPress: () => reorderPhotos(session, boat, [photo.uri]),
          },
        {
          icon: 'trash-outline',
          title: t('boats.removePhoto'),
          isDestructive: true,
          onPress: () => confirmAndRemove(photo),
        },
      ]}
    />
  );
}
