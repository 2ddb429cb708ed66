import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from '../../../components/ui';
import type { BoatPhoto } from '../../../hooks/useBoatPhotos';
import { spacing } from '../../../theme/tokens';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: BoatPhoto[];
  onSelect: (photo: BoatPhoto) => void;
  /** Receives the URLs of the uploaded photos in their new order. */
  onReorder: (urls: string[]) => void;
}

export function PhotoGrid({ photos, onSelect, onReorder }: PhotoGridProps) {
  const { t } = useTranslation();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <Text variant="small" color="textSecondary">
        {t('boats.reorderHint')}
      </Text>
      <Sortable.Grid
        customHandle
        columns={3}
        rowGap={spacing.sm}
        columnGap={spacing.sm}
        scrollableRef={scrollViewRef}
        data={photos}
        keyExtractor={photo => photo.uri}
        onDragEnd={({ data, fromIndex, toIndex }) => {
          if (fromIndex !== toIndex)
            onReorder(data.filter(photo => !photo.upload).map(photo => photo.uri));
        }}
        renderItem={({ item, index }) => (
          <Sortable.Handle mode={item.upload ? 'fixed-order' : 'draggable'}>
            <PhotoTile
              photo={item}
              index={index}
              photoCount={photos.length}
              onPress={() => onSelect(item)}
            />
          </Sortable.Handle>
        )}
      />
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
