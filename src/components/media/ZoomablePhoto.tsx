import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext';
import { Icon, Stack, Text } from '../ui';

const MAX_SCALE = 5;

/** Follows a pinch, and returns to its full view on release so that a swipe always turns the page. */
export function ZoomablePhoto({ url, label }: { url: string; label: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'error'>('loading');
  const anchor = useSharedValue({ x: 0, y: 0 });
  const zoom = useSharedValue({ x: 0, y: 0, scale: 1 });

  const gesture = usePinchGesture({
    onActivate: ({ focalX, focalY }) => {
      'worklet';
      anchor.set({ x: focalX, y: focalY });
    },
    onUpdate: event => {
      'worklet';
      const scale = clamp(event.scale, 1, MAX_SCALE);
      const { x, y } = anchor.get();
      zoom.set({ x: event.focalX - x * scale, y: event.focalY - y * scale, scale });
    },
    onDeactivate: () => {
      'worklet';
      zoom.set(withTiming({ x: 0, y: 0, scale: 1 }));
    },
  });
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <Stack fill gap="sm" collapsable={false} style={styles.page}>
        {status === 'loading' && <ActivityIndicator color={colors.onFill} />}
        {status === 'error' && (
          <>
            <Icon name="cloud-offline-outline" size={40} color="onFill" />
            <Text color="onFill">{t('common.loadFailedTitle')}</Text>
          </>
        )}
        <Animated.View style={[StyleSheet.absoluteFill, styles.zoomOrigin, zoomStyle]}>
          <Image
            accessible
            aria-label={label}
            source={{ uri: url }}
            resizeMode="contain"
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('error')}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </Stack>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  zoomOrigin: { transformOrigin: 'left top' },
});
