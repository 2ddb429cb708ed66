import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MissingRecordScreen } from '../../components/sync/MissingRecordScreen';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Avatar,
  Button,
  IconButton,
  Inline,
  LabeledValue,
  ListRow,
  Panel,
  RowGroup,
  Screen,
  ScreenContent,
  ScreenFooter,
  Section,
  Stack,
  StackHeader,
  Text,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useDeleteAndClose } from '../../hooks/useDeleteAndClose';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { deleteShow } from '../../services/shows';
import { ShowBadges } from './ShowBadges';
import { VisitorReport } from './VisitorReport';

export function ShowDetailScreen({
  route: {
    params: { showId },
  },
  navigation,
}: ScreenProps<'ShowDetail'>) {
  const { t } = useTranslation();
  const session = useSession();
  const deleteAndClose = useDeleteAndClose();
  const show = useRecord('shows', showId);
  const staff = useActiveMembers().filter(member => show?.staffIds.includes(member.id));
  if (!show) return <MissingRecordScreen collection="shows" />;

  const confirmAndDelete = () =>
    deleteAndClose(show.name, t('shows.deleteMessage'), () => deleteShow(session, show));

  return (
    <Screen>
      <StackHeader>
        <IconButton
          icon="pencil"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ShowEditor', { showId })}
        />
        <IconButton icon="trash-outline" label={t('shows.deleteShow')} onPress={confirmAndDelete} />
      </StackHeader>
      <OfflineBanner />
      <ScreenContent>
        <Stack>
          <Text variant="title" role="heading">
            {show.name}
          </Text>
          <ShowBadges show={show} />
        </Stack>
        <Panel>
          <Inline gap="lg" style={styles.location}>
            <LabeledValue style={styles.value} label={t('shows.venue')} value={show.venue || '–'} />
            <LabeledValue style={styles.value} label={t('shows.stand')} value={show.stand || '–'} />
          </Inline>
        </Panel>
        <VisitorReport showId={showId} />
        {staff.length > 0 && (
          <Section title={t('shows.staff')}>
            <RowGroup>
              {staff.map(({ id, name }) => (
                <ListRow key={id} title={name} leading={<Avatar name={name} />} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScreenContent>
      <ScreenFooter>
        <Button
          icon="person-add-outline"
          label={t('shows.desk')}
          onPress={() => navigation.navigate('ReceptionDesk', { showId })}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ location: { alignItems: 'flex-start' }, value: { flex: 1 } });
