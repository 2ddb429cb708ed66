import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptySection } from '../../components/sections/EmptySection';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { CacheSectionLoadState } from '../../components/sync/CacheLoadState';
import { FigureTile, Inline, ProgressBar, Stack, Text } from '../../components/ui';
import { getBoatTitle } from '../../domain/boat';
import { toCalendarDate } from '../../domain/calendarDate';
import { countVisits, listLatestVisits, listVisitsWithoutFollowUp } from '../../domain/showReport';
import { useBoatsById } from '../../hooks/useBoats';
import { useFormat } from '../../hooks/useFormat';
import { useIsLoaded, useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme/tokens';
import { useShowVisits } from './useShowVisits';
import { VisitorRow } from './VisitorRow';

function BarChart({
  title,
  bars,
}: {
  title: string;
  bars: { key: string; label: string; count: number }[];
}) {
  const maxCount = Math.max(...bars.map(bar => bar.count));
  if (bars.length === 0) return null;
  return (
    <PreviewSection
      title={title}
      items={bars}
      previewCount={5}
      getKey={bar => bar.key}
      renderRow={({ label, count }) => (
        <Stack accessible aria-label={`${label}: ${count}`} gap="xs" style={styles.bar}>
          <Inline>
            <Stack fill>
              <Text variant="small" numberOfLines={1}>
                {label}
              </Text>
            </Stack>
            <Text variant="label">{count}</Text>
          </Inline>
          <ProgressBar progress={count / maxCount} />
        </Stack>
      )}
    />
  );
}

export function VisitorReport({ showId }: { showId: string }) {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormat();
  const visits = useShowVisits(showId);
  const isLoaded = useIsLoaded('showVisits');
  const activities = useRecords('activities');
  const boatsById = useBoatsById();
  const latestVisits = useMemo(() => listLatestVisits(visits), [visits]);
  const openVisits = useMemo(
    () => listVisitsWithoutFollowUp(latestVisits, activities),
    [latestVisits, activities],
  );
  if (visits.length === 0 && !isLoaded) return <CacheSectionLoadState />;
  if (visits.length === 0)
    return <EmptySection icon="people-outline" message={t('shows.noVisitors')} />;

  const dayBars = countVisits(visits, visit => toCalendarDate(visit.at)).map(([key, count]) => ({
    key,
    count,
    label: formatWeekdayAndDate(key),
  }));
  const boatBars = countVisits(visits, visit => visit.boatId).flatMap(([key, count]) => {
    const boat = boatsById.get(key);
    return boat ? [{ key, count, label: getBoatTitle(boat) }] : [];
  });

  return (
    <>
      <Inline>
        <FigureTile value={latestVisits.length} label={t('shows.visitors')} />
        <FigureTile
          value={openVisits.length}
          label={t('shows.notFollowedUp')}
          color={openVisits.length > 0 ? 'warning' : 'success'}
        />
      </Inline>
      {openVisits.length > 0 && (
        <PreviewSection
          title={t('shows.notFollowedUp')}
          items={openVisits}
          previewCount={3}
          getKey={visit => visit.id}
          renderRow={visit => <VisitorRow visit={visit} />}
        />
      )}
      <BarChart title={t('shows.byDay')} bars={dayBars} />
      <BarChart title={t('shows.byBoat')} bars={boatBars.sort((a, b) => b.count - a.count)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
