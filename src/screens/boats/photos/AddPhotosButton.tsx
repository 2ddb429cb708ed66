import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listPhotoSourceActions } from '../../../components/media/listPhotoSourceActions';
import { ActionSheet, Button } from '../../../components/ui';
import { useToast } from '../../../context/FeedbackContext';
import { usePhotoUploadQueue } from '../../../context/PhotoUploadContext';
import { MAX_PHOTO_COUNT } from '../../../domain/boat';
import { usePhotoPicker } from '../../../hooks/usePhotoPicker';
import type { PhotoSource } from '../../../services/device/Adapters';

export function AddPhotosButton({ boatId }: { boatId: string }) {
  const { t } = useTranslation();
  const queue = usePhotoUploadQueue();
  const pickPhotos = usePhotoPicker();
  const showToast = useToast();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const reportLimit = () => showToast(t('boats.photoLimit', { limit: MAX_PHOTO_COUNT }), 'error');

  async function addPhotos(source: PhotoSource) {
    const files = await pickPhotos(source, queue.getRemainingCapacity(boatId));
    const { excessCount, oversizedCount } = await queue.addPhotos(boatId, files);
    if (excessCount > 0) reportLimit();
    else if (oversizedCount > 0) showToast(t('boats.photoTooLarge'), 'error');
  }

  return (
    <>
      <Button
        icon="camera-outline"
        label={t('boats.addPhotos')}
        onPress={() =>
          queue.getRemainingCapacity(boatId) > 0 ? setIsMenuOpen(true) : reportLimit()
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('boats.addPhotos')}
        onClose={() => setIsMenuOpen(false)}
        actions={[...listPhotoSourceActions(t, addPhotos)]}
      />
    </>
  );
}
