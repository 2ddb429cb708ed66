import type { TFunction } from 'i18next';
import type { PhotoSource } from '../../services/device/Adapters';

/** The camera and library rows of an ActionSheet. */
export function listPhotoSourceActions(t: TFunction, onSelect: (source: PhotoSource) => unknown) {
  return [
    { icon: 'camera-outline', title: t('common.takePhoto'), onPress: () => onSelect('camera') },
    {
      icon: 'images-outline',
      title: t('common.chooseFromLibrary'),
      onPress: () => onSelect('library'),
    },
  ] as const;
}
