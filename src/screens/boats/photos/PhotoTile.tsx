import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BoatImage } from '../../../components/boats/BoatImage';
import { Badge, Icon, Stack, Text, Touchable } from '../../../components/ui';
import { useIsOnline } from '../../../context/AdaptersContext';
import type { BoatPhoto } from '../../../hooks/useBoatPhotos';
import { joinDetails } from '../../../i18n/joinDetails';
import { useTheme } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

const UPLOAD_STATES = {
  waiting: { icon: 'time-outline', labelKey: 'boats.uploadWaiting' },
  uploading: { icon: null, labelKey: 'boats.uploading' },
  failed: { icon: 'alert-circle-outline', labelKey: 'boats.notUploaded' },
  offline: { icon: 'cloud-offline-outline', labelKey: 'boats.notUploaded' },
} as const;

interface PhotoTileProps {
  photo: BoatPhoto;
  index: number;
  photoCount: number;
  onPress: () => void;
}

export function PhotoTile({ photo: { uri, upload }, index, photoCount, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const uploadState = upload && UPLOAD_STATES[isOnline ? upload.status : 'offline'];
  const position = t('boats.photoPosition', { number: index + 1, total: photoCount });
  return (
    <Touchable
      label={joinDetails(position, uploadState && t(uploadState.labelKey))}
      onPress={onPress}
      style={styles.tile}
    >
      <BoatImage url={uri} iconSize={28} style={StyleSheet.absoluteFill} />
      {uploadState && (
        <Stack fill gap="xs" style={[styles.uploadState, { backgroundColor: colors.photoOverlay }]}>
          {uploadState.icon ? (
            <Icon name={uploadState.icon} size={24} color="onFill" />
          ) : (
            <ActivityIndicator color={colors.onFill} />
          )}
          <Text variant="captionStrong" color="onFill" align="center">
            {t(uploadState.labelKey)}
          </Text>
        </Stack>
      )}
      {index === 0 && !upload && (
        <View style={styles.coverBadge}>
          <Badge tone="primary" label={t('boats.cover')} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: radius.md, overflow: 'hidden' },
  uploadState: { alignItems: 'center', justifyContent: 'center', padding: spacing.xs },
  coverBadge: { position: 'absolute', top: spacing.xs, left: spacing.xs },
});
