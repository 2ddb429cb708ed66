import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { DealCard } from './DealCard';
import { CARD_MARGIN } from './useBoardViewport';
import type { CardDrag, Point } from './useCardDrag';

interface DraggedCardProps {
  drag: CardDrag;
  pointer: SharedValue<Point>;
  columnWidth: number;
}

/** Follows the pointer on the UI thread. */
export function DraggedCard({
  drag: { card, grabOffset },
  pointer,
  columnWidth,
}: DraggedCardProps) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - grabOffset.x },
      { translateY: pointer.get().y - grabOffset.y },
      { rotate: '2deg' },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.card,
        { width: columnWidth - 2 * CARD_MARGIN, boxShadow: `0 12px 28px ${colors.shadow}` },
        positionStyle,
      ]}
    >
      <DealCard card={card} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', top: 0, left: 0, borderRadius: radius.md, pointerEvents: 'none' },
});
