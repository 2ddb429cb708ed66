import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui';

interface BoatImageProps {
  url: string | null;
  style: StyleProp<ViewStyle>;
  iconSize?: number;
}

/** A photo above a placeholder, which shows when there is no photo or it cannot load. */
export function BoatImage({ url, style, iconSize = 48 }: BoatImageProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }, style]}>
      <Icon name="boat-outline" size={iconSize} color="primary" />
      {/* The key prevents a recycled list row from showing its previous photo. */}
      {url !== null && (
        <Image
          key={url}
          source={{ uri: url }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function BoatThumbnail({ url }: { url: string | null }) {
  return <BoatImage url={url} iconSize={20} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: 56, height: 42, borderRadius: radius.sm },
});
