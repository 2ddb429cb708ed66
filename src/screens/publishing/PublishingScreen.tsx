import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BoatImage } from '../../components/boats/BoatImage';
import { BoatStatusBadge } from '../../components/boats/BoatStatusBadge';
import { BadgeLine } from '../../components/publishing/BadgeLine';
import { BoatInterestRow } from '../../components/publishing/BoatInterestRow';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  Inline,
  Panel,
  RowGroup,
  Screen,
  ScreenContent,
  Section,
  SectionLoadState,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import { useIsOnline } from '../../context/AdaptersContext';
import { getBoatTitle, getCoverUrl, type Boat } from '../../domain/boat';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { useChannelStatuses } from '../../hooks/usePublishing';
import { formatBrokerPrice } from '../../i18n/boatFormatters';
import { radius } from '../../theme/tokens';
import { createBoatScreen } from '../boats/createBoatScreen';
import { ChannelRow } from './ChannelRow';

function BoatPreview({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (
    <Panel>
      <Inline gap="md">
        <BoatImage url={getCoverUrl(boat)} iconSize={28} style={styles.photo} />
        <Stack fill>
          <Text variant="rowTitle" numberOfLines={2}>
            {getBoatTitle(boat)}
          </Text>
          <Text variant="label" color="primary">
            {boat.isPriceOnRequest
              ? t('boats.priceOnRequest')
              : formatBrokerPrice(boat, t, formatters)}
          </Text>
          <BadgeLine>
            <BoatStatusBadge status={boat.status} />
          </BadgeLine>
        </Stack>
      </Inline>
    </Panel>
  );
}

function Publishing({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const isOnline = useIsOnline();
  const statuses = useChannelStatuses(boat.id);
  return (
    <Screen>
      <StackHeader title={t('publishing.title')} />
      {statuses.status === 'loaded' && <OfflineBanner message={t('common.needsConnection')} />}
      <ScreenContent>
        <BoatPreview boat={boat} />
        <Section title={t('publishing.channels')}>
          {statuses.status === 'loaded' ? (
            <RowGroup>
              {statuses.data.map(status => (
                <ChannelRow key={status.channel.id} boat={boat} status={status} />
              ))}
            </RowGroup>
          ) : (
            <SectionLoadState status={statuses.status} onRetry={statuses.reload} />
          )}
          <Text variant="small" color="textSecondary">
            {t('publishing.channelsHint')}
          </Text>
        </Section>
        <RowGroup>
          <BoatInterestRow boat={boat} />
        </RowGroup>
        {isAdmin && (
          <Button
            variant="secondary"
            icon="add"
            label={t('publishing.connectPortal')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('NewPortal')}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

export const PublishingScreen = createBoatScreen(Publishing);

const styles = StyleSheet.create({ photo: { width: 96, height: 72, borderRadius: radius.sm } });
