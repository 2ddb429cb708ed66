import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptySection } from '../../components/sections/EmptySection';
import { CacheSectionLoadState } from '../../components/sync/CacheLoadState';
import { Button, SectionLoadState, Skeleton, Stack, Text } from '../../components/ui';
import { useIsLoaded } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import type { Timeline } from './useTimeline';

export function TimelineFooter({ timeline }: { timeline: Timeline }) {
  const { t } = useTranslation();
  const { activities, remoteStatus } = timeline;
  const isEmpty = activities.length === 0;
  const isCacheLoaded = useIsLoaded('activities');
  return (
    <Stack gap="sm" style={!isEmpty && styles.belowRows}>
      {!isCacheLoaded && <CacheSectionLoadState />}
      {isCacheLoaded &&
        isEmpty &&
        (remoteStatus === 'loading' ? (
          <Skeleton rowCount={1} />
        ) : (
          <EmptySection icon="time-outline" message={t('contacts.noActivity')} />
        ))}
      {timeline.hasNextPage && (
        <Button
          variant="neutral"
          label={t('contacts.showEarlier')}
          onPress={timeline.loadNextPage}
        />
      )}
      {remoteStatus === 'error' && <SectionLoadState status="error" onRetry={timeline.reload} />}
      {remoteStatus === 'offline' && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('contacts.timelineOffline')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ belowRows: { paddingTop: spacing.md } });
