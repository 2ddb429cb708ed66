import { useTranslation } from 'react-i18next';
import { useAdapters } from '../context/AdaptersContext';
import { useConfirmation } from '../context/FeedbackContext';
import type { PhotoSource } from '../services/device/Adapters';
import type { LocalFile } from '../services/device/LocalFile';

/** Returns a function that picks photos, and offers the system settings when access is denied. */
export function usePhotoPicker(): (source: PhotoSource, maxCount: number) => Promise<LocalFile[]> {
  const { t } = useTranslation();
  const { photoPicker, systemLinks } = useAdapters();
  const requestConfirmation = useConfirmation();

  return async (source, maxCount) => {
    const result = await photoPicker.pickPhotos(source, maxCount);
    if (result.status === 'picked') return result.files;
    const isConfirmed = await requestConfirmation({
      title: t('common.photoAccessTitle'),
      message: t('common.photoAccessMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await systemLinks.openAppSettings();
    return [];
  };
}
