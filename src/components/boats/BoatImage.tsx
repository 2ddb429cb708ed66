import { StyleSheet } from 'react-native';
import { radius } from '../../theme/tokens';
import {
  ImageWithPlaceholder,
  type ImageWithPlaceholderProps,
} from '../media/ImageWithPlaceholder';

export function BoatImage(props: Omit<ImageWithPlaceholderProps, 'icon'>) {
  return <ImageWithPlaceholder icon="boat-outline" {...props} />;
}

export function BoatThumbnail({ url }: { url: string | null }) {
  return <BoatImage url={url} iconSize={20} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 42, borderRadius: radius.sm } });
