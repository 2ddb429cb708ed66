import { useTranslation } from 'react-i18next';
import { Image, Modal, StyleSheet } from 'react-native';
import { IconButton } from '../ui';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen while it is mounted. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  return (
    <Modal onRequestClose={onClose}>
      <Image
        source={{ uri: urls[initialIndex] }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
    </Modal>
  );
}
