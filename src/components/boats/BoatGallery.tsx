import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Boat } from '../../domain/boat';
import { useBoatPhotos } from '../../hooks/useBoatPhotos';
import { spacing } from '../../theme/tokens';
import { PhotoPager } from '../media/PhotoPager';
import { PhotoViewer } from '../media/PhotoViewer';
import { Touchable } from '../ui';
import { BoatImage } from './BoatImage';

export const GALLERY_ASPECT_RATIO = 4 / 3;

/** Swipeable photos that open full screen. `emptyAction` shows when the boat has none. */
export function BoatGallery({ boat, emptyAction }: { boat: Boat; emptyAction?: ReactNode }) {
  const { t } = useTranslation();
  const urls = useBoatPhotos(boat).map(photo => photo.uri);
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);

  if (urls.length === 0) {
    return (
      <View style={styles.gallery}>
        <BoatImage url={null} iconSize={64} style={styles.photo} />
        <View style={styles.emptyAction}>{emptyAction}</View>
      </View>
    );
  }
  return (
    <View style={styles.gallery}>
      <PhotoPager
        urls={urls}
        renderPhoto={(url, index) => (
          <Touchable
            label={t('boats.photoPosition', { number: index + 1, total: urls.length })}
            onPress={() => setViewedIndex(index)}
            style={styles.photo}
          >
            <BoatImage url={url} style={styles.photo} />
          </Touchable>
        )}
      />
      {viewedIndex !== null && (
        <PhotoViewer urls={urls} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: GALLERY_ASPECT_RATIO },
  photo: { flex: 1 },
  emptyAction: { position: 'absolute', bottom: spacing.xl, alignSelf: 'center' },
});
