import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBoatTitle, type Boat } from '../../domain/boat';
import type { Action } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { formatBoatLocation } from '../../i18n/boatFormatters';
import { joinDetails } from '../../i18n/joinDetails';
import { useTheme } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { OfflineBanner } from '../sync/OfflineBanner';
import { IconButton, Inline, Screen, Stack, Text, type IconName } from '../ui';
import { BoatDescription } from './BoatDescription';
import { BoatGallery, GALLERY_ASPECT_RATIO } from './BoatGallery';
import { BoatPriceFooter } from './BoatPriceFooter';
import { BoatKeySpecs, BoatSpecSections } from './BoatSpecPanels';

const HEADER_HEIGHT = MIN_TOUCH_SIZE + 2 * spacing.sm;

interface BoatDetailLayoutProps {
  boat: Boat;
  headerActions?: { icon: IconName; label: string; onPress: Action }[];
  emptyGalleryAction?: ReactNode;
  /** Shown beside the title. */
  badges: ReactNode;
  /** The main button, beside the price. */
  footerAction: ReactNode;
  /** Shown between the key specs and the description. */
  children: ReactNode;
}

/** A whole screen that presents one boat: gallery, title, specs, description and price. */
export function BoatDetailLayout({
  boat,
  headerActions = [],
  emptyGalleryAction,
  badges,
  footerAction,
  children,
}: BoatDetailLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locale } = useFormat();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [isGalleryVisible, setIsGalleryVisible] = useState(true);
  const buttonVariant = isGalleryVisible ? 'overlay' : 'neutral';
  const details = joinDetails(
    boat.year,
    boat.type && t(`boats.type.${boat.type}`),
    formatBoatLocation(boat.location, locale),
  );

  function trackGallery({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    const galleryHeight = layoutMeasurement.width / GALLERY_ASPECT_RATIO;
    setIsGalleryVisible(contentOffset.y < galleryHeight - top - HEADER_HEIGHT);
  }

  return (
    <Screen isEdgeToEdge>
      {/* Keeps the status bar legible over a photo of any brightness. */}
      <View style={[styles.statusBarScrim, { height: top, backgroundColor: colors.surface }]} />
      <Inline
        style={[
          styles.header,
          { height: top + HEADER_HEIGHT, paddingTop: top },
          isGalleryVisible
            ? styles.transparentHeader
            : [
                styles.opaqueHeader,
                { backgroundColor: colors.surface, borderColor: colors.border },
              ],
        ]}
      >
        <IconButton
          icon="chevron-back"
          variant={buttonVariant}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
          {!isGalleryVisible && getBoatTitle(boat)}
        </Text>
        {headerActions.map(action => (
          <IconButton key={action.icon} variant={buttonVariant} {...action} />
        ))}
      </Inline>
      <ScrollView scrollEventThrottle={32} onScroll={event => trackGallery(event.nativeEvent)}>
        <BoatGallery boat={boat} emptyAction={emptyGalleryAction} />
        <Stack style={styles.heading}>
          <Inline wrap style={styles.titleRow}>
            <Text variant="title" role="heading">
              {getBoatTitle(boat)}
            </Text>
            <Inline>{badges}</Inline>
          </Inline>
          {details !== '' && <Text color="textSecondary">{details}</Text>}
        </Stack>
        <OfflineBanner />
        <Stack gap="md" style={styles.content}>
          <BoatKeySpecs boat={boat} />
          {children}
          <BoatDescription boat={boat} />
          <BoatSpecSections boat={boat} />
        </Stack>
      </ScrollView>
      <BoatPriceFooter boat={boat}>{footerAction}</BoatPriceFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statusBarScrim: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, opacity: 0.6 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
  },
  transparentHeader: { pointerEvents: 'box-none' },
  opaqueHeader: { borderBottomWidth: 1 },
  title: { flex: 1 },
  heading: { gap: 2, padding: spacing.lg, paddingBottom: spacing.md },
  titleRow: { justifyContent: 'space-between', rowGap: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
