import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyCollectionState } from '../../components/placeholders/EmptyCollectionState';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  IconAvatar,
  IconButton,
  ListRow,
  RowGroupItem,
  Screen,
  ScreenList,
  ScreenToolbar,
  SegmentedTabs,
  StackHeader,
} from '../../components/ui';
import { listShows, SHOW_PERIODS, type ShowPeriod } from '../../domain/show';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/routes';
import { ShowBadges } from './ShowBadges';

export function ShowListScreen({ navigation }: ScreenProps<'ShowList'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ShowPeriod>('upcoming');
  const shows = listShows(useRecords('shows'), period, useToday());
  const openEditor = () => navigation.navigate('ShowEditor', {});

  return (
    <Screen>
      <StackHeader title={t('shows.title')}>
        <IconButton icon="add" variant="primary" label={t('shows.newShow')} onPress={openEditor} />
      </StackHeader>
      <OfflineBanner />
      <ScreenToolbar>
        <SegmentedTabs
          options={SHOW_PERIODS}
          value={period}
          onChange={setPeriod}
          getLabel={option => t(`shows.period.${option}`)}
        />
      </ScreenToolbar>
      {shows.length > 0 ? (
        <ScreenList
          data={shows}
          keyExtractor={show => show.id}
          renderItem={({ item: show, index }) => (
            <RowGroupItem index={index} rowCount={shows.length}>
              <ListRow
                title={show.name}
                subtitle={joinDetails(show.venue, show.stand)}
                leading={<IconAvatar icon="flag-outline" tone="warning" />}
                hasChevron
                onPress={() => navigation.navigate('ShowDetail', { showId: show.id })}
              >
                <ShowBadges show={show} />
              </ListRow>
            </RowGroupItem>
          )}
        />
      ) : (
        <EmptyCollectionState
          collection="shows"
          icon="flag-outline"
          title={t(`shows.emptyTitle.${period}`)}
          message={t('shows.emptyMessage')}
        >
          <Button icon="add" label={t('shows.addShow')} onPress={openEditor} />
        </EmptyCollectionState>
      )}
    </Screen>
  );
}
