import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/ui';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

/** The icon behind the image shows while it loads and when it cannot be loaded. */
export function AttachmentImage({ url, style }: { url: string; style: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.inset }, style]}>
      <Icon name="image-outline" size={28} color="textSecondary" />
      <Image key={url} source={{ uri: url }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
