import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, type IconName } from '../ui';

export interface ImageWithPlaceholderProps {
  url: string | null;
  icon: IconName;
  iconSize?: number;
  style: StyleProp<ViewStyle>;
}

/** An image above an icon, which shows while it loads, when it cannot, and when `url` is null. */
export function ImageWithPlaceholder({
  url,
  icon,
  iconSize = 48,
  style,
}: ImageWithPlaceholderProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.primaryTint }, style]}>
      <Icon name={icon} size={iconSize} color="primary" />
      {/* The key prevents a recycled list row from showing its previous image. */}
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

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
