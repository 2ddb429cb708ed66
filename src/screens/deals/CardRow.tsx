import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Touchable } from '../../components/ui';
import type { Card } from '../../domain/card';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { DealCard } from './DealCard';
import { CARD_MARGIN } from './useBoardViewport';
import { LIFT_DELAY_MS } from './useCardDrag';

interface CardRowProps {
  card: Card;
  /** Draws only an outline, where the dragged card would be dropped. */
  isPlaceholder: boolean;
  onOpen: (card: Card) => void;
  onOpenMoveMenu: (card: Card) => void;
}

/** The board's drag gesture handles a long press. Declaring one here suppresses `onPress`. */
function ignoreLongPress() {}

export const CardRow = memo(function CardRow({
  card,
  isPlaceholder,
  onOpen,
  onOpenMoveMenu,
}: CardRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={isPlaceholder && styles.hidden}>
        <Touchable
          label={card.title}
          onPress={() => onOpen(card)}
          onLongPress={ignoreLongPress}
          delayLongPress={LIFT_DELAY_MS}
        >
          <DealCard card={card} />
        </Touchable>
        <View style={styles.menuButton}>
          <IconButton
            icon="swap-horizontal"
            variant="muted"
            label={t('deals.moveCard', { title: card.title })}
            onPress={() => onOpenMoveMenu(card)}
          />
        </View>
      </View>
      {isPlaceholder && (
        <View
          style={[StyleSheet.absoluteFill, styles.placeholder, { borderColor: colors.control }]}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: CARD_MARGIN, marginBottom: CARD_MARGIN },
  hidden: { opacity: 0 },
  menuButton: { position: 'absolute', right: 4, bottom: 3 },
  placeholder: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
});
