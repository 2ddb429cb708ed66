import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui';
import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows photos full screen while it is mounted. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.photoBackdrop;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView
        style={[styles.viewer, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}
      >
        <PhotoPager
          urls={urls}
          initialIndex={initialIndex}
          renderPhoto={(url, index) => (
            <ZoomablePhoto
              key={url}
              url={url}
              label={t('boats.photoPosition', { number: index + 1, total: urls.length })}
            />
          )}
        />
        <View style={[styles.closeButton, { top: top + spacing.sm }]}>
          <IconButton icon="close" variant="overlay" label={t('common.close')} onPress={onClose} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  closeButton: { position: 'absolute', left: spacing.lg },
});
