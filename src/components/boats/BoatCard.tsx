import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBoatTitle, type Boat } from '../../domain/boat';
import type { Action } from '../../hooks/useAction';
import { useBoatPhotos } from '../../hooks/useBoatPhotos';
import { useFormat } from '../../hooks/useFormat';
import { formatBoatLocation, formatBrokerPrice } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { PhotoCounter } from '../media/PhotoCounter';
import { Icon, Inline, Panel, Stack, Text, Touchable, type IconName } from '../ui';
import { BoatImage } from './BoatImage';
import { BoatStatusBadge } from './BoatStatusBadge';

interface BoatCardProps {
  boat: Boat;
  buyerCount: number;
  /** Shown on the photo after the status, outside the card's touch target. */
  badges?: ReactNode;
  onPress: Action;
}

function Fact({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Inline gap="xs">
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Inline>
  );
}

export function BoatCard({ boat, buyerCount, badges, onPress }: BoatCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormat();
  const photos = useBoatPhotos(boat);
  const title = getBoatTitle(boat);
  const price = formatBrokerPrice(boat, t, formatters);
  const details = joinDetails(
    boat.year,
    boat.name,
    formatBoatLocation(boat.location, formatters.locale),
  );
  const hasFacts = boat.lengthM !== null || Boolean(boat.berths) || buyerCount > 0;

  return (
    <View style={styles.card}>
      <Touchable label={joinDetails(title, price, details)} onPress={onPress}>
        <Panel isPadded={false}>
          <View>
            <BoatImage url={photos[0]?.uri ?? null} style={styles.cover} />
            {photos.length > 0 && (
              <PhotoCounter icon="images-outline" text={String(photos.length)} />
            )}
          </View>
          <Stack style={styles.content}>
            <Inline>
              <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              {boat.priceEur === null ? (
                <Text variant="label" color="textSecondary">
                  {price}
                </Text>
              ) : (
                <Text variant="section" color="primary">
                  {price}
                </Text>
              )}
            </Inline>
            {details !== '' && (
              <Text variant="small" color="textSecondary" numberOfLines={1}>
                {details}
              </Text>
            )}
            {hasFacts && (
              <Inline wrap style={[styles.facts, { backgroundColor: colors.inset }]}>
                {boat.lengthM !== null && (
                  <Fact icon="resize-outline" text={formatters.formatLength(boat.lengthM)} />
                )}
                {boat.berths ? (
                  <Fact icon="bed-outline" text={t('boats.berthCount', { count: boat.berths })} />
                ) : null}
                {buyerCount > 0 && (
                  <Fact icon="people-outline" text={t('boats.matchCount', { count: buyerCount })} />
                )}
              </Inline>
            )}
          </Stack>
        </Panel>
      </Touchable>
      <Inline wrap style={styles.badges}>
        <BoatStatusBadge status={boat.status} />
        {badges}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  cover: { aspectRatio: 2 },
  content: { padding: spacing.md },
  title: { flex: 1 },
  facts: {
    justifyContent: 'space-around',
    marginTop: spacing.md,
    padding: spacing.sm,
    borderRadius: radius.sm,
  },
  badges: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
});
